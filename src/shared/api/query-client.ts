import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { hasErrorCode } from './api-error';

const STALE_TIME_MS = 15_000;
const MAX_OFFLINE_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // An offline retry pauses until the server responds again. Other errors show at once.
        retry: (failureCount, error) =>
          hasErrorCode(error, 'offline') && failureCount < MAX_OFFLINE_RETRY_COUNT,
        retryDelay: 0,
      },
      // The default mode queues offline writes, which would cast a final vote later, unasked.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Marks the queries under each key as stale, and refetches those on screen in the background. */
export function invalidateKeys(queryClient: QueryClient, ...keys: QueryKey[]) {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}
