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
/** `minKey` is inclusive and `endKey` exclusive. */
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

/** The UNION saves the first page, which is the most requested, a round trip. */
const selectOwnRowAndRange = prepareQuery((database, bind: Bind<FeedRange>) => {
  const ownRow = selectFeedRows(database, bind, 'by_user').where('userId', '=', bind('viewerId'));
  return sql<SubmissionRow>`${ownRow} UNION ALL ${selectOthersInRange(database, bind)}`;
});

async function readOwnRowAndRange(database: Database, range: FeedRange) {
  const { rows } = await selectOwnRowAndRange(database, range);
  // A UNION guarantees no order, and an ORDER BY on it would cost a temporary table.
  const getSortKey = (row: SubmissionRow) => (row.userId === range.viewerId ? -1 : row.shuffleKey);
  return rows.sort((left, right) => getSortKey(left) - getSortKey(right));
}

/**
 * The order is the viewer's own submission, the keys from `startKey` upward, then the keys from 0 up
 * to `startKey`. `cursor` is the last key of the previous page.
 */
async function readShuffledRows(database: Database, feed: Feed, cursor: number | undefined) {
  const startKey = getShuffleStart(feed.viewerId, feed.challengeId);
  const readRange = async (minKey: number, endKey: number) =>
    (await selectRange(database, { ...feed, minKey, endKey })).rows;

  const hasWrapped = cursor !== undefined && cursor < startKey;
  if (hasWrapped) return readRange(cursor + 1, startKey);

  const rows =
    cursor === undefined
      ? await readOwnRowAndRange(database, { ...feed, minKey: startKey, endKey: KEY_SPACE_END })
      : await readRange(cursor + 1, KEY_SPACE_END);
  return rows.length > PAGE_SIZE ? rows : [...rows, ...(await readRange(0, startKey))];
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
