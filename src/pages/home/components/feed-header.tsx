import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import type { FeedOrder } from '@/entities/submission';
import { AppText } from '@/shared/components/app-text';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { spacing } from '@/shared/design/tokens';
import { formatWeekdayAndTime } from '../model/local-time';
import { ClosedNotice } from './closed-notice';
import { ChallengeHeader, WeekTitle } from './challenge-header';
import { LastWeekCard } from './last-week-card';
import { NextThemeCard } from './next-theme-card';
import { HeaderSkeleton, ToolbarSkeleton } from './skeletons';
import { SubmissionActions } from './submission-actions';

const FEED_ORDERS: FeedOrder[] = ['shuffle', 'newest'];

type FeedHeaderProps = {
  savedAt: number;
  hasClosed: boolean;
  isFeedEmpty: boolean;
  order: FeedOrder;
  onOrderChange: (order: FeedOrder) => void;
};

/** Memoized, because the feed renders whenever a card scrolls into view. */
export const FeedHeader = memo(function FeedHeader(props: FeedHeaderProps) {
  const { savedAt, hasClosed, isFeedEmpty, order, onOrderChange } = props;
  const { t } = useTranslation();
  const { data, isLoading } = useCurrentChallenge();

  if (!data?.challenge) {
    return (
      <View style={!isLoading && styles.aboveMessage}>
        <ChallengeHeader totalPoints={undefined} savedAt={savedAt}>
          {isLoading && <HeaderSkeleton />}
        </ChallengeHeader>
        {isLoading && <ToolbarSkeleton />}
      </View>
    );
  }

  const { challenge, lastResults, nextChallenge, viewer } = data;
  return (
    <>
      <ChallengeHeader totalPoints={viewer.totalPoints} savedAt={savedAt}>
        <WeekTitle
          overline={t('common.week', { weekNumber: challenge.weekNumber })}
          note={
            hasClosed
              ? undefined
              : t('home.countdown.closesAt', formatWeekdayAndTime(challenge.closesAt))
          }
          title={challenge.title}
        />
        <AppText variant="small" color="textSecondary" style={styles.theme}>
          {challenge.theme}
        </AppText>
        {hasClosed ? (
          <ClosedNotice />
        ) : (
          <SubmissionActions closesAt={challenge.closesAt} submission={viewer.submission} />
        )}
      </ChallengeHeader>
      {lastResults && lastResults.podium.length > 0 && <LastWeekCard results={lastResults} />}
      {nextChallenge && <NextThemeCard challenge={nextChallenge} />}
      {!isFeedEmpty && challenge.submissionCount > 0 && (
        <View style={styles.toolbar}>
          <AppText isHeader variant="heading">
            {t('home.feed.count', { count: challenge.submissionCount })}
          </AppText>
          <SegmentedControl
            isCompact
            label={t('home.feed.orderLabel')}
            options={FEED_ORDERS.map((value) => ({ value, label: t(`home.feed.${value}`) }))}
            value={order}
            onChange={onOrderChange}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  aboveMessage: { paddingBottom: '20%' },
  theme: { marginBottom: spacing.md },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
});
