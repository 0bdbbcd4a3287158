import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { flattenPages } from '@/shared/api/pagination';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { NextPageFooter } from '@/shared/components/next-page-footer';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { TextButton } from '@/shared/components/text-button';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { toLocalTime } from '@/shared/i18n/dates';
import { StandingRowsSkeleton } from '@/widgets/standings';
import type { Standings } from '../hooks/use-standings';

type WeekPickerProps = {
  challenge: Schemas['Challenge'];
  query: Standings['finishedQuery'];
  onSelect: (challengeId: string) => void;
};

export function WeekPicker({ challenge, query, onSelect }: WeekPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { weekNumber, title } = challenge;
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  function selectChallenge(challengeId: string) {
    setIsOpen(false);
    onSelect(challengeId);
  }

  return (
    <>
      <SpringPressable
        aria-label={t('leaderboard.picker.label', { weekNumber, title })}
        onPress={() => setIsOpen(true)}
        style={[styles.row, styles.trigger]}
      >
        <WeekSummary challenge={challenge} />
        <Icon name="chevron-down" color="textSecondary" />
      </SpringPressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        accessibilityLabel={t('leaderboard.picker.title')}
      >
        <SheetHeading title={t('leaderboard.picker.title')} />
        {!query.data && <QueryFallback query={query} skeleton={<StandingRowsSkeleton />} />}
        <View role="radiogroup" aria-label={t('leaderboard.picker.title')}>
          {flattenPages(query.data).map((option) => (
            <SpringPressable
              key={option.id}
              role="radio"
              aria-checked={option.id === challenge.id}
              hasHaptic
              onPress={() => selectChallenge(option.id)}
              style={[styles.row, option.id === challenge.id && styles.selectedOption]}
            >
              <WeekSummary challenge={option} />
              {option.id === challenge.id && <Icon name="checkmark" color="primary" />}
            </SpringPressable>
          ))}
        </View>
        {canLoadMore && (
          <TextButton
            label={t('leaderboard.picker.loadMore')}
            onPress={() => void query.fetchNextPage()}
          />
        )}
        <NextPageFooter query={query} />
      </Sheet>
    </>
  );
}

function WeekSummary({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <AppText variant="heading">{challenge.title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatWeekCaption(t, challenge)}
      </AppText>
    </View>
  );
}

function formatWeekCaption(t: TFunction, { weekNumber, opensAt, closesAt }: Schemas['Challenge']) {
  const endTime = toLocalTime(closesAt);
  const year = endTime.hasSame(DateTime.now(), 'year') ? undefined : 'numeric';
  return t('leaderboard.picker.caption', {
    weekNumber,
    startDate: toLocalTime(opensAt).toLocaleString({ day: 'numeric', month: 'short' }),
    endDate: endTime.toLocaleString({ day: 'numeric', month: 'short', year }),
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    ...corners.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  trigger: { backgroundColor: colors.background },
  selectedOption: { backgroundColor: colors.primaryContainer },
  summary: { flex: 1, gap: 2 },
}));
