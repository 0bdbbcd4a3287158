import { useFinishedChallenges } from '@/entities/challenge';
import { isOnPodium, useLeaderboard } from '@/entities/leaderboard';
import { flattenPages } from '@/shared/api/pagination';
import type { WeekSelection } from './use-week-selection';

export type Standings = ReturnType<typeof useStandings>;

export function useStandings({ period, challengeId }: WeekSelection) {
  const finishedQuery = useFinishedChallenges();
  const finishedChallenges = flattenPages(finishedQuery.data);
  const pastId = period === 'past' ? (challengeId ?? finishedChallenges[0]?.id) : undefined;
  const hasWeek = period === 'current' || pastId !== undefined;
  const leaderboardQuery = useLeaderboard(pastId, { isEnabled: hasWeek });
  const data = hasWeek ? leaderboardQuery.data : undefined;
  const firstPage = data?.pages[0];
  const viewerRow = firstPage?.viewerRow;
  const isViewerOnPodium = !!viewerRow && isOnPodium(viewerRow);
  const isFinal = firstPage?.challenge?.status === 'resulted';

  return {
    period,
    hasWeek,
    finishedQuery,
    /** The query that the screen's content depends on. */
    query: hasWeek ? leaderboardQuery : finishedQuery,
    challenge: firstPage?.challenge ?? finishedChallenges.find(({ id }) => id === pastId),
    rows: flattenPages(data),
    podiumFinishRow: isViewerOnPodium && isFinal ? viewerRow : null,
    /** The viewer's row, unless the podium shows it. */
    pinnedRow: isViewerOnPodium ? null : viewerRow,
  };
}
