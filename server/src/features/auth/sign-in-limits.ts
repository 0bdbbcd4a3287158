import type { RateLimiter } from '../../infrastructure/http/rate-limiter.js';

/**
 * Counts a password attempt on `account`. One address reaches its own limit well before the
 * account's, so it cannot lock the owner out.
 */
export async function consumeSignInAttempt(
  rateLimiter: RateLimiter,
  account: string,
  clientAddress: string,
) {
  await rateLimiter.consume('signInPerAccountAndAddress', `${account} ${clientAddress}`);
  await rateLimiter.consume('signInPerAccount', account);
}
