import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/shared/api/api-error';
import { transformPages, type Page } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

type Authored = { author?: Schemas['UserSummary'] };

const AUTHORED_LIST_KEYS = [
  queryKeys.feed,
  queryKeys.comments,
  queryKeys.leaderboard,
  queryKeys.notifications,
];

/** The keys of every query whose response depends on the viewer's blocks. */
export const BLOCK_DEPENDENT_KEYS = [
  ...AUTHORED_LIST_KEYS,
  queryKeys.currentChallenge,
  queryKeys.submission,
  queryKeys.profile,
  queryKeys.history,
  queryKeys.blockedUsers,
];

/** Removes the content of `userId` from every cached response, without waiting for a refetch. */
export async function removeUserContent(queryClient: QueryClient, userId: string) {
  // A response requested before the block would bring the content back.
  await Promise.all(
    BLOCK_DEPENDENT_KEYS.map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  const isVisible = ({ author }: Authored) => author?.id !== userId;

  for (const queryKey of AUTHORED_LIST_KEYS) {
    queryClient.setQueriesData<InfiniteData<Page<Authored>>>({ queryKey }, (data) =>
      transformPages(data, (items) => items.filter(isVisible)),
    );
  }
  queryClient.setQueryData<Schemas['CurrentChallenge']>(queryKeys.currentChallenge, (current) => {
    if (!current?.lastResults) return undefined;
    const podium = current.lastResults.podium.filter(isVisible);
    return { ...current, lastResults: { ...current.lastResults, podium } };
  });
  findUserQueries(queryClient, userId).forEach(markNotFound);
}

function findUserQueries(queryClient: QueryClient, userId: string): Query[] {
  const submissionKeys = queryClient
    .getQueriesData<Schemas['Submission']>({ queryKey: queryKeys.submission })
    .filter(([, submission]) => submission?.author.id === userId)
    .map(([queryKey]) => queryKey);
  return [
    ...submissionKeys,
    [...queryKeys.profile, userId],
    [...queryKeys.history, userId],
  ].flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
}

// Removing the query would not notify a mounted screen, and resetting it restores `initialData`.
function markNotFound(query: Query) {
  query.setState({ data: undefined, status: 'error', error: new ApiError('not_found') });
}
