import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { fetchSubmission } from '../api/submission-api';
import {
  findFeedsWithSubmission,
  getSubmissionKey,
  removeFromFeeds,
  updateInFeeds,
} from '../model/submission-cache';

/** Starts from the feed's copy. `data` remains after a 404, so check `error` for it first. */
export function useSubmission(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getSubmissionKey(id),
    queryFn: ({ signal }) => fetchAndSyncFeeds(queryClient, id, signal),
    initialData: () => findFeedsWithSubmission(queryClient, id)[0]?.submission,
    initialDataUpdatedAt: () => findFeedsWithSubmission(queryClient, id)[0]?.updatedAt,
    refetchOnMount: 'always',
  });
}

async function fetchAndSyncFeeds(queryClient: QueryClient, id: string, signal: AbortSignal) {
  try {
    const submission = await fetchSubmission(id, signal);
    updateInFeeds(queryClient, id, () => submission);
    return submission;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) removeFromFeeds(queryClient, id);
    throw error;
  }
}
