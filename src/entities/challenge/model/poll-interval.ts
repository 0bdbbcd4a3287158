import type { Schemas } from '@/shared/api/schemas';

const MIN_POLL_INTERVAL_MS = 2_000;
export const MAX_POLL_INTERVAL_MS = 60_000;
const MAX_JITTER_MS = 10_000;

type Schedule = Pick<Schemas['CurrentChallenge'], 'challenge' | 'nextChallenge'>;

/** Returns a delay that is constant for one user, and uniform over the random digits of all ids. */
export function getPollJitter(userId: string): number {
  return Math.floor((parseInt(userId.slice(-4), 16) / 0x10000) * MAX_JITTER_MS);
}

/**
 * Returns the clamped distance to the nearest week boundary. One poll therefore follows the close
 * by `jitterMs`, and later polls back off exponentially while the server computes the results.
 */
export function getPollInterval(
  { challenge, nextChallenge }: Schedule,
  serverTimeMs: number,
  jitterMs: number,
) {
  const distances = [challenge?.opensAt, challenge?.closesAt, nextChallenge?.opensAt]
    .filter((boundary) => boundary !== undefined)
    .map((boundary) => Math.abs(Date.parse(boundary) + jitterMs - serverTimeMs));
  return Math.max(MIN_POLL_INTERVAL_MS, Math.min(MAX_POLL_INTERVAL_MS, ...distances));
}
