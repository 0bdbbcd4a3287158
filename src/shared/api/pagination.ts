import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The `useInfiniteQuery` options for the API's cursor lists. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the items of every cached list under one of `keys`. */
export function listCachedItems<Item>(queryClient: QueryClient, ...keys: QueryKey[]): Item[] {
  return keys
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey }))
    .flatMap(([, data]) => flattenPages(data));
}

export function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Returns cached pages with each page's items replaced by `transform(items)`. */
export function transformPages<P extends Page<unknown>>(
  data: InfiniteData<P> | undefined,
  transform: (items: P['items']) => P['items'],
): InfiniteData<P> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: transform(page.items) })),
    }
  );
}

/**
 * For a list's `onEndReached`, which does not fire again for unchanged data: a running refetch
 * therefore delays the page and does not drop it. A failed page is retried only when the user asks.
 */
export function loadNextPage(query: UseInfiniteQueryResult) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
  const runningRefetch = query.isRefetching ? query.refetch({ cancelRefetch: false }) : undefined;
  void Promise.resolve(runningRefetch).then(() => query.fetchNextPage({ cancelRefetch: false }));
}
