import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updateCachedSubmission } from '@/entities/submission';
import { flattenPages, transformPages } from '@/shared/api/pagination';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { createCommentsQuery } from '../hooks/use-comments';

type Comment = Schemas['Comment'];

export async function addCachedComment(queryClient: QueryClient, comment: Comment) {
  const { queryKey } = createCommentsQuery(comment.submissionId);
  // A fetch that started before the write would overwrite the new comment.
  await queryClient.cancelQueries({ queryKey });
  // After a lost response, a refetch can deliver the comment before the retry does.
  if (!isCached(queryClient, comment)) {
    queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) =>
            index === 0 ? { ...page, items: [...page.items, comment] } : page,
          ),
        },
    );
    changeCommentCount(queryClient, comment.submissionId, 1);
  }
  // A loaded list is not refetched: its pages would shift while it scrolls to the new comment.
  if (!queryClient.getQueryData(queryKey)) invalidateKeys(queryClient, queryKey);
  invalidateRelatedQueries(queryClient, comment.submissionId);
}

export async function removeCachedComment(queryClient: QueryClient, comment: Comment) {
  const { queryKey } = createCommentsQuery(comment.submissionId);
  await queryClient.cancelQueries({ queryKey });
  if (isCached(queryClient, comment)) {
    queryClient.setQueryData<InfiniteData<Schemas['CommentList']>>(queryKey, (data) =>
      transformPages(data, (items) => items.filter(({ id }) => id !== comment.id)),
    );
    changeCommentCount(queryClient, comment.submissionId, -1);
  }
  invalidateRelatedQueries(queryClient, comment.submissionId);
}

function isCached(queryClient: QueryClient, comment: Comment): boolean {
  const data = queryClient.getQueryData(createCommentsQuery(comment.submissionId).queryKey);
  return flattenPages(data).some(({ id }) => id === comment.id);
}

function changeCommentCount(queryClient: QueryClient, submissionId: string, delta: number) {
  updateCachedSubmission(queryClient, submissionId, (submission) => ({
    ...submission,
    commentCount: Math.max(0, submission.commentCount + delta),
  }));
}

// The profile holds the progress of Comment Crust, and the current challenge holds new badges.
function invalidateRelatedQueries(queryClient: QueryClient, submissionId: string) {
  invalidateKeys(
    queryClient,
    [...queryKeys.submission, submissionId],
    queryKeys.profile,
    queryKeys.currentChallenge,
  );
}
