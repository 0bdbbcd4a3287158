import { hash } from '@node-rs/argon2';
import { runTransaction } from '../../infrastructure/database/database.js';
import { isRateLimitError } from '../../infrastructure/http/rate-limiter.js';
import type { Services } from '../../services.js';
import { findEmailUser } from './email-accounts.js';
import { createInvalidCodeError, issueCode, redeemCode } from './email-codes.js';
import type { PasswordResetRequest } from './schemas.js';
import { revokeUserSessions } from './sessions.js';

// Neither function reports an account's limit, which would show that the address is registered.

export async function sendPasswordResetCode({ database, clock }: Services, email: string) {
  const user = await findEmailUser(database, email);
  if (!user) return;

  await runTransaction(database, (transaction) =>
    issueCode(transaction, { userId: user.id, purpose: 'passwordReset' }, clock.now()),
  ).catch((error: unknown) => {
    if (!isRateLimitError(error)) throw error;
  });
}

/** Revokes every session of the user, and returns the user's id. */
export async function resetPassword(services: Services, request: PasswordResetRequest) {
  const passwordHash = await hash(request.password);
  const user = await findEmailUser(services.database, request.email);
  if (!user) throw createInvalidCodeError();

  const scope = { userId: user.id, purpose: 'passwordReset' } as const;
  await redeemCode(services, scope, request.code, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    await revokeUserSessions(transaction, user.id);
  }).catch((error: unknown) => {
    throw isRateLimitError(error) ? createInvalidCodeError() : error;
  });
  return user.id;
}
