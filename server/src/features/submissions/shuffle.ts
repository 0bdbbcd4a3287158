import { hashSha256 } from '../../infrastructure/hash.js';

// 2^32 divided by the golden ratio. Its multiples spread evenly over the key space for any number
// of submissions, so each is about equally likely to follow a viewer's starting point.
const GOLDEN_RATIO_MULTIPLIER = 2654435769;

/** Distinct sequence numbers give distinct keys, because the multiplier is odd. */
export function getShuffleKey(sequenceNumber: number) {
  return Math.imul(sequenceNumber, GOLDEN_RATIO_MULTIPLIER) >>> 0;
}

export function getShuffleStart(viewerId: string, challengeId: string) {
  return Number.parseInt(hashSha256(`${viewerId}:${challengeId}`).slice(0, 8), 16);
}
