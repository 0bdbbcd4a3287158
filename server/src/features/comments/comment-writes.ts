import { randomUUID } from 'node:crypto';
import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import { isDuplicateKeyError } from '../../infrastructure/database/errors.js';
import { createFieldError, createNotFoundError } from '../../infrastructure/http/api-error.js';
import type { Services } from '../../services.js';
import { countComments } from '../badges/activity.js';
import { awardBadgeAtThreshold } from '../badges/awards.js';
import { findLatestStartedChallenge } from '../challenges/challenges.js';
import { notifyOfComment } from '../notifications/activity-notifications.js';
import { lockActiveUser } from '../safety/user-locks.js';
import { getSubmissionReference } from '../submissions/submissions.js';
import { selectComments, toComment } from './comments.js';
import type { CommentCreate } from './schemas.js';

// The lock order is author, submission, comment.

type NewComment = {
  id: string;
  submissionId: string;
  authorId: string;
  body: string;
  createdAt: Date;
};

async function addToCommentCount(transaction: Transaction, submissionId: string, amount: number) {
  await transaction
    .updateTable('submissions')
    .set((eb) => ({ commentCount: eb('commentCount', '+', amount) }))
    .where('id', '=', submissionId)
    .execute();
}

async function insertComment(transaction: Transaction, comment: NewComment) {
  const { authorId, submissionId } = comment;
  await lockActiveUser(transaction, authorId);
  await addToCommentCount(transaction, submissionId, 1);
  // Checked under the submission's lock, so it cannot be hidden or deleted before the commit.
  const { userId } = await getSubmissionReference(transaction, authorId, submissionId);
  await transaction.insertInto('comments').values(comment).execute();
  if (userId !== authorId) await notifyOfComment(transaction, userId, comment);
}

async function awardCommentCrust({ database, clock }: Services, userId: string) {
  const challenge = await findLatestStartedChallenge(database);
  if (!challenge) return;
  const award = { userId, challengeId: challenge.id, awardedAt: clock.now() };
  await awardBadgeAtThreshold(
    database,
    'commentCrust',
    await countComments(database, userId),
    award,
  );
}

/** A repeated `id` returns the stored comment, but only to its author and on its submission. */
export async function createComment(
  services: Services,
  authorId: string,
  submissionId: string,
  { id = randomUUID(), body }: CommentCreate,
) {
  const { database, clock } = services;
  await runTransaction(database, (transaction) =>
    insertComment(transaction, { id, submissionId, authorId, body, createdAt: clock.now() }),
  ).catch((error: unknown) => {
    if (!isDuplicateKeyError(error)) throw error;
  });

  const row = await selectComments(database, submissionId)
    .where('comments.id', '=', id)
    .where('authorId', '=', authorId)
    .executeTakeFirstOrThrow(() => createFieldError('validation_failed', 'id', 'Already in use'));
  await awardCommentCrust(services, authorId);
  return toComment(row);
}

async function lockComment(transaction: Transaction, id: string) {
  const commentQuery = transaction
    .selectFrom('comments')
    .select(['submissionId', 'authorId', 'hidden'])
    .where('id', '=', id);
  const createError = () => createNotFoundError('Comment', id);

  const { submissionId } = await commentQuery.executeTakeFirstOrThrow(createError);
  await transaction
    .selectFrom('submissions')
    .select('id')
    .where('id', '=', submissionId)
    .forUpdate()
    .execute();
  return commentQuery.forUpdate().executeTakeFirstOrThrow(createError);
}

export async function deleteComment({ database }: Services, userId: string, id: string) {
  await runTransaction(database, async (transaction) => {
    const { submissionId, authorId, hidden } = await lockComment(transaction, id);
    if (authorId !== userId) throw createNotFoundError('Comment', id);

    if (!hidden) await addToCommentCount(transaction, submissionId, -1);
    await transaction.deleteFrom('comments').where('id', '=', id).execute();
  });
}

/** Hides or restores a comment and adjusts its submission's commentCount. Idempotent. */
export async function setCommentHidden(transaction: Transaction, id: string, hidden: boolean) {
  const comment = await lockComment(transaction, id);
  const isChanged = Boolean(comment.hidden) !== hidden;
  if (isChanged) {
    await addToCommentCount(transaction, comment.submissionId, hidden ? -1 : 1);
    await transaction.updateTable('comments').set({ hidden }).where('id', '=', id).execute();
  }
  return { authorId: comment.authorId, isChanged };
}
