import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.js';
import { findOpenChallenge } from '../challenges/challenges.js';
import { deletePhotos } from '../media/photos.js';
import { removeSubmission } from '../submissions/submission-writes.js';
import { findUserSubmission } from '../submissions/submissions.js';
import { removeVotesOfUser } from '../votes/vote-removal.js';

async function removeFromOpenChallenge(transaction: Transaction, userId: string, now: Date) {
  const challenge = await findOpenChallenge(transaction, now);
  if (!challenge) return;

  await removeVotesOfUser(transaction, userId, challenge.id);
  const submission = await findUserSubmission(transaction, userId, challenge.id);
  if (submission) await removeSubmission(transaction, submission.id, now);
}

/** The rows stay for their ranks. Their comments are deleted, because no route can reach them any more. */
async function anonymizeSubmissions(transaction: Transaction, userId: string) {
  await transaction
    .updateTable('submissions')
    .set({ photosJson: '[]', ingredients: '', description: null, commentCount: 0 })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .deleteFrom('comments')
    .using(['comments', 'submissions'])
    .whereRef('comments.submissionId', '=', 'submissions.id')
    .where('submissions.userId', '=', userId)
    .execute();
}

async function removeComments(transaction: Transaction, authorId: string) {
  const comments = await transaction
    .selectFrom('comments')
    .select('submissionId')
    .distinct()
    .where('authorId', '=', authorId)
    .execute();
  const submissionIds = comments.map((comment) => comment.submissionId);
  if (submissionIds.length === 0) return;

  // Locked before the count, so that a concurrent hide cannot lower a counter a second time.
  await transaction
    .selectFrom('submissions')
    .select('id')
    .where('id', 'in', submissionIds)
    .forUpdate()
    .execute();
  await sql`
    UPDATE submissions
    JOIN (
      SELECT submissionId, COUNT(*) AS removedCount FROM comments
      WHERE authorId = ${authorId} AND hidden = FALSE
      GROUP BY submissionId
    ) AS removed ON removed.submissionId = submissions.id
    SET commentCount = commentCount - removedCount
  `.execute(transaction);
  await transaction.deleteFrom('comments').where('authorId', '=', authorId).execute();
}

async function removePhotos(transaction: Transaction, ownerId: string, now: Date) {
  const photos = await transaction
    .selectFrom('photos')
    .select('key')
    .where('ownerId', '=', ownerId)
    .execute();
  const keys = photos.map((photo) => photo.key);
  await deletePhotos(transaction, keys, now);
}

/** The caller holds the locks of lockChallengesOfUser and the user's exclusive lock. */
export async function removeUserContent(transaction: Transaction, userId: string, now: Date) {
  await removeFromOpenChallenge(transaction, userId, now);
  await anonymizeSubmissions(transaction, userId);
  await removeComments(transaction, userId);
  await removePhotos(transaction, userId, now);
}
