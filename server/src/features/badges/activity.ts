import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database.js';
import { findLatestStartedChallenge } from '../challenges/challenges.js';
import { BADGE_THRESHOLDS, type UserActivity } from './criteria.js';

/** Stops reading at `limit`, so the cost does not grow with the user's history. */
async function countRowsUpTo<Table extends keyof Tables>(
  database: Database,
  query: SelectQueryBuilder<Tables, Table, object>,
  limit: number,
) {
  const { count } = await database
    .selectFrom(query.limit(limit).as('limited'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

function countCastVotes(database: Database, userId: string) {
  const query = database.selectFrom('votes').select('voterId').where('voterId', '=', userId);
  return countRowsUpTo(database, query, BADGE_THRESHOLDS.tasteTester);
}

export function countComments(database: Database, userId: string) {
  const query = database
    .selectFrom('comments')
    .select('authorId')
    .where('authorId', '=', userId)
    .where('hidden', '=', false);
  return countRowsUpTo(database, query, BADGE_THRESHOLDS.commentCrust);
}

export async function getUserActivity(database: Database, userId: string): Promise<UserActivity> {
  const [submissions, latestChallenge, castVoteCount, commentCount] = await Promise.all([
    database
      .selectFrom('submissions')
      .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
      .select(['weekNumber', 'ovenType', 'voteCount', 'finalRank'])
      .where('userId', '=', userId)
      .where('hidden', '=', false)
      .execute(),
    findLatestStartedChallenge(database),
    countCastVotes(database, userId),
    countComments(database, userId),
  ]);
  const latestWeekNumber = latestChallenge?.weekNumber ?? 0;
  return { submissions, latestWeekNumber, castVoteCount, commentCount };
}
