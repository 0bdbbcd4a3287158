import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View, type FlatList, type ListRenderItem } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { isOnPodium } from '@/entities/leaderboard';
import { loadNextPage } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useTrimPagesAtTop } from '@/shared/api/use-trim-pages-at-top';
import { EdgeFade } from '@/shared/components/edge-fade';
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
import { useVisibleOwnRow } from '../hooks/use-visible-own-row';
import { useWeekSelection, type WeekSelection } from '../hooks/use-week-selection';

const PINNED_ROW_HEIGHT = 88;

const renderRow: ListRenderItem<Schemas['LeaderboardRow']> = ({ item }) => (
  <StandingRow row={item} />
);

export function LeaderboardScreen() {
  const styles = useStyles();
  const tabBarInset = useTabBarInset();
  const { selection, selectWeek } = useWeekSelection();
  const standings = useStandings(selection);
  const { query, finishedQuery, rows, pinnedRow } = standings;
  const refreshControl = useRefreshControl(query);
  const { visibleOwnId, viewabilityProps } = useVisibleOwnRow();
  const trimPagesAtTop = useTrimPagesAtTop(queryKeys.leaderboard);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function showWeek(nextSelection: WeekSelection) {
    // A week may have closed since this tab was mounted.
    if (nextSelection.period === 'past' && finishedQuery.isStale) void finishedQuery.refetch();
    selectWeek(nextSelection);
  }

  return (
    // The list ends where the pinned row does, so the viewer's row scrolls into the same position.
    <View style={[styles.screen, pinnedRow && { paddingBottom: tabBarInset }]}>
      {/* Not a FlashList: a recycled cell would slide in from the position of its previous row. */}
      <Animated.FlatList
        ref={listRef}
        testID="standings"
        data={rows.filter((row) => !isOnPodium(row))}
        keyExtractor={(row) => row.submissionId}
        renderItem={renderRow}
        itemLayoutAnimation={LinearTransition}
        // Android would detach a row that starts its slide outside the viewport.
        removeClippedSubviews={false}
        ListHeaderComponent={<LeaderboardHeader standings={standings} onSelectWeek={showWeek} />}
        ListEmptyComponent={<EmptyStandings standings={standings} onSelectWeek={showWeek} />}
        ListFooterComponent={<NextPageFooter query={query} />}
        onScroll={trimPagesAtTop}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        {...viewabilityProps}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: pinnedRow ? PINNED_ROW_HEIGHT : tabBarInset },
        ]}
      />
      {pinnedRow && pinnedRow.submissionId !== visibleOwnId && (
        <View testID="pinned-row" style={[styles.pinnedRow, { bottom: tabBarInset }]}>
          <EdgeFade edge="bottom" color="background" style={styles.fade} />
          <StandingRow row={pinnedRow} />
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
    backgroundColor: colors.background,
  },
  fade: { bottom: '100%', height: spacing.xxl },
}));
