import { useQueryClient } from '@tanstack/react-query';
import { mutationKeys } from '@/shared/api/mutation-keys';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { castVote } from '../api/submission-api';
import { refreshAfterRejection, updateCachedSubmission } from '../model/submission-cache';

/** `mutate(submissionId)`. */
export function useCastVote() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationKey: mutationKeys.castVote,
    mutationFn: castVote,
    onSuccess: ({ voteCount }, id) => {
      updateCachedSubmission(queryClient, id, (cached) => ({
        ...cached,
        voteCount,
        hasVoted: true,
      }));
      // A vote can earn a badge, which arrives with the current challenge.
      invalidateKeys(
        queryClient,
        queryKeys.leaderboard,
        queryKeys.currentChallenge,
        queryKeys.profile,
        queryKeys.history,
      );
    },
    onError: (error, id) => refreshAfterRejection(queryClient, id, error),
  });
}
