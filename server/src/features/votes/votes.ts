import { sql, type SqlBool } from 'kysely';
import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import { mapDuplicateKeyError } from '../../infrastructure/database/errors.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error.js';
import type { Services } from '../../services.js';
import { awardBadge, awardTasteTester } from '../badges/awards.js';
import { BADGE_THRESHOLDS } from '../badges/criteria.js';
import { lockOpenChallenge } from '../challenges/challenges.js';
import { notifyOfVote } from '../notifications/activity-notifications.js';
import { lockActiveUser } from '../safety/user-locks.js';
import { isContentVisible } from '../safety/visibility.js';
import { getSubmissionReference } from '../submissions/submissions.js';

/** An account counts as new for a vote that it cast within this time of signing up. */
export const NEW_ACCOUNT_DAYS = 3;

type Vote = { submissionId: string; voterId: string };

/** Repeats the checks of the voter and of visibility, which can change during the wait for a lock. */
const updateVoteCount = prepareQuery(
  (_database, bind: Bind<Vote>) => sql`
    UPDATE submissions SET voteCount = LAST_INSERT_ID(voteCount + 1)
    WHERE id = ${bind('submissionId')} AND ${isContentVisible(bind('voterId'), 'submissions')}
      AND EXISTS (
        SELECT 1 FROM users WHERE id = ${bind('voterId')} AND deletedAt IS NULL AND suspendedAt IS NULL
      )`,
);

const insertVote = prepareQuery((database, bind: Bind<Vote & { now: Date }>) =>
  database.insertInto('votes').values({
    submissionId: bind('submissionId'),
    voterId: bind('voterId'),
    isFromNewAccount: sql<SqlBool>`(
      SELECT createdAt + INTERVAL ${sql.lit(NEW_ACCOUNT_DAYS)} DAY > ${bind('now')}
      FROM users WHERE id = ${bind('voterId')}
    )`,
    createdAt: bind('now'),
  }),
);

/**
 * Returns the new count, which LAST_INSERT_ID(value) passes back without a second query. The voter
 * needs no lock, because deletion and suspension lock the open challenge exclusively.
 */
async function incrementVoteCount(transaction: Transaction, voterId: string, submissionId: string) {
  const { insertId } = await updateVoteCount(transaction, { voterId, submissionId });
  if (insertId !== undefined) return Number(insertId);

  // No row matched. This throws session_invalid if the voter is the reason.
  await lockActiveUser(transaction, voterId);
  throw createNotFoundError('Submission', submissionId);
}

/**
 * The lock order is challenge, submission, vote, notification. The challenge's shared lock makes the
 * close wait for votes in progress. Inserting the vote before the update would take a shared
 * foreign-key lock on the submission, and concurrent voters would deadlock upgrading it.
 */
export async function castVote(services: Services, voterId: string, submissionId: string) {
  const { database, clock, rankingCache } = services;
  const { challengeId, userId } = await getSubmissionReference(database, voterId, submissionId);
  if (userId === voterId) {
    throw new ApiError('self_vote_forbidden', `Submission ${submissionId} belongs to the voter`);
  }
  const createDuplicateError = () =>
    new ApiError('already_voted', `Submission ${submissionId} has a vote by this user`);

  const voteCount = await runTransaction(database, async (transaction) => {
    const { now } = await lockOpenChallenge(transaction, challengeId, 'shared', clock);
    const count = await incrementVoteCount(transaction, voterId, submissionId);
    await insertVote(transaction, { submissionId, voterId, now }).catch(
      mapDuplicateKeyError(createDuplicateError),
    );
    // The count rises by one under the row's lock, so it cannot skip the threshold.
    if (count === BADGE_THRESHOLDS.crowdFavorite) {
      await awardBadge(transaction, 'crowdFavorite', { userId, challengeId, awardedAt: now });
    }
    await notifyOfVote(transaction, userId, submissionId, now);
    return count;
  });
  rankingCache.invalidateForUser(voterId);

  // Counted after the commit: two concurrent transactions of one voter would miss each other's vote.
  await awardTasteTester(database, { userId: voterId, challengeId, awardedAt: clock.now() });
  return { voteCount };
}
