import { useInfiniteQuery } from '@tanstack/react-query';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchFinishedChallenges } from '../api/challenge-api';

export function useFinishedChallenges() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.finishedChallenges,
    queryFn: ({ pageParam }) => fetchFinishedChallenges(pageParam),
  });
}
