import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { flattenPages } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

type NotificationPages = InfiniteData<Schemas['NotificationList']>;

/** Updates the tab bar's dot, which reads the count from the current challenge's response. */
export function storeUnreadCount(queryClient: QueryClient, unreadNotificationCount: number) {
  const state = queryClient.getQueryState<Schemas['CurrentChallenge']>(queryKeys.currentChallenge);
  if (!state?.data || state.data.viewer.unreadNotificationCount === unreadNotificationCount) return;
  queryClient.setQueryData(
    queryKeys.currentChallenge,
    { ...state.data, viewer: { ...state.data.viewer, unreadNotificationCount } },
    // The rest of that response is no fresher than before.
    { updatedAt: state.dataUpdatedAt },
  );
}

/** Marks `ids` as read in the cache, or all without `ids`. Returns the function that undoes it. */
export function markCachedNotificationsRead(queryClient: QueryClient, ids?: string[]): () => void {
  const state = queryClient.getQueryState<NotificationPages>(queryKeys.notifications);
  const previous = state?.data;
  if (!previous) return () => undefined;

  const storePages = (data: NotificationPages) => {
    queryClient.setQueryData(queryKeys.notifications, data, { updatedAt: state.dataUpdatedAt });
    storeUnreadCount(queryClient, getUnreadCount(data));
  };
  storePages(markPagesRead(previous, ids));
  return () => storePages(previous);
}

export function getUnreadCount(data: NotificationPages | undefined): number {
  return data?.pages[0]?.unreadCount ?? 0;
}

function markPagesRead(data: NotificationPages, ids: string[] | undefined): NotificationPages {
  const isSelected = ({ id, read }: Schemas['Notification']) => !read && (!ids || ids.includes(id));
  const unreadCount = ids ? getUnreadCount(data) - flattenPages(data).filter(isSelected).length : 0;
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount,
    items: page.items.map((item) => (isSelected(item) ? { ...item, read: true } : item)),
  }));
  return { ...data, pages };
}
