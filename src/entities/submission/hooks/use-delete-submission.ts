import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { deleteSubmission } from '../api/submission-api';
import { refreshAfterRejection, removeFromFeeds } from '../model/submission-cache';

/** `mutate(submissionId)`. A submission that is already gone counts as a success. */
export function useDeleteSubmission() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: deleteSubmissionIdempotently,
    onSuccess: (_result, id) => {
      removeFromFeeds(queryClient, id);
      invalidateKeys(
        queryClient,
        queryKeys.currentChallenge,
        queryKeys.feed,
        queryKeys.leaderboard,
        queryKeys.profile,
        queryKeys.history,
        queryKeys.notifications,
      );
    },
    onError: (error, id) => refreshAfterRejection(queryClient, id, error),
  });
}

async function deleteSubmissionIdempotently(id: string) {
  try {
    await deleteSubmission(id);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
