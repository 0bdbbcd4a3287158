import type { Database } from '../../infrastructure/database/database.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { encodeCursor } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import type { Viewer } from '../auth/sessions.js';
import { toChallenge } from '../challenges/challenges.js';
import { PODIUM_REASONS } from '../points/points.js';
import { getInvisibleUserIds, isContentVisible } from '../safety/visibility.js';
import { PAGE_SIZE } from './ranking-snapshot.js';
import { selectLeaderboardRows, toLeaderboardRow } from './ranking.js';
import type { Leaderboard } from './schemas.js';

/** The ranking is shared between viewers; blocks and the viewer's own row are read every time. */
export async function getLeaderboard(
  { database, rankingCache }: Services,
  viewer: Viewer,
  { challengeId, cursor: offset = 0 }: { challengeId?: string; cursor?: number },
): Promise<Leaderboard> {
  const snapshot = await rankingCache.getSnapshot(viewer.id, challengeId);
  if (!snapshot) {
    if (challengeId) throw createNotFoundError('Challenge', challengeId);
    return { items: [], nextCursor: null, challenge: null, viewerRow: null };
  }

  const [rows, invisibleUserIds, ownRow] = await Promise.all([
    snapshot.getPage(offset),
    getInvisibleUserIds(database, viewer.id),
    selectLeaderboardRows(database, snapshot.challenge.id)
      .where('userId', '=', viewer.id)
      .executeTakeFirst(),
  ]);
  const nextOffset = offset + PAGE_SIZE;
  return {
    items: rows.filter((row) => !invisibleUserIds.has(row.author.id)),
    nextCursor: nextOffset < snapshot.rowCount ? encodeCursor(nextOffset) : null,
    challenge: toChallenge(snapshot.challenge, viewer.locale),
    viewerRow: ownRow ? toLeaderboardRow(ownRow, snapshot.getRank(ownRow)) : null,
  };
}

export async function listPodium(database: Database, viewerId: string, challengeId: string) {
  const rows = await selectLeaderboardRows(database, challengeId)
    .select(isContentVisible(viewerId, 'submissions').as('isVisible'))
    .limit(PODIUM_REASONS.length)
    .execute();
  return rows.flatMap((row, index) => (row.isVisible ? [toLeaderboardRow(row, index + 1)] : []));
}
