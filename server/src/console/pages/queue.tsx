import { z } from 'zod';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { QueueCard } from '../components/queue-card.js';
import { definePage } from '../define-page.js';
import { pageNumberSchema } from '../queries/paging.js';
import { readQueuePage } from '../queries/queue.js';

export const queuePage = definePage(
  '/',
  z.object({ page: pageNumberSchema }),
  async ({ page }, { database }) => {
    const queue = await readQueuePage(database, page);
    return (
      <Layout
        title="Reports"
        section="Reports"
        lead="Most reported first. Everything here stays visible until you act."
      >
        <PagedList page={queue} emptyText="No open reports. All is calm in the kitchen.">
          {queue.rows.map((item) => (
            <QueueCard item={item} />
          ))}
        </PagedList>
      </Layout>
    );
  },
);
