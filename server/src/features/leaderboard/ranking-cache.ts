import { SECOND_MS, type Clock } from '../../infrastructure/clock.js';
import type { Database } from '../../infrastructure/database/database.js';
import { findOpenChallenge, selectChallenges } from '../challenges/challenges.js';
import { loadRankingSnapshot, type RankingSnapshot } from './ranking-snapshot.js';

const MAX_AGE_MS = SECOND_MS;

type CacheEntry = {
  loadedAt: number;
  snapshot: Promise<RankingSnapshot | undefined>;
  /** Users who changed a ranking after loadedAt. */
  staleForUserIds: Set<string>;
};

export type RankingCache = ReturnType<typeof createRankingCache>;

/** Shares one snapshot per challenge between the viewers of this process, for at most a second. */
export function createRankingCache(database: Database, clock: Clock) {
  const entries = new Map<string | undefined, CacheEntry>();

  async function loadSnapshot(challengeId: string | undefined) {
    const challenge = await (challengeId === undefined
      ? findOpenChallenge(database, clock.now())
      : selectChallenges(database)
          .where('id', '=', challengeId)
          .where('status', '!=', 'scheduled')
          .executeTakeFirst());
    return challenge && loadRankingSnapshot(database, challenge);
  }

  return {
    /** Without `challengeId`, resolves to the snapshot of the open challenge. */
    getSnapshot(viewerId: string, challengeId: string | undefined) {
      const now = clock.now().getTime();
      for (const [key, { loadedAt }] of entries) {
        if (Math.abs(now - loadedAt) >= MAX_AGE_MS) entries.delete(key);
      }
      const entry = entries.get(challengeId);
      if (entry && !entry.staleForUserIds.has(viewerId)) return entry.snapshot;

      const snapshot = loadSnapshot(challengeId);
      entries.set(challengeId, { loadedAt: now, snapshot, staleForUserIds: new Set() });
      return snapshot;
    },

    /** Call after the commit of a user's write, so that their next read includes it. */
    invalidateForUser(userId: string) {
      for (const entry of entries.values()) entry.staleForUserIds.add(userId);
    },

    clear() {
      entries.clear();
    },
  };
}
