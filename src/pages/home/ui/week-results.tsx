import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import { isOnPodium, useLeaderboard } from '@/entities/leaderboard';
import { flattenPages, loadNextPage } from '@/shared/api/pagination';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { QueryFallback } from '@/shared/components/query-fallback';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { spacing } from '@/shared/design/tokens';
import { Podium, StandingRow, StandingRowsSkeleton } from '@/widgets/standings';
import { ChallengeHeader, WeekTitle } from '../components/challenge-header';
import { NextOpeningCard } from '../components/next-opening-card';

type WeekResultsProps = {
  current: Schemas['CurrentChallenge'];
  results: NonNullable<Schemas['CurrentChallenge']['lastResults']>;
};

export function WeekResults({ current, results: { challenge, podium } }: WeekResultsProps) {
  const { t } = useTranslation();
  const currentQuery = useCurrentChallenge();
  const leaderboard = useLeaderboard(challenge.id);
  const refreshControl = useRefreshControl(currentQuery, leaderboard);
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<Schemas['LeaderboardRow']>>(null);
  useScrollToTop(listRef);

  const header = (
    <View style={styles.header}>
      <ChallengeHeader
        totalPoints={current.viewer.totalPoints}
        savedAt={currentQuery.dataUpdatedAt}
      >
        <WeekTitle
          overline={t('home.results.week', { weekNumber: challenge.weekNumber })}
          title={challenge.title}
        />
        {challenge.submissionCount === 0 ? (
          <AppText variant="small" color="textSecondary">
            {t('home.results.noEntries')}
          </AppText>
        ) : (
          <View style={styles.podium}>
            <Podium rows={podium} lastRank={challenge.submissionCount} />
          </View>
        )}
      </ChallengeHeader>
      <NextOpeningCard challenge={current.nextChallenge} />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={flattenPages(leaderboard.data).filter((row) => !isOnPodium(row))}
      keyExtractor={({ submissionId }) => submissionId}
      renderItem={({ item }) => <StandingRow row={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        leaderboard.data ? null : (
          <QueryFallback query={leaderboard} skeleton={<StandingRowsSkeleton />} />
        )
      }
      ListFooterComponent={<NextPageFooter query={leaderboard} />}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(leaderboard)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  podium: { marginTop: spacing.md, marginBottom: -spacing.sm },
});
