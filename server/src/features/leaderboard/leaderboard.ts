import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { encodeCursor } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import type { Viewer } from '../auth/sessions.js';
import { toChallenge } from '../challenges/challenges.js';
import { PODIUM_REASONS } from '../points/points.js';
import { isContentVisible, selectBlockedUserIds } from '../safety/visibility.js';
import type { RankingCache } from './ranking-cache.js';
import { PAGE_SIZE } from './ranking-snapshot.js';
import {
  countKeysBefore,
  selectLeaderboardRows,
  selectRankedSubmissions,
  toLeaderboardRow,
  type RankingKey,
} from './ranking.js';
import type { Leaderboard } from './schemas.js';

type ViewerInChallenge = { viewerId: string; challengeId: string };

/** The users across a block, and the viewer if they have a ranked submission. Mostly no rows. */
const selectRelevantUserIds = prepareQuery((database, bind: Bind<ViewerInChallenge>) => {
  const viewerIfRanked = selectRankedSubmissions(database, bind('challengeId'))
    .clearOrderBy()
    .select('userId')
    .where('userId', '=', bind('viewerId'));
  return sql<{ userId: string }>`
    ${selectBlockedUserIds(bind('viewerId'))} UNION ALL ${viewerIfRanked}`;
});

const selectOwnRow = prepareQuery((database, bind: Bind<ViewerInChallenge>) =>
  selectLeaderboardRows(database, bind('challengeId'))
    .clearOrderBy()
    .where('userId', '=', bind('viewerId')),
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

  const values = { viewerId: viewer.id, challengeId };
  const { rows } = await selectRelevantUserIds(database, values);
  const blockedIds = new Set(rows.map((row) => row.userId));
  const isViewerRanked = blockedIds.delete(viewer.id);
  const [ownRow] = isViewerRanked ? (await selectOwnRow(database, values)).rows : [];

  return {
    items: page.items.filter((row) => !blockedIds.has(row.author.id)),
    nextCursor: page.hasNextPage ? encodeCursor(offset + PAGE_SIZE) : null,
    challenge: toChallenge(head.challenge, viewer.locale),
    viewerRow: ownRow
      ? toLeaderboardRow(ownRow, await getRank(rankingCache, challengeId, head.keys, ownRow))
      : null,
  };
}

const selectPodium = prepareQuery((database, bind: Bind<ViewerInChallenge>) =>
  selectLeaderboardRows(database, bind('challengeId'))
    .select(isContentVisible(bind('viewerId'), 'submissions').as('isVisible'))
    .limit(sql.lit(PODIUM_REASONS.length)),
);

export async function listPodium(database: Database, viewerId: string, challengeId: string) {
  const { rows } = await selectPodium(database, { viewerId, challengeId });
  return rows.flatMap((row, index) => (row.isVisible ? [toLeaderboardRow(row, index + 1)] : []));
}
