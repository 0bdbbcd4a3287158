import type { QueryClient } from '@tanstack/react-query';
import { listCachedItems } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

type Authored = { author: Schemas['UserSummary'] };

/** Returns the handle and avatar of `userId` from any cached response that links to the profile. */
export function findCachedUser(queryClient: QueryClient, userId: string) {
  const listItems = listCachedItems<Authored>(
    queryClient,
    queryKeys.feed,
    queryKeys.leaderboard,
    queryKeys.comments,
  );
  const submissions = queryClient
    .getQueriesData<Authored>({ queryKey: queryKeys.submission })
    .map(([, submission]) => submission);
  const current = queryClient.getQueryData<Schemas['CurrentChallenge']>(queryKeys.currentChallenge);

  return [...listItems, ...submissions, ...(current?.lastResults?.podium ?? [])].find(
    (item) => item?.author.id === userId,
  )?.author;
}
