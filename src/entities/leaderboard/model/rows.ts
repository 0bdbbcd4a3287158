import type { InfiniteData } from '@tanstack/react-query';
import { transformPages } from '@/shared/api/pagination';
import type { Schemas } from '@/shared/api/schemas';

const MEDAL_COLORS = ['gold', 'silver', 'bronze'] as const;

/** Returns undefined for a rank below the podium. */
export function getMedalColor(rank: number) {
  return MEDAL_COLORS[rank - 1];
}

/** Decided by rank and not by index: a block removes a row and leaves the other ranks unchanged. */
export function isOnPodium({ rank }: Schemas['LeaderboardRow']): boolean {
  return rank <= MEDAL_COLORS.length;
}

/** A submission whose rank falls between two page requests is in both pages. Keeps the first. */
export function removeDuplicateRows(data: InfiniteData<Schemas['Leaderboard']>) {
  const seenIds = new Set<string>();
  return transformPages(data, (rows) => {
    const newRows = rows.filter(({ submissionId }) => !seenIds.has(submissionId));
    for (const { submissionId } of newRows) seenIds.add(submissionId);
    return newRows;
  });
}
