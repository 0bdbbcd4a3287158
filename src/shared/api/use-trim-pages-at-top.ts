import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { keepFirstPage } from './pagination';

/**
 * Returns a list's `onScroll`, which discards the later pages of the lists under `queryKey` at the
 * top. A refetch requests every cached page in sequence, so from there it costs one request.
 */
export function useTrimPagesAtTop(queryKey: QueryKey) {
  const queryClient = useQueryClient();

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    if (nativeEvent.contentOffset.y > 0) return;
    for (const [key, data] of queryClient.getQueriesData<InfiniteData<unknown>>({ queryKey })) {
      if (!data || data.pages.length === 1) continue;
      const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
      queryClient.setQueryData(key, keepFirstPage(data), { updatedAt });
    }
  };
}
