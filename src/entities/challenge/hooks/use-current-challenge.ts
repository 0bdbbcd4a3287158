import { queryOptions, useQuery } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { queryKeys } from '@/shared/api/query-keys';
import { fetchCurrentChallenge } from '../api/challenge-api';

export const currentChallengeQuery = queryOptions({
  ...persistedQuery,
  queryKey: queryKeys.currentChallenge,
  queryFn: fetchCurrentChallenge,
});

/** The open challenge, the adjacent ones, and the viewer's submission, points and notices. */
export function useCurrentChallenge() {
  return useQuery(currentChallengeQuery);
}
