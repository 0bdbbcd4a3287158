import type { InferResult } from 'kysely';
import { NEW_ACCOUNT_DAYS } from '../../features/votes/votes.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { SubmissionCard } from '../components/cards.js';
import { CommentSection } from '../components/content-sections.js';
import { ActionForm } from '../components/forms.js';
import { UserLink } from '../components/labels.js';
import { Layout } from '../components/layout.js';
import { PagedList, Table } from '../components/lists.js';
import { QueueCard } from '../components/queue-card.js';
import { definePage } from '../define-page.js';
import { formatCount, formatDuration, formatTime, formatUserName } from '../format.js';
import { selectComments, selectSubmissions } from '../queries/content.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';
import { readQueuePage } from '../queries/queue.js';
import { countNewAccountVotes, selectVoters } from '../queries/votes.js';

export const VOTER_PAGE_SIZE = 100;

const inputSchema = idParamsSchema.extend({
  page: pageNumberSchema,
  commentPage: pageNumberSchema,
});

type Voter = InferResult<ReturnType<typeof selectVoters>>[number];

function VoterRow({ voter, isSelectable }: { voter: Voter; isSelectable: boolean }) {
  return (
    <tr class={voter.isNewAccount ? 'highlighted' : undefined}>
      <td>
        <div class="voter">
          {isSelectable && !voter.deletedAt && (
            <label class="checkbox">
              <input
                type="checkbox"
                name="userIds"
                value={voter.userId}
                aria-label={`Select ${formatUserName(voter)}`}
              />
            </label>
          )}
          <UserLink user={voter} />
        </div>
      </td>
      <td data-label="Account age">
        {formatDuration(voter.joinedAt, voter.votedAt)}{' '}
        {Boolean(voter.isNewAccount) && <span class="tag alert">New</span>}
      </td>
      <td data-label="Voted (UTC)">{formatTime(voter.votedAt)}</td>
      <td data-label="Votes ever cast">{voter.castVoteCount}</td>
    </tr>
  );
}

function Voters({ voters, isWeekOpen }: { voters: Voter[]; isWeekOpen: boolean }) {
  return (
    <ActionForm action="/console/vote-fraud" class="stack">
      <Table label="Voters" headings={['Voter', 'Account age', 'Voted (UTC)', 'Votes ever cast']}>
        {voters.map((voter) => (
          <VoterRow voter={voter} isSelectable={isWeekOpen} />
        ))}
      </Table>
      {isWeekOpen && (
        <details class="confirmation">
          <summary class="button destructive">Suspend selected for vote fraud</summary>
          <div class="stack">
            <p>
              The selected accounts are suspended and lose all their votes of this week, for good.
            </p>
            {/* Required, so that Enter on a voter's checkbox cannot submit the form. */}
            <label class="checkbox">
              <input type="checkbox" required /> I have checked these accounts
            </label>
            <button class="button primary">Suspend and remove votes</button>
          </div>
        </details>
      )}
    </ActionForm>
  );
}

export const entryPage = definePage(
  '/entries/:id',
  inputSchema,
  async ({ id, page, commentPage }, { database }) => {
    const submission = await selectSubmissions(database)
      .select('status')
      .where('submissions.id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('Submission', id));
    const [voters, newAccountVoteCounts, comments, queue] = await Promise.all([
      readPage(selectVoters(database, id), page, VOTER_PAGE_SIZE),
      countNewAccountVotes(database, [id]),
      readPage(
        selectComments(database)
          .where('submissionId', '=', id)
          .orderBy('comments.sequenceNumber', 'desc'),
        commentPage,
      ),
      readQueuePage(database, 1, { targetType: 'submission', targetId: id }),
    ]);
    const [queueItem] = queue.rows;

    return (
      <Layout title={`Entry by ${formatUserName(submission)}`} section="Entries">
        {queueItem ? <QueueCard item={queueItem} /> : <SubmissionCard submission={submission} />}
        <h2>Voters</h2>
        <PagedList page={voters} emptyText="Nobody has voted for this entry." isCompact>
          <p>
            <strong>
              {newAccountVoteCounts.get(id) ?? 0} of {formatCount(submission.voteCount, 'vote')}
            </strong>{' '}
            came from accounts that were under {NEW_ACCOUNT_DAYS} days old when they voted.
          </p>
          <Voters voters={voters.rows} isWeekOpen={submission.status === 'open'} />
        </PagedList>
        <CommentSection page={comments} emptyText="No comments." />
      </Layout>
    );
  },
);
