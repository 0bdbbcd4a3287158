import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchLeaderboard } from '../api/leaderboard-api';
import { removeDuplicateRows } from '../model/rows';

const POLL_INTERVAL_MS = 30_000;

// React Query pauses the interval while the app is in the background.
const liveQuery = { ...persistedQuery, staleTime: 0, refetchInterval: POLL_INTERVAL_MS };

/**
 * The ranking of a finished challenge, or without `challengeId` the live ranking of the open one.
 * It fetches only while the calling screen is focused.
 */
export function useLeaderboard(challengeId?: string, { isEnabled = true } = {}) {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...cursorPagination,
    ...(challengeId === undefined && liveQuery),
    queryKey: [...queryKeys.leaderboard, challengeId ?? 'current'],
    queryFn: ({ pageParam }) => fetchLeaderboard(challengeId, pageParam),
    select: removeDuplicateRows,
    enabled: isEnabled && isFocused,
  });
}
