import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/clock.js';
import { enqueueJob } from '../../jobs/outbox.js';
import type { Services } from '../../services.js';
import { lockChallengesOfUser } from '../challenges/challenges.js';
import { lockUser } from '../safety/user-locks.js';
import { removeUserContent } from './content-removal.js';

/** The tables whose rows belong to the user in their userId column alone. */
const PERSONAL_TABLES = [
  'notification_prefs',
  'sessions',
  'email_codes',
  'notifications',
  'point_events',
  'user_badges',
] as const;

async function removeSafetyRecords(transaction: Transaction, userId: string) {
  await transaction.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await transaction.deleteFrom('blocks').where('blockedId', '=', userId).execute();
  await transaction.deleteFrom('reports').where('reporterId', '=', userId).execute();
  await transaction.deleteFrom('reports').where('targetUserId', '=', userId).execute();
  // The events stay as the moderators' record, but their detail can quote a handle.
  await transaction
    .updateTable('audit_events')
    .set({ detail: null })
    .where('targetUserId', '=', userId)
    .execute();
}

async function anonymizeUser(transaction: Transaction, userId: string, deletedAt: Date) {
  await transaction
    .updateTable('users')
    .set({
      authSubject: null,
      email: null,
      emailVerifiedAt: null,
      passwordHash: null,
      encryptedAppleRefreshToken: null,
      handle: null,
      avatarKey: null,
      totalPoints: 0,
      deletedAt,
    })
    .where('id', '=', userId)
    .execute();
}

/** Leaves an anonymous users row, which keeps the ranks and votes of finished challenges. */
export async function removeAccount(transaction: Transaction, userId: string, clock: Clock) {
  await lockChallengesOfUser(transaction, userId);
  const { encryptedAppleRefreshToken } = await lockUser(transaction, userId, 'exclusive');
  const now = clock.now();

  await removeUserContent(transaction, userId, now);
  await removeSafetyRecords(transaction, userId);
  for (const table of PERSONAL_TABLES) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await anonymizeUser(transaction, userId, now);
  if (encryptedAppleRefreshToken) {
    await enqueueJob(
      transaction,
      'revokeAppleToken',
      { encryptedRefreshToken: encryptedAppleRefreshToken },
      now,
    );
  }
}

export async function deleteAccount({ database, clock, rankingCache }: Services, userId: string) {
  await runTransaction(database, (transaction) => removeAccount(transaction, userId, clock));
  rankingCache.clear();
}
