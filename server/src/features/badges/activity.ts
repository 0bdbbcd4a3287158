import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { findLatestStartedChallenge } from '../challenges/challenges.js';
import { BADGE_THRESHOLDS, type UserActivity } from './criteria.js';

/** Stops reading at `limit`, so the cost does not grow with the user's history. */
function selectCountUpTo<Table extends keyof Tables>(
  database: Database,
  query: SelectQueryBuilder<Tables, Table, object>,
  limit: number,
) {
  return database
    .selectFrom(query.limit(sql.lit(limit)).as('limited'))
    .select((eb) => eb.fn.countAll<number>().as('count'));
}

const selectCastVoteCount = prepareQuery((database, bind: Bind<{ userId: string }>) => {
  const query = database
    .selectFrom('votes')
    .select('voterId')
    .where('voterId', '=', bind('userId'));
  return selectCountUpTo(database, query, BADGE_THRESHOLDS.tasteTester);
});

export async function countCastVotes(database: Database, userId: string) {
  const { rows } = await selectCastVoteCount(database, { userId });
  return rows[0]?.count ?? 0;
}

export async function countComments(database: Database, userId: string) {
  const query = database
    .selectFrom('comments')
    .select('authorId')
    .where('authorId', '=', userId)
    .where('hidden', '=', false);
  const limit = BADGE_THRESHOLDS.commentCrust;
  return (await selectCountUpTo(database, query, limit).executeTakeFirstOrThrow()).count;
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
