import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { ConnectionSource } from '../database/connection-timeouts.js';
import { hashSha256 } from '../hash.js';
import { ApiError } from './api-error.js';

export const RATE_LIMITS = {
  authenticationPerAddress: { maxRequests: 60, windowSeconds: 15 * 60 },
  signInPerAccountAndAddress: { maxRequests: 10, windowSeconds: 15 * 60 },
  signInPerAccount: { maxRequests: 100, windowSeconds: 60 * 60 },
  signUpPerAddress: { maxRequests: 10, windowSeconds: 60 * 60 },
  uploadPerUser: { maxRequests: 40, windowSeconds: 60 * 60 },
  submissionWritePerUser: { maxRequests: 60, windowSeconds: 60 * 60 },
  commentPerUser: { maxRequests: 30, windowSeconds: 10 * 60 },
  reportPerUser: { maxRequests: 30, windowSeconds: 60 * 60 },
  blockPerUser: { maxRequests: 60, windowSeconds: 60 * 60 },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export type RateLimiter = {
  /** Counts one request of `subject`, and throws rate_limited when it exceeds the limit. */
  consume: (name: RateLimitName, subject: string) => Promise<void>;
};

export function createRateLimitError(retryAfterMs: number) {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError('rate_limited', `Too many requests; retry in ${seconds} seconds`, {
    headers: { 'Retry-After': String(seconds) },
  });
}

export function isRateLimitError(error: unknown) {
  return error instanceof ApiError && error.code === 'rate_limited';
}

/** The counters live in MySQL, so all processes share them. `multiplier` scales every limit. */
export function createRateLimiter(
  pool: ConnectionSource,
  databaseName: string,
  multiplier = 1,
): RateLimiter {
  const limiters = new Map<RateLimitName, RateLimiterMySQL>();

  function getLimiter(name: RateLimitName) {
    const limiter =
      limiters.get(name) ??
      new RateLimiterMySQL({
        storeClient: pool,
        storeType: 'pool',
        dbName: databaseName,
        tableName: 'rate_limits',
        tableCreated: true,
        // jobs/pruning.ts deletes the expired rows, in batches.
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: RATE_LIMITS[name].maxRequests * multiplier,
        duration: RATE_LIMITS[name].windowSeconds,
      });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async consume(name, subject) {
      try {
        await getLimiter(name).consume(hashSha256(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw createRateLimitError(error.msBeforeNext);
      }
    },
  };
}
