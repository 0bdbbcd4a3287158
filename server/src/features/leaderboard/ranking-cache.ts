import { SECOND_MS, type Clock } from '../../infrastructure/clock.js';
import type { Database } from '../../infrastructure/database/database.js';
import { findOpenChallenge, isOpenAt, type ChallengeRow } from '../challenges/challenges.js';
import { loadRankingHead, loadRankingOrder } from './ranking-snapshot.js';

const MAX_AGE_MS = SECOND_MS;

type CacheEntry = {
  createdAt: number;
  head?: ReturnType<typeof loadRankingHead>;
  order?: ReturnType<typeof loadRankingOrder>;
  /** Users who changed a ranking after `head` was loaded. */
  staleForUserIds: Set<string>;
};

export type RankingCache = ReturnType<typeof createRankingCache>;

/** Shares each challenge's ranking between the viewers of this process, for at most a second. */
export function createRankingCache(database: Database, clock: Clock) {
  const entries = new Map<string, CacheEntry>();
  let openChallenge: ChallengeRow | undefined;

  function getEntry(challengeId: string) {
    const now = clock.now().getTime();
    for (const [key, { createdAt }] of entries) {
      if (Math.abs(now - createdAt) >= MAX_AGE_MS) entries.delete(key);
    }
    const entry = entries.get(challengeId) ?? { createdAt: now, staleForUserIds: new Set() };
    entries.set(challengeId, entry);
    return entry;
  }

  return {
    /** Never stale: an open challenge stays the open one until its closesAt. */
    async findOpenChallengeId() {
      const now = clock.now();
      if (!openChallenge || !isOpenAt(openChallenge, now)) {
        openChallenge = await findOpenChallenge(database, now);
      }
      return openChallenge?.id;
    },

    getHead(viewerId: string, challengeId: string) {
      const entry = getEntry(challengeId);
      if (!entry.head || entry.staleForUserIds.has(viewerId)) {
        entry.head = loadRankingHead(database, challengeId);
        entry.staleForUserIds.clear();
      }
      return entry.head;
    },

    /** Not reloaded after a viewer's write: in a rush, every vote would reread all entries. */
    getOrder(challengeId: string) {
      const entry = getEntry(challengeId);
      entry.order ??= loadRankingOrder(database, challengeId);
      return entry.order;
    },

    /** Call after the commit of a user's write, so that their next first page includes it. */
    invalidateForUser(userId: string) {
      for (const entry of entries.values()) entry.staleForUserIds.add(userId);
    },

    clear() {
      entries.clear();
      openChallenge = undefined;
    },
  };
}
