import { useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { deleteSubmission } from '../api/submission-api';
import { refreshAfterRejection, removeFromFeeds } from '../model/submission-cache';

/** `mutate(submissionId)`. */
export function useDeleteSubmission() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: deleteSubmission,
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
