import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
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

type VoteGroup = { userId: string; targetId: string };

async function insertVoteGroup(transaction: Transaction, group: VoteGroup, createdAt: Date) {
  const id = randomUUID();
  await transaction
    .insertInto('notifications')
    .values({ ...group, id, type: 'vote', voteCount: 1, unpushedVoteCount: 1, createdAt })
    .execute();
  return id;
}

/** The columns of the unique key by_group. groupMarker is TRUE while a vote group is unread. */
function isUnreadGroup(bind: Bind<VoteGroup>) {
  return sql<SqlBool>`userId = ${bind('userId')} AND type = 'vote'
    AND targetId = ${bind('targetId')} AND groupMarker = TRUE`;
}

const selectUnreadGroup = prepareQuery((database, bind: Bind<VoteGroup>) =>
  database.selectFrom('notifications').select('id').where(isUnreadGroup(bind)),
);

/** LAST_INSERT_ID(value) returns the new unpushedVoteCount as insertId, if a row matches. */
const addVoteToGroup = prepareQuery(
  (_database, bind: Bind<VoteGroup & { now: Date }>) => sql`
    UPDATE notifications
    SET voteCount = voteCount + 1,
        unpushedVoteCount = LAST_INSERT_ID(unpushedVoteCount + 1),
        createdAt = ${bind('now')}
    WHERE ${isUnreadGroup(bind)}`,
);

async function getUnreadGroupId(transaction: Transaction, group: VoteGroup) {
  const [row] = (await selectUnreadGroup(transaction, group)).rows;
  if (!row) throw new Error(`Submission ${group.targetId} has no unread vote notification`);
  return row.id;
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
  const group = { userId, targetId: submissionId };
  const { insertId: unpushedVoteCount } = await addVoteToGroup(transaction, { ...group, now });
  if (unpushedVoteCount !== undefined && unpushedVoteCount > 1) return;

  const notificationId =
    unpushedVoteCount === undefined
      ? await insertVoteGroup(transaction, group, now)
      : await getUnreadGroupId(transaction, group);
  await enqueueJob(transaction, 'pushVotes', { notificationId }, now);
}
