import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { AuditList } from '../components/audit-list.js';
import { BakerActions } from '../components/baker-actions.js';
import { Card } from '../components/cards.js';
import { CommentSection, SubmissionSection } from '../components/content-sections.js';
import { TimeAgo } from '../components/labels.js';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { QueueCard } from '../components/queue-card.js';
import { definePage } from '../define-page.js';
import { formatCount, formatUserName } from '../format.js';
import { selectAuditEvents } from '../queries/audit.js';
import { selectComments, selectSubmissions, selectUsers } from '../queries/content.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';
import { readQueuePage } from '../queries/queue.js';

const SECTION_PAGE_SIZE = 5;
const PROVIDER_LABELS = { apple: 'Apple', google: 'Google', email: 'email' };

const inputSchema = idParamsSchema.extend({
  page: pageNumberSchema,
  commentPage: pageNumberSchema,
  historyPage: pageNumberSchema,
  reportPage: pageNumberSchema,
});

export const bakerPage = definePage('/bakers/:id', inputSchema, async (input, { database }) => {
  const { id } = input;
  const user = await selectUsers(database)
    .select(['email', 'authProvider', 'totalPoints', 'createdAt'])
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
  const submissionQuery = selectSubmissions(database)
    .where('users.id', '=', id)
    .orderBy('weekNumber', 'desc');
  const commentQuery = selectComments(database)
    .where('authorId', '=', id)
    .orderBy('comments.sequenceNumber', 'desc');
  const historyQuery = selectAuditEvents(database).where('targetUserId', '=', id);
  const [submissions, comments, history, queue] = await Promise.all([
    readPage(submissionQuery, input.page, SECTION_PAGE_SIZE),
    readPage(commentQuery, input.commentPage, SECTION_PAGE_SIZE),
    readPage(historyQuery, input.historyPage, SECTION_PAGE_SIZE),
    readQueuePage(database, input.reportPage, { targetUserId: id }),
  ]);

  return (
    <Layout title={formatUserName(user)} section="Bakers">
      <Card
        user={user}
        photoKeys={user.avatarKey ? [user.avatarKey] : []}
        caption={
          <>
            Joined <TimeAgo time={user.createdAt} /> · {formatCount(user.totalPoints, 'point')}
          </>
        }
        actions={<BakerActions user={user} />}
      >
        <p class="user-text">
          Signs in with {PROVIDER_LABELS[user.authProvider]}
          {user.email && `: ${user.email}`}
        </p>
      </Card>
      <h2>Open reports</h2>
      <PagedList page={queue} emptyText="No open reports." parameterName="reportPage" isCompact>
        {queue.rows.map((item) => (
          <QueueCard item={item} isOnBakerPage />
        ))}
      </PagedList>
      <h2>History</h2>
      <PagedList
        page={history}
        emptyText="No moderator has acted on this baker."
        parameterName="historyPage"
        isCompact
      >
        <AuditList events={history.rows} />
      </PagedList>
      <SubmissionSection page={submissions} emptyText="No entries." />
      <CommentSection page={comments} emptyText="No comments." />
    </Layout>
  );
});
