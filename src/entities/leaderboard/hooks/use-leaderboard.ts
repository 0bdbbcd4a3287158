import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchLeaderboard } from '../api/leaderboard-api';
import { removeDuplicateRows } from '../model/rows';

const POLL_INTERVAL_MS = 30_000;
// A poll requests every loaded page. Beyond this depth it pauses until the list is back at the top.
const MAX_POLLED_PAGE_COUNT = 4;

/**
 * The ranking of a finished challenge, or without `challengeId` the live ranking of the open one.
 * It fetches only while the calling screen is focused.
 */
export function useLeaderboard(challengeId?: string, { isEnabled = true } = {}) {
  const isFocused = useIsFocused();
  const isLive = challengeId === undefined;
  return useInfiniteQuery({
    ...cursorPagination,
    ...(isLive && { ...persistedQuery, staleTime: 0 }),
    queryKey: [...queryKeys.leaderboard, challengeId ?? 'current'],
    queryFn: ({ pageParam }) => fetchLeaderboard(challengeId, pageParam),
    select: removeDuplicateRows,
    enabled: isEnabled && isFocused,
    // React Query pauses the interval while the app is in the background.
    refetchInterval: ({ state }) =>
      isLive && (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT && POLL_INTERVAL_MS,
  });
}
