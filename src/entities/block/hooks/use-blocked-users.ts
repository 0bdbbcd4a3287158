import { useInfiniteQuery } from '@tanstack/react-query';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchBlockedUsers } from '../api/block-api';

export function useBlockedUsers() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.blockedUsers,
    queryFn: ({ pageParam }) => fetchBlockedUsers(pageParam),
  });
}
