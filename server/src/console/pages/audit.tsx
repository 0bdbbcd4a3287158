import { z } from 'zod';
import { AuditList } from '../components/audit-list.js';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { definePage } from '../define-page.js';
import { selectAuditEvents } from '../queries/audit.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';

export const auditPage = definePage(
  '/audit',
  z.object({ page: pageNumberSchema }),
  async (input, { database }) => {
    const page = await readPage(selectAuditEvents(database), input.page);
    return (
      <Layout title="Audit log" section="Audit log" lead="Every moderator action, latest first.">
        <PagedList page={page} emptyText="No actions yet.">
          <AuditList events={page.rows} />
        </PagedList>
      </Layout>
    );
  },
);
