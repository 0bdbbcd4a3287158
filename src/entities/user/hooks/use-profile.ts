import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { useViewerId } from '@/shared/session/session-store';
import { fetchHistory, fetchProfile } from '../api/profile-api';

/** Only the viewer's own data is persisted. Stale data is refetched when the screen regains focus. */
function useProfileOptions(userId: string) {
  const isViewer = useViewerId() === userId;
  return { ...(isViewer && persistedQuery), enabled: useIsFocused() };
}

export function useProfile(userId: string) {
  return useQuery({
    ...useProfileOptions(userId),
    queryKey: [...queryKeys.profile, userId],
    queryFn: () => fetchProfile(userId),
  });
}

export function useSubmissionHistory(userId: string) {
  return useInfiniteQuery({
    ...useProfileOptions(userId),
    ...cursorPagination,
    queryKey: [...queryKeys.history, userId],
    queryFn: ({ pageParam }) => fetchHistory(userId, pageParam),
  });
}
