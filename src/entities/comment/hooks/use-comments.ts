import { infiniteQueryOptions, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { cursorPagination } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { fetchComments } from '../api/comment-api';

export function createCommentsQuery(submissionId: string) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: [...queryKeys.comments, submissionId],
    queryFn: ({ pageParam }) => fetchComments(submissionId, pageParam),
    // A notification can announce a comment seconds after the last fetch.
    staleTime: 0,
  });
}

/** `data` is the loaded comments, oldest first. The next page holds earlier comments. */
export function useComments(submissionId: string) {
  return useInfiniteQuery({ ...createCommentsQuery(submissionId), select: listOldestFirst });
}

function listOldestFirst({ pages }: InfiniteData<Schemas['CommentList']>) {
  return [...pages].reverse().flatMap((page) => page.items);
}
