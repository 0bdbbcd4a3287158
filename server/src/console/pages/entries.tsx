import { z } from 'zod';
import { findLatestStartedChallenge } from '../../features/challenges/challenges.js';
import { RANKING_ORDER } from '../../features/leaderboard/ranking.js';
import { parsePhotos } from '../../features/media/schemas.js';
import { getPhotoUrl } from '../components/labels.js';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { definePage } from '../define-page.js';
import { formatCount, formatUserName } from '../format.js';
import { selectSubmissions, type SubmissionRow } from '../queries/content.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';
import { countNewAccountVotes } from '../queries/votes.js';

const inputSchema = z.object({
  page: pageNumberSchema,
  week: z.coerce.number().int().min(1).optional().catch(undefined),
});

type RankedEntryProps = { submission: SubmissionRow; rank: number; newAccountVoteCount?: number };

function RankedEntry({ submission, rank, newAccountVoteCount }: RankedEntryProps) {
  const [photo] = parsePhotos(submission.photosJson);
  return (
    <li>
      <a class="row-link" href={`/console/entries/${submission.id}`}>
        <span class="rank">{rank}</span>
        {photo ? (
          <img class="thumbnail" src={getPhotoUrl(photo.key, 'thumbnail')} alt="" />
        ) : (
          <span class="thumbnail" />
        )}
        <div>
          <strong>{formatUserName(submission)}</strong>
          <p class="secondary">
            {formatCount(submission.voteCount, 'vote')}{' '}
            {newAccountVoteCount && (
              <span class="tag">{formatCount(newAccountVoteCount, 'new account')}</span>
            )}
          </p>
        </div>
      </a>
    </li>
  );
}

export const entriesPage = definePage('/entries', inputSchema, async (input, { database }) => {
  const latestWeek = (await findLatestStartedChallenge(database))?.weekNumber ?? 1;
  const week = Math.min(input.week ?? latestWeek, latestWeek);
  const query = selectSubmissions(database)
    .where('weekNumber', '=', week)
    .where('hidden', '=', false)
    .orderBy(RANKING_ORDER);
  const page = await readPage(query, input.page);
  const newAccountVoteCounts = await countNewAccountVotes(
    database,
    page.rows.map((row) => row.id),
  );

  return (
    <Layout
      title={`Week ${week}`}
      section="Entries"
      lead="Top entries first. Open one to see who voted for it."
    >
      {latestWeek > 1 && (
        <div class="row">
          {week > 1 && (
            <a class="button" href={`?week=${week - 1}`}>
              ← Week {week - 1}
            </a>
          )}
          {week < latestWeek && (
            <a class="button" href={`?week=${week + 1}`}>
              Week {week + 1} →
            </a>
          )}
        </div>
      )}
      <PagedList page={page} emptyText="No entries in this week.">
        <ol class="card rows">
          {page.rows.map((submission, index) => (
            <RankedEntry
              submission={submission}
              rank={page.offset + index + 1}
              newAccountVoteCount={newAccountVoteCounts.get(submission.id)}
            />
          ))}
        </ol>
      </PagedList>
    </Layout>
  );
});
