import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { flattenPages, type Page } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

type Authored = { author: Schemas['UserSummary'] };

/** Returns the handle and avatar of `userId` from any cached response that links to the profile. */
export function findCachedUser(queryClient: QueryClient, userId: string) {
  const listItems = [queryKeys.feed, queryKeys.leaderboard, queryKeys.comments]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<Authored>>>({ queryKey }))
    .flatMap(([, data]) => flattenPages(data));
  const submissions = queryClient
    .getQueriesData<Authored>({ queryKey: queryKeys.submission })
    .map(([, submission]) => submission);
  const current = queryClient.getQueryData<Schemas['CurrentChallenge']>(queryKeys.currentChallenge);

  return [...listItems, ...submissions, ...(current?.lastResults?.podium ?? [])].find(
    (item) => item?.author.id === userId,
  )?.author;
}
