import type { Database } from '../../infrastructure/database/database.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import { findOpenChallenge } from '../challenges/challenges.js';
import type { FeedQuery } from './schemas.js';
import { getShuffleStart } from './shuffle.js';
import { selectSubmissionRows, toSubmission, type SubmissionIndex } from './submissions.js';

const PAGE_SIZE = 20;

type PageRequest = { viewerId: string; challengeId: string; cursor: number | undefined };

function selectFeedRows(database: Database, page: PageRequest, index: SubmissionIndex) {
  return selectSubmissionRows(database, page.viewerId, index).where(
    'challengeId',
    '=',
    page.challengeId,
  );
}

async function listNewest(database: Database, page: PageRequest) {
  let query = selectFeedRows(database, page, 'by_sequence')
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  if (page.cursor !== undefined) query = query.where('sequenceNumber', '<', page.cursor);
  return toPage(await query.execute(), PAGE_SIZE, (row) => row.sequenceNumber, toSubmission);
}

/** Reads other users' rows upward from the viewer's starting key, then from 0 up to that key. */
async function readShuffledRows(database: Database, page: PageRequest) {
  const start = getShuffleStart(page.viewerId, page.challengeId);
  const readRange = (minKey: number, endKey: number, limit: number) =>
    selectFeedRows(database, page, 'by_shuffle')
      .where('userId', '!=', page.viewerId)
      .where('shuffleKey', '>=', minKey)
      .where('shuffleKey', '<', endKey)
      .orderBy('shuffleKey')
      .limit(limit)
      .execute();

  const limit = PAGE_SIZE + 1;
  const { cursor } = page;
  if (cursor !== undefined && cursor < start) return readRange(cursor + 1, start, limit);

  const rows = await readRange(cursor === undefined ? start : cursor + 1, 2 ** 32, limit);
  if (rows.length === limit) return rows;
  return [...rows, ...(await readRange(0, start, limit - rows.length))];
}

async function listShuffled(database: Database, page: PageRequest) {
  const [ownRows, otherRows] = await Promise.all([
    page.cursor === undefined
      ? selectFeedRows(database, page, 'by_user').where('userId', '=', page.viewerId).execute()
      : [],
    readShuffledRows(database, page),
  ]);
  return toPage([...ownRows, ...otherRows], PAGE_SIZE, (row) => row.shuffleKey, toSubmission);
}

export async function listFeed({ database, clock }: Services, viewerId: string, query: FeedQuery) {
  const challengeId = query.challengeId ?? (await findOpenChallenge(database, clock.now()))?.id;
  if (challengeId === undefined) return { items: [], nextCursor: null };

  const page = { viewerId, challengeId, cursor: query.cursor };
  return query.order === 'newest' ? listNewest(database, page) : listShuffled(database, page);
}
