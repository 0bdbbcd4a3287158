import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasPassed } from '@/entities/challenge';
import type { FeedOrder } from '@/entities/submission';
import { loadNextPage } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useTrimPagesAtTop } from '@/shared/api/use-trim-pages-at-top';
import { MascotMessage } from '@/shared/components/mascot-message';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { QueryFallback } from '@/shared/components/query-fallback';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { FeedCard } from '../components/feed-card';
import { FeedHeader } from '../components/feed-header';
import { FeedSheets, type FeedSelection } from '../components/feed-sheets';
import { FeedSkeleton } from '../components/skeletons';
import { useChallengeFeed } from '../hooks/use-challenge-feed';
import type { FeedActionHandler } from '../model/feed-action';

type Submission = Schemas['Submission'];

// Until the first scroll no card counts as viewable and none is mounted off screen, so that the
// first screen downloads its visible photos only.
const DRAW_DISTANCE = 400;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, waitForInteraction: true };

export function ChallengeFeed() {
  const { t } = useTranslation();
  const [order, setOrder] = useState<FeedOrder>('shuffle');
  const [selection, setSelection] = useState<FeedSelection | null>(null);
  const [viewableIndexes, setViewableIndexes] = useState<(number | null)[]>();
  const { current, feed, submissions, combinedQuery } = useChallengeFeed(order);
  const isOnline = useIsOnline();
  const hasClosed = useHasPassed(current.data?.challenge?.closesAt);
  const refreshControl = useRefreshControl(current, feed);
  const trimPagesAtTop = useTrimPagesAtTop(queryKeys.feed);
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<Submission>>(null);
  useScrollToTop(listRef);

  const handleAction = useCallback<FeedActionHandler>(
    (action, submission) => setSelection({ action, submission }),
    [],
  );
  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Submission>[] }) =>
      setViewableIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="feed"
        data={submissions ?? []}
        keyExtractor={({ id }) => id}
        getItemType={({ photos }) => (photos.length > 1 ? 'pager' : 'photo')}
        renderItem={({ item, index }) => (
          <FeedCard
            submission={item}
            isViewable={viewableIndexes?.includes(index) ?? false}
            isVotingOpen={isOnline && !hasClosed}
            onAction={handleAction}
          />
        )}
        ListHeaderComponent={
          <FeedHeader
            savedAt={submissions ? feed.dataUpdatedAt : current.dataUpdatedAt}
            hasClosed={hasClosed}
            isFeedEmpty={submissions?.length === 0}
            order={order}
            onOrderChange={setOrder}
          />
        }
        ListEmptyComponent={
          submissions ? (
            <MascotMessage
              mood="happy"
              title={t('home.feed.emptyTitle')}
              body={t('home.feed.emptyBody')}
              style={styles.empty}
            />
          ) : (
            <QueryFallback query={combinedQuery} skeleton={<FeedSkeleton />} />
          )
        }
        ListFooterComponent={<NextPageFooter query={feed} />}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        refreshControl={refreshControl}
        drawDistance={viewableIndexes ? DRAW_DISTANCE : 0}
        // By default the list would scroll to follow its first card to a new position.
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onScroll={trimPagesAtTop}
        onEndReached={() => loadNextPage(feed)}
        onEndReachedThreshold={2}
      />
      {selection && (
        <FeedSheets selection={selection} submissions={submissions} onChange={setSelection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { marginTop: spacing.xxxl } });
