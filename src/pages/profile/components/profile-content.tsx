import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile, useSubmissionHistory } from '@/entities/user';
import { flattenPages, loadNextPage } from '@/shared/api/pagination';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Sheet } from '@/shared/components/sheet';
import { TintedHeader } from '@/shared/components/tinted-header';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { spacing } from '@/shared/design/tokens';
import { openSubmission } from '@/shared/lib/navigation';
import { HiddenNotice } from '@/widgets/hidden-notice';
import { BadgeGrid } from './badge-grid';
import { EmptyHistory } from './empty-history';
import { HistoryTile } from './history-tile';
import { BadgesSkeleton } from './profile-skeleton';
import { ProfileSummary } from './profile-summary';

type ProfileContentProps = {
  userId: string;
  bottomInset: number;
  /** Shown beside the handle, in every state. */
  action?: ReactNode;
  isBelowToolbar?: boolean;
};

export function ProfileContent({
  userId,
  bottomInset,
  action,
  isBelowToolbar = false,
}: ProfileContentProps) {
  const { t } = useTranslation();
  const profileQuery = useProfile(userId);
  const historyQuery = useSubmissionHistory(userId);
  const refreshControl = useRefreshControl(profileQuery, historyQuery);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Schemas['HistoryItem']>>(null);
  useScrollToTop(listRef);
  const profile = profileQuery.data;

  const refetch = () => Promise.all([profileQuery.refetch(), historyQuery.refetch()]);
  const closeNotice = () => setIsNoticeOpen(false);

  function openItem({ isHidden, submissionId }: Schemas['HistoryItem']) {
    if (isHidden) setIsNoticeOpen(true);
    else openSubmission(submissionId);
  }

  const header = (
    <View style={styles.header}>
      <TintedHeader style={[styles.summary, isBelowToolbar && styles.summaryBelowToolbar]}>
        <OfflineBanner savedAt={profileQuery.dataUpdatedAt} />
        <ProfileSummary
          userId={userId}
          profile={profile}
          isLoading={profileQuery.isLoading}
          action={action}
        />
      </TintedHeader>
      {profile ? (
        <>
          <BadgeGrid profile={profile} />
          <AppText isHeader variant="heading" style={styles.historyTitle}>
            {t('profile.history.title')}
          </AppText>
        </>
      ) : (
        <View style={!profileQuery.isLoading && styles.message}>
          <QueryFallback
            query={{ isError: profileQuery.isError, refetch }}
            skeleton={<BadgesSkeleton />}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={profile ? flattenPages(historyQuery.data) : []}
        numColumns={3}
        keyExtractor={(item) => item.submissionId}
        renderItem={({ item }) => <HistoryTile item={item} onPress={() => openItem(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={profile && <EmptyHistory userId={userId} query={historyQuery} />}
        ListFooterComponent={<NextPageFooter query={historyQuery} />}
        onEndReached={() => loadNextPage(historyQuery)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
      <Sheet
        // The notice's contact link can open another screen.
        isOpen={isNoticeOpen && isFocused}
        onClose={closeNotice}
        accessibilityLabel={t('profile.history.hidden')}
      >
        <HiddenNotice style={styles.notice} />
        <Button label={t('common.done')} variant="tonal" onPress={closeNotice} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, gap: spacing.md },
  summary: { gap: spacing.md },
  summaryBelowToolbar: { paddingTop: spacing.xs },
  message: { paddingTop: '20%' },
  notice: { borderWidth: 0, paddingHorizontal: 0, paddingTop: spacing.xs },
  historyTitle: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
