import { batchQuery } from '../../infrastructure/database/batched-query.js';
import type { Database } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { encodeCursor } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import type { Viewer } from '../auth/sessions.js';
import { toChallenge } from '../challenges/challenges.js';
import { PODIUM_REASONS } from '../points/points.js';
import { isContentVisible, listBlockedUserIds } from '../safety/visibility.js';
import type { RankingCache } from './ranking-cache.js';
import { PAGE_SIZE } from './ranking-snapshot.js';
import {
  countKeysBefore,
  selectLeaderboardRows,
  selectTopRows,
  toLeaderboardRow,
  type RankingKey,
} from './ranking.js';
import type { Leaderboard } from './schemas.js';

type ViewerInChallenge = { viewerId: string; challengeId: string };

const loadOwnRows = batchQuery(
  (database, keys: readonly ViewerInChallenge[]) => {
    const viewerIds = keys.map((key) => key.viewerId);
    const challengeIds = keys.map((key) => key.challengeId);
    return selectLeaderboardRows(database)
      .where('userId', 'in', viewerIds)
      .where('challengeId', 'in', challengeIds)
      .execute();
  },
  (row, key) => row.userId === key.viewerId && row.challengeId === key.challengeId,
);

/** A rank within the first page comes from that page's keys, so that the two agree. */
async function getRank(
  rankingCache: RankingCache,
  challengeId: string,
  headKeys: RankingKey[],
  key: RankingKey,
) {
  const count = countKeysBefore(headKeys, key);
  if (count < PAGE_SIZE) return count + 1;
  const { keys } = await rankingCache.getOrder(challengeId);
  return Math.max(count, countKeysBefore(keys, key)) + 1;
}

/** The ranking is shared between viewers; blocks and the viewer's own row are read every time. */
export async function getLeaderboard(
  { database, rankingCache }: Services,
  viewer: Viewer,
  query: { challengeId?: string; cursor?: number },
): Promise<Leaderboard> {
  const challengeId = query.challengeId ?? (await rankingCache.findOpenChallengeId());
  if (!challengeId) return { items: [], nextCursor: null, challenge: null, viewerRow: null };
  const head = await rankingCache.getHead(viewer.id, challengeId);
  if (!head) throw createNotFoundError('Challenge', challengeId);

  const offset = query.cursor ?? 0;
  const page =
    offset === 0 ? head.page : await (await rankingCache.getOrder(challengeId)).getPage(offset);

  const [blockedIds, [ownRow]] = await Promise.all([
    listBlockedUserIds(database, viewer.id),
    loadOwnRows(database, { viewerId: viewer.id, challengeId }),
  ]);

  return {
    items: page.items.filter((row) => !blockedIds.includes(row.author.id)),
    nextCursor: page.hasNextPage ? encodeCursor(offset + PAGE_SIZE) : null,
    challenge: toChallenge(head.challenge, viewer.locale),
    viewerRow: ownRow
      ? toLeaderboardRow(ownRow, await getRank(rankingCache, challengeId, head.keys, ownRow))
      : null,
  };
}

const selectPodium = prepareQuery((database, bind: Bind<ViewerInChallenge>) =>
  selectTopRows(database, bind('challengeId'), PODIUM_REASONS.length).select(
    isContentVisible(bind('viewerId'), 'submissions').as('isVisible'),
  ),
);

export async function listPodium(database: Database, viewerId: string, challengeId: string) {
  const { rows } = await selectPodium(database, { viewerId, challengeId });
  return rows.flatMap((row, index) => (row.isVisible ? [toLeaderboardRow(row, index + 1)] : []));
}
