import { useInfiniteQuery } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchFeedPage, type FeedOrder } from '../api/submission-api';

/**
 * The open week's submissions. The request names no challenge, so that it runs in parallel with
 * the one for the current challenge; around a close the two can describe different weeks.
 */
export function useFeed(order: FeedOrder) {
  return useInfiniteQuery({
    ...cursorPagination,
    ...persistedQuery,
    queryKey: [...queryKeys.feed, order],
    queryFn: ({ pageParam }) => fetchFeedPage(order, pageParam),
  });
}
