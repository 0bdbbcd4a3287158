import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBlockedUsers } from '@/entities/block';
import { flattenPages, loadNextPage } from '@/shared/api/pagination';
import { AppText } from '@/shared/components/app-text';
import { MascotMessage } from '@/shared/components/mascot-message';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { QueryFallback } from '@/shared/components/query-fallback';
import { ScreenHeader } from '@/shared/components/screen-header';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import { BlockedUserRow, BlockedUsersSkeleton } from '../components/blocked-user-row';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useBlockedUsers();
  const users = flattenPages(query.data);

  const header = (
    <View style={styles.header}>
      <OfflineBanner savedAt={query.dataUpdatedAt} />
      <AppText variant="small" color="textSecondary">
        {t('safety.blockedUsers.explanation')}
      </AppText>
    </View>
  );
  const emptyState = query.data ? (
    <MascotMessage
      mood="happy"
      title={t('safety.blockedUsers.emptyTitle')}
      body={t('safety.blockedUsers.emptyBody')}
    />
  ) : (
    <QueryFallback query={query} skeleton={<BlockedUsersSkeleton />} />
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('safety.blockedUsers.title')} onBack={goBack} />
      <FlashList
        data={users}
        renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={users.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + spacing.screen }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
