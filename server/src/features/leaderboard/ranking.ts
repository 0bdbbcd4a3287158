import { sql, type Expression, type InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { parseCoverPhoto } from '../media/schemas.js';
import type { LeaderboardRow } from './schemas.js';

export type RankingKey = { id: string; voteCount: number; createdAt: Date };

/** The order of the index by_ranking. ranksBefore is the same order in memory. */
export const RANKING_ORDER = sql`submissions.voteCount DESC, submissions.createdAt, submissions.id`;

function ranksBefore(left: RankingKey, right: RankingKey) {
  const difference =
    right.voteCount - left.voteCount || left.createdAt.getTime() - right.createdAt.getTime();
  return difference === 0 ? left.id < right.id : difference < 0;
}

/** Binary search in `keys`, which are in ranking order. `key` need not be one of them. */
export function countKeysBefore(keys: RankingKey[], key: RankingKey) {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleKey = keys[middle];
    if (middleKey && ranksBefore(middleKey, key)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function selectUnhiddenSubmissions(database: Database) {
  return database.selectFrom('submissions').where('submissions.hidden', '=', false);
}

export function selectRankedSubmissions(database: Database, challengeId: string) {
  return selectUnhiddenSubmissions(database)
    .where('challengeId', '=', challengeId)
    .orderBy(RANKING_ORDER);
}

export function selectLeaderboardRows(database: Database) {
  return selectUnhiddenSubmissions(database)
    .innerJoin('users', 'users.id', 'submissions.userId')
    .select(['submissions.id', 'submissions.createdAt', 'challengeId', 'voteCount', 'photosJson'])
    .select(['userId', 'handle', 'avatarKey', 'deletedAt']);
}

export function selectTopRows(
  database: Database,
  challengeId: string | Expression<string>,
  rowCount: number,
) {
  return selectLeaderboardRows(database)
    .where('challengeId', '=', challengeId)
    .orderBy(RANKING_ORDER)
    .limit(sql.lit(rowCount));
}

export function toLeaderboardRow(
  row: InferResult<ReturnType<typeof selectLeaderboardRows>>[number],
  rank: number,
): LeaderboardRow {
  return {
    rank,
    submissionId: row.id,
    voteCount: row.voteCount,
    author: { id: row.userId, handle: row.handle, avatarKey: row.avatarKey },
    photo: row.deletedAt ? null : parseCoverPhoto(row.photosJson),
  };
}
