import { sql, type InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { parseCoverPhoto } from '../media/schemas.js';
import type { LeaderboardRow } from './schemas.js';

export type RankingKey = { id: string; voteCount: number; createdAt: Date };

/** The order of the index by_ranking. ranksBefore is the same order in memory. */
export const RANKING_ORDER = sql`submissions.voteCount DESC, submissions.createdAt, submissions.id`;

export function ranksBefore(left: RankingKey, right: RankingKey) {
  const difference =
    right.voteCount - left.voteCount || left.createdAt.getTime() - right.createdAt.getTime();
  return difference === 0 ? left.id < right.id : difference < 0;
}

export function selectRankedSubmissions(database: Database, challengeId: string) {
  return database
    .selectFrom('submissions')
    .where('submissions.challengeId', '=', challengeId)
    .where('submissions.hidden', '=', false)
    .orderBy(RANKING_ORDER);
}

export function selectLeaderboardRows(database: Database, challengeId: string) {
  return selectRankedSubmissions(database, challengeId)
    .innerJoin('users', 'users.id', 'submissions.userId')
    .select(['submissions.id', 'submissions.createdAt', 'voteCount', 'photosJson'])
    .select(['userId', 'handle', 'avatarKey', 'deletedAt']);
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
