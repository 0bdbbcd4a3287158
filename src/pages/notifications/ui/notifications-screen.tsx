import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createTargetLink, getUnreadCount, openLink, useMarkRead } from '@/entities/notification';
import { loadNextPage } from '@/shared/api/pagination';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { MascotMessage } from '@/shared/components/mascot-message';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { QueryFallback } from '@/shared/components/query-fallback';
import { StatusBarBackdrop } from '@/shared/components/status-bar-backdrop';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { NotificationRow } from '../components/notification-row';
import { NotificationsHeader } from '../components/notifications-header';
import { NotificationsSkeleton } from '../components/notifications-skeleton';
import { useNotificationList } from '../hooks/use-notification-list';
import type { ListItem } from '../model/sections';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { query, items } = useNotificationList();
  const markRead = useMarkRead();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query);
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  function openNotification(notification: Schemas['Notification']) {
    if (!notification.read && isOnline) markRead.mutate({ ids: [notification.id] });
    openLink(createTargetLink(notification));
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return (
        <AppText isHeader variant="smallStrong" color="textSecondary" style={styles.heading}>
          {t(`notifications.sections.${item.section}`)}
        </AppText>
      );
    }
    return (
      <NotificationRow
        notification={item.notification}
        section={item.section}
        onPress={() => openNotification(item.notification)}
      />
    );
  }

  const emptyState = query.data ? (
    <MascotMessage
      mood="sleeping"
      title={t('notifications.emptyTitle')}
      body={t('notifications.emptyBody')}
    />
  ) : (
    <QueryFallback query={query} skeleton={<NotificationsSkeleton />} />
  );

  return (
    <View style={styles.screen}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        // The default keeps the visible row still, which hides new rows above the screen's top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <NotificationsHeader
            hasUnread={getUnreadCount(query.data) > 0}
            savedAt={query.dataUpdatedAt}
          />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}
      />
      <StatusBarBackdrop color="background" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
