import { LOCK_CLAUSES, type LockMode } from '../../infrastructure/database/locks.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error.js';

function selectUndeletedUser(transaction: Transaction, userId: string, mode: LockMode) {
  return transaction
    .selectFrom('users')
    .select(['handle', 'avatarKey', 'suspendedAt', 'encryptedAppleRefreshToken'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .modifyEnd(LOCK_CLAUSES[mode]);
}

/** Locks the user that a write refers to. Throws not_found for an unknown or deleted one. */
export function lockUser(transaction: Transaction, userId: string, mode: LockMode) {
  return selectUndeletedUser(transaction, userId, mode).executeTakeFirstOrThrow(() =>
    createNotFoundError('User', userId),
  );
}

/**
 * Locks the user who makes a write, after the challenge's lock and before any other. Deletion and
 * suspension lock that row exclusively, so the write either commits before them or fails here.
 */
export async function lockActiveUser(
  transaction: Transaction,
  userId: string,
  mode: LockMode = 'shared',
) {
  const user = await selectUndeletedUser(transaction, userId, mode).executeTakeFirst();
  if (!user || user.suspendedAt) {
    throw new ApiError('session_invalid', `User ${userId} is deleted or suspended`);
  }
  return user;
}
