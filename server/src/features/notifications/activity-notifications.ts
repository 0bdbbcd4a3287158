import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../jobs/outbox.js';

export async function notifyOfComment(
  transaction: Transaction,
  userId: string,
  { id: commentId, submissionId, createdAt }: { id: string; submissionId: string; createdAt: Date },
) {
  const id = randomUUID();
  await transaction
    .insertInto('notifications')
    .values({ id, userId, type: 'comment', targetId: submissionId, commentId, createdAt })
    .execute();
  await enqueueJob(transaction, 'pushComment', { notificationId: id }, createdAt);
}

type VoteGroup = { userId: string; type: 'vote'; targetId: string };

async function insertVoteGroup(transaction: Transaction, group: VoteGroup, createdAt: Date) {
  const id = randomUUID();
  await transaction
    .insertInto('notifications')
    .values({ ...group, id, voteCount: 1, unpushedVoteCount: 1, createdAt })
    .execute();
  return id;
}

async function getUnreadGroupId(transaction: Transaction, group: VoteGroup) {
  const { id } = await transaction
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ ...group, isRead: false }))
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Adds the vote to the submission's unread notification, or starts one. A push job is pending
 * while unpushedVoteCount is positive, so during a burst a vote costs only the UPDATE. The caller
 * holds the submission's row lock, which keeps two votes from both inserting.
 */
export async function notifyOfVote(
  transaction: Transaction,
  userId: string,
  submissionId: string,
  now: Date,
) {
  const { insertId: unpushedVoteCount } = await sql`
    UPDATE notifications
    SET voteCount = voteCount + 1,
        unpushedVoteCount = LAST_INSERT_ID(unpushedVoteCount + 1),
        createdAt = ${now}
    WHERE userId = ${userId} AND type = 'vote' AND targetId = ${submissionId} AND groupMarker = TRUE
  `.execute(transaction);
  if (unpushedVoteCount !== undefined && unpushedVoteCount > 1) return;

  const group = { userId, type: 'vote', targetId: submissionId } as const;
  const notificationId =
    unpushedVoteCount === undefined
      ? await insertVoteGroup(transaction, group, now)
      : await getUnreadGroupId(transaction, group);
  await enqueueJob(transaction, 'pushVotes', { notificationId }, now);
}
