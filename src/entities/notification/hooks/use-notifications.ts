import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchNotifications } from '../api/notification-api';
import { storeUnreadCount } from '../model/notification-cache';

export function useNotifications() {
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    ...persistedQuery,
    ...cursorPagination,
    queryKey: queryKeys.notifications,
    // Without push permission, nothing else signals a new notification.
    staleTime: 0,
    queryFn: async ({ pageParam, signal }) => {
      const page = await fetchNotifications(pageParam, signal);
      storeUnreadCount(queryClient, page.unreadCount);
      return page;
    },
  });
}
