import type { Schemas } from '@/shared/api/schemas';

export const MIN_POLL_INTERVAL_MS = 2_000;
export const MAX_POLL_INTERVAL_MS = 60_000;

type Schedule = Pick<Schemas['CurrentChallenge'], 'challenge' | 'nextChallenge'>;

/**
 * The interval is the distance to the nearest week boundary, clamped. A poll therefore lands on
 * the close, and later polls back off exponentially while the server computes the results.
 */
export function getPollInterval({ challenge, nextChallenge }: Schedule, serverTimeMs: number) {
  const distances = [challenge?.opensAt, challenge?.closesAt, nextChallenge?.opensAt]
    .filter((boundary) => boundary !== undefined)
    .map((boundary) => Math.abs(Date.parse(boundary) - serverTimeMs));
  return Math.max(MIN_POLL_INTERVAL_MS, Math.min(MAX_POLL_INTERVAL_MS, ...distances));
}
