import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { isOnPodium } from '@/entities/leaderboard';
import { loadNextPage } from '@/shared/api/pagination';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { StatusBarBackdrop } from '@/shared/components/status-bar-backdrop';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { StandingRow } from '@/widgets/standings';
import { EmptyStandings } from '../components/empty-standings';
import { LeaderboardHeader } from '../components/leaderboard-header';
import { useStandings } from '../hooks/use-standings';
import { useWeekSelection, type WeekSelection } from '../hooks/use-week-selection';

const PINNED_ROW_HEIGHT = 72;

export function LeaderboardScreen() {
  const styles = useStyles();
  const tabBarInset = useTabBarInset();
  const { selection, selectWeek } = useWeekSelection();
  const standings = useStandings(selection);
  const { query, finishedQuery, rows, viewerRow } = standings;
  const refreshControl = useRefreshControl(query);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function showWeek(nextSelection: WeekSelection) {
    // A week may have closed since this tab was mounted.
    if (nextSelection.period === 'past' && finishedQuery.isStale) void finishedQuery.refetch();
    selectWeek(nextSelection);
  }

  return (
    <View style={styles.screen}>
      {/* Not a FlashList: a recycled cell would slide in from the position of its previous row. */}
      <Animated.FlatList
        ref={listRef}
        testID="standings"
        data={rows.filter((row) => !isOnPodium(row))}
        keyExtractor={(row) => row.submissionId}
        renderItem={({ item }) => <StandingRow row={item} />}
        itemLayoutAnimation={LinearTransition}
        ListHeaderComponent={<LeaderboardHeader standings={standings} onSelectWeek={showWeek} />}
        ListEmptyComponent={<EmptyStandings standings={standings} onSelectWeek={showWeek} />}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: tabBarInset + (viewerRow ? PINNED_ROW_HEIGHT : 0) },
        ]}
      />
      {viewerRow && (
        <View testID="pinned-row" style={[styles.pinnedRow, { paddingBottom: tabBarInset }]}>
          <StandingRow row={viewerRow} />
        </View>
      )}
      <StatusBarBackdrop />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  pinnedRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xs,
    backgroundColor: colors.background,
  },
}));
