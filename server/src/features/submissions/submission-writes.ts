import { randomUUID } from 'node:crypto';
import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error.js';
import type { Services } from '../../services.js';
import { awardSubmissionBadges } from '../badges/awards.js';
import { lockOpenChallenge } from '../challenges/challenges.js';
import { deletePhotos, lockUnattachedPhotos, markPhotosAttached } from '../media/photos.js';
import { parsePhotos } from '../media/schemas.js';
import { grantPoints, withdrawPoints } from '../points/points.js';
import { lockActiveUser } from '../safety/user-locks.js';
import type { SubmissionCreate, SubmissionUpdate } from './schemas.js';
import { getShuffleKey } from './shuffle.js';
import { findUserSubmission, getSubmission, getSubmissionReference } from './submissions.js';

export async function createSubmission(
  { database, clock, rankingCache }: Services,
  userId: string,
  { challengeId, photoKeys, ...details }: SubmissionCreate,
) {
  const id = randomUUID();
  const submission = await runTransaction(database, async (transaction) => {
    const { challenge, now } = await lockOpenChallenge(
      transaction,
      challengeId,
      'exclusive',
      clock,
    );
    await lockActiveUser(transaction, userId, 'exclusive');
    // Checked before the photos, so that a repeated request gets 409 rather than media_not_found.
    if (await findUserSubmission(transaction, userId, challengeId)) {
      throw new ApiError(
        'already_submitted',
        `Challenge ${challengeId} has a submission by this user`,
      );
    }
    const photos = await lockUnattachedPhotos(transaction, userId, photoKeys, 'photoKeys');
    await grantPoints(transaction, { userId, challengeId, reason: 'submission' }, now);

    const sequenceNumber = challenge.lastSequenceNumber + 1;
    await transaction
      .updateTable('challenges')
      .set({ lastSequenceNumber: sequenceNumber, submissionCount: challenge.submissionCount + 1 })
      .where('id', '=', challengeId)
      .execute();
    await transaction
      .insertInto('submissions')
      .values({
        ...details,
        id,
        challengeId,
        userId,
        sequenceNumber,
        shuffleKey: getShuffleKey(sequenceNumber),
        photosJson: JSON.stringify(photos),
        createdAt: now,
      })
      .execute();
    await markPhotosAttached(transaction, photoKeys, id);
    await awardSubmissionBadges(transaction, { userId, challengeId, awardedAt: now });
    return getSubmission(transaction, userId, id);
  });
  rankingCache.invalidateForUser(userId);
  return submission;
}

/** Runs `change` under the challenge's exclusive lock, if the user may still change the submission. */
async function changeOwnSubmission(
  { database, clock }: Services,
  userId: string,
  id: string,
  change: (transaction: Transaction, challengeId: string, now: Date) => Promise<void>,
) {
  const { challengeId, userId: authorId } = await getSubmissionReference(database, userId, id);
  if (authorId !== userId) throw createNotFoundError('Submission', id);

  await runTransaction(database, async (transaction) => {
    const { now } = await lockOpenChallenge(transaction, challengeId, 'exclusive', clock);
    await lockActiveUser(transaction, userId, 'exclusive');
    // The submission may have been hidden or deleted during the wait for the lock.
    await getSubmissionReference(transaction, userId, id);
    await change(transaction, challengeId, now);
  });
}

export async function updateSubmission(
  services: Services,
  userId: string,
  id: string,
  update: SubmissionUpdate,
) {
  await changeOwnSubmission(services, userId, id, async (transaction, challengeId, now) => {
    if (Object.keys(update).length === 0) return;
    await transaction.updateTable('submissions').set(update).where('id', '=', id).execute();
    await awardSubmissionBadges(transaction, { userId, challengeId, awardedAt: now });
  });
  return getSubmission(services.database, userId, id);
}

/**
 * Deletes a submission of an unfinished challenge with its photos, votes, comments and points.
 * The caller holds the challenge's exclusive lock.
 */
export async function removeSubmission(transaction: Transaction, id: string, now: Date) {
  const { userId, challengeId, photosJson, hidden } = await transaction
    .selectFrom('submissions')
    .select(['userId', 'challengeId', 'photosJson', 'hidden'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  await withdrawPoints(transaction, { userId, challengeId, reason: 'submission' });
  const photoKeys = parsePhotos(photosJson).map((photo) => photo.key);
  await deletePhotos(transaction, photoKeys, now);
  await transaction.deleteFrom('submissions').where('id', '=', id).execute();
  if (hidden) return;

  await transaction
    .updateTable('challenges')
    .set((eb) => ({ submissionCount: eb('submissionCount', '-', 1) }))
    .where('id', '=', challengeId)
    .execute();
}

export async function deleteSubmission(services: Services, userId: string, id: string) {
  await changeOwnSubmission(services, userId, id, (transaction, _challengeId, now) =>
    removeSubmission(transaction, id, now),
  );
  services.rankingCache.invalidateForUser(userId);
}
