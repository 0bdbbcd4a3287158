import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { keepFirstPage } from './pagination';

/** Raise this when a persisted response changes shape: a cache of another version is dropped. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * The query options that keep a response for the next cold start. Only queries with a fixed
 * number of keys use them, and lists keep their first page only, which bounds the cache's size.
 */
export const persistedQuery = { meta: { isPersisted: true }, gcTime: Infinity };

/** Restores the stored cache of `userId` into `queryClient`, then stores each change. */
export function startCachePersistence(queryClient: QueryClient, userId: string) {
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: `cache:${userId}` });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && !!state.data,
      shouldDehydrateMutation: () => false,
      serializeData: (data) => (data.pages ? keepFirstPage(data) : data),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: persistedQuery.gcTime } } },
  });
  return { restored, stop, erase: async () => persister.removeClient() };
}
