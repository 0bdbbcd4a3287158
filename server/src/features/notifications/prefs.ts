import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { acquireLock } from '../../infrastructure/database/locks.js';
import { hashSha256 } from '../../infrastructure/hash.js';
import { lockActiveUser } from '../safety/user-locks.js';
import type { NotificationPrefs, PushTokenRequest } from './schemas.js';

export async function getNotificationPrefs(
  database: Database,
  userId: string,
): Promise<NotificationPrefs> {
  const row = await database
    .selectFrom('notification_prefs')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    votes: Boolean(row.votes),
    comments: Boolean(row.comments),
    challenges: Boolean(row.challenges),
    results: Boolean(row.results),
  };
}

export async function updateNotificationPrefs(
  database: Database,
  userId: string,
  update: Partial<NotificationPrefs>,
) {
  if (Object.keys(update).length > 0) {
    await database
      .updateTable('notification_prefs')
      .set(update)
      .where('userId', '=', userId)
      .execute();
  }
  return getNotificationPrefs(database, userId);
}

/** Clears the push token of the row whose `column` has `value`. */
export async function clearPushToken(
  database: Database,
  column: 'userId' | 'pushToken' | 'pushSessionTokenHash',
  value: string,
) {
  await database
    .updateTable('notification_prefs')
    .set({ pushToken: null, pushPlatform: null, pushSessionTokenHash: null })
    .where(column, '=', value)
    .execute();
}

/** Takes the token from any other account, so a shared phone gets only its current user's pushes. */
export async function registerPushToken(
  database: Database,
  viewer: { id: string; tokenHash: string },
  { token, platform }: PushTokenRequest,
) {
  await runTransaction(database, async (transaction) => {
    await lockActiveUser(transaction, viewer.id);
    // Serializes the registrations of one token, with at most 256 rows in the locks table.
    await acquireLock(transaction, `pushToken:${hashSha256(token).slice(0, 2)}`);
    await clearPushToken(transaction, 'pushToken', token);
    await transaction
      .updateTable('notification_prefs')
      .set({ pushToken: token, pushPlatform: platform, pushSessionTokenHash: viewer.tokenHash })
      .where('userId', '=', viewer.id)
      .execute();
  });
}
