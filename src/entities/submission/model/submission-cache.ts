import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { flattenPages, transformPages } from '@/shared/api/pagination';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

type Submission = Schemas['Submission'];
type FeedData = InfiniteData<Schemas['SubmissionList']>;

export function getSubmissionKey(id: string) {
  return [...queryKeys.submission, id];
}

/** Returns each cached feed that lists the submission, the most recently fetched first. */
export function findFeedsWithSubmission(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<FeedData>({ queryKey: queryKeys.feed })
    .map(([queryKey, data]) => ({
      queryKey,
      submission: flattenPages(data).find((item) => item.id === id),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter((feed) => feed.submission !== undefined)
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

function transformFeeds(
  queryClient: QueryClient,
  id: string,
  transform: (items: Submission[]) => Submission[],
) {
  for (const { queryKey, updatedAt } of findFeedsWithSubmission(queryClient, id)) {
    // `updatedAt` is kept, because the other items are as old as before.
    queryClient.setQueryData<FeedData>(queryKey, (data) => transformPages(data, transform), {
      updatedAt,
    });
  }
}

export function updateInFeeds(
  queryClient: QueryClient,
  id: string,
  update: (submission: Submission) => Submission,
) {
  transformFeeds(queryClient, id, (items) =>
    items.map((item) => (item.id === id ? update(item) : item)),
  );
}

export function removeFromFeeds(queryClient: QueryClient, id: string) {
  transformFeeds(queryClient, id, (items) => items.filter((item) => item.id !== id));
}

/** Applies `update` to every cached copy of the submission. Other feed items keep their identity. */
export function updateCachedSubmission(
  queryClient: QueryClient,
  id: string,
  update: (submission: Submission) => Submission,
) {
  queryClient.setQueryData<Submission>(getSubmissionKey(id), (cached) => cached && update(cached));
  updateInFeeds(queryClient, id, update);
  // A read that started before the write would overwrite the update, so it is restarted.
  for (const queryKey of [getSubmissionKey(id), queryKeys.feed]) {
    void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  }
}

/** Caches a submission from a response. Invalidate the feed as well when it is a new one. */
export function storeSubmission(queryClient: QueryClient, submission: Submission) {
  queryClient.setQueryData(getSubmissionKey(submission.id), submission);
  updateCachedSubmission(queryClient, submission.id, () => submission);
}

/** Refetches the state that a rejected write has shown to be outdated. */
export function refreshAfterRejection(queryClient: QueryClient, id: string, error: Error) {
  if (hasErrorCode(error, 'challenge_closed', 'not_found')) {
    invalidateKeys(queryClient, queryKeys.currentChallenge, getSubmissionKey(id));
  }
  if (hasErrorCode(error, 'not_found')) invalidateKeys(queryClient, queryKeys.feed);
}
