import { randomUUID } from 'node:crypto';
import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import { LOCK_CLAUSES } from '../../infrastructure/database/locks.js';
import { enqueueJob, type JobPayload } from '../../jobs/outbox.js';
import type { Services } from '../../services.js';

export const USER_BATCH_SIZE = 1000;
const PUSH_BATCH_SIZE = 100;

type Announcement = JobPayload<'announce'>;

/** Starts notifying every user who joined before `announcedAt`. */
export async function startAnnouncement(
  transaction: Transaction,
  type: Announcement['type'],
  challengeId: string,
  announcedAt: Date,
) {
  const payload = { type, challengeId, announcedAt: announcedAt.toISOString(), afterUserId: '' };
  await enqueueJob(transaction, 'announce', payload, announcedAt);
}

/** The lock keeps a concurrent account deletion from leaving a notification behind. */
function lockRecipients(transaction: Transaction, { announcedAt, afterUserId }: Announcement) {
  return transaction
    .selectFrom('users')
    .select((eb) => {
      // As a join, this can make the optimizer sort all users for each batch.
      const pushToken = eb
        .selectFrom('notification_prefs')
        .select('pushToken')
        .whereRef('userId', '=', 'users.id');
      return ['id', pushToken.as('pushToken')];
    })
    .where('id', '>', afterUserId)
    .where('handle', 'is not', null)
    .where('suspendedAt', 'is', null)
    .where('createdAt', '<', new Date(announcedAt))
    .orderBy('id')
    .limit(USER_BATCH_SIZE)
    .modifyEnd(LOCK_CLAUSES.shared)
    .execute();
}

/**
 * Notifies one batch of users, and enqueues their pushes and the next batch. A repeated run inserts
 * no row, so the push jobs that it enqueues find nothing to send.
 */
export async function announceToBatch({ database, clock }: Services, announcement: Announcement) {
  const { type, challengeId, announcedAt } = announcement;
  const columns = { type, targetId: challengeId, createdAt: new Date(announcedAt) };

  await runTransaction(database, async (transaction) => {
    const users = await lockRecipients(transaction, announcement);
    const lastUser = users.at(-1);
    if (!lastUser) return;

    const recipients = users.map((user) => ({ user, id: randomUUID() }));
    await transaction
      .insertInto('notifications')
      .values(recipients.map(({ id, user }) => ({ ...columns, id, userId: user.id })))
      .onDuplicateKeyUpdate({ type })
      .execute();

    const now = clock.now();
    const pushIds = recipients.filter(({ user }) => user.pushToken).map(({ id }) => id);
    for (let start = 0; start < pushIds.length; start += PUSH_BATCH_SIZE) {
      const notificationIds = pushIds.slice(start, start + PUSH_BATCH_SIZE);
      await enqueueJob(transaction, 'pushAnnouncements', { notificationIds }, now);
    }
    if (users.length < USER_BATCH_SIZE) return;
    await enqueueJob(transaction, 'announce', { ...announcement, afterUserId: lastUser.id }, now);
  });
}
