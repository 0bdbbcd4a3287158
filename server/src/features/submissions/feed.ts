import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import type { FeedQuery } from './schemas.js';
import { getShuffleStart } from './shuffle.js';
import {
  selectSubmissionRows,
  toSubmission,
  type SubmissionIndex,
  type SubmissionRow,
} from './submissions.js';

const PAGE_SIZE = 20;
const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);
/** Above every shuffle key and sequence number. */
const KEY_SPACE_END = 2 ** 32;

type Feed = { viewerId: string; challengeId: string };
type FeedRange = Feed & { minKey: number; endKey: number };

function selectFeedRows(database: Database, bind: Bind<Feed>, index: SubmissionIndex) {
  const query = selectSubmissionRows(database, bind('viewerId'), index);
  return query.where('challengeId', '=', bind('challengeId'));
}

const selectNewest = prepareQuery((database, bind: Bind<Feed & { cursor: number }>) =>
  selectFeedRows(database, bind, 'by_sequence')
    .where('sequenceNumber', '<', bind('cursor'))
    .orderBy('sequenceNumber', 'desc')
    .limit(ROW_LIMIT),
);

async function listNewest(database: Database, feed: Feed, cursor = KEY_SPACE_END) {
  const { rows } = await selectNewest(database, { ...feed, cursor });
  return toPage(rows, PAGE_SIZE, (row) => row.sequenceNumber, toSubmission);
}

function selectOthersInRange(database: Database, bind: Bind<FeedRange>) {
  return selectFeedRows(database, bind, 'PRIMARY')
    .where('userId', '!=', bind('viewerId'))
    .where('shuffleKey', '>=', bind('minKey'))
    .where('shuffleKey', '<', bind('endKey'))
    .orderBy('shuffleKey')
    .limit(ROW_LIMIT);
}

const selectRange = prepareQuery(selectOthersInRange);

const selectOwnRowAndRange = prepareQuery((database, bind: Bind<FeedRange>) => {
  const ownRow = selectFeedRows(database, bind, 'by_user').where('userId', '=', bind('viewerId'));
  return sql<SubmissionRow>`${ownRow} UNION ALL ${selectOthersInRange(database, bind)}`;
});

/** Reads the viewer's row, others' upward from the viewer's starting key, then from 0 up to it. */
async function readShuffledRows(database: Database, feed: Feed, cursor: number | undefined) {
  const start = getShuffleStart(feed.viewerId, feed.challengeId);
  const readWrappedRows = async (minKey: number) =>
    (await selectRange(database, { ...feed, minKey, endKey: start })).rows;
  if (cursor !== undefined && cursor < start) return readWrappedRows(cursor + 1);

  const { rows } = await (cursor === undefined
    ? selectOwnRowAndRange(database, { ...feed, minKey: start, endKey: KEY_SPACE_END })
    : selectRange(database, { ...feed, minKey: cursor + 1, endKey: KEY_SPACE_END }));
  // A UNION guarantees no order, and an ORDER BY on it would cost a temporary table.
  const getSortKey = (row: SubmissionRow) => (row.userId === feed.viewerId ? -1 : row.shuffleKey);
  rows.sort((left, right) => getSortKey(left) - getSortKey(right));
  return rows.length > PAGE_SIZE ? rows : [...rows, ...(await readWrappedRows(0))];
}

export async function listFeed(
  { database, rankingCache }: Services,
  viewerId: string,
  query: FeedQuery,
) {
  const challengeId = query.challengeId ?? (await rankingCache.findOpenChallengeId());
  if (challengeId === undefined) return { items: [], nextCursor: null };

  const feed = { viewerId, challengeId };
  if (query.order === 'newest') return listNewest(database, feed, query.cursor);
  const rows = await readShuffledRows(database, feed, query.cursor);
  return toPage(rows, PAGE_SIZE, (row) => row.shuffleKey, toSubmission);
}
