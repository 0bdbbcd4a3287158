import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOnPodium } from '@/entities/leaderboard';
import { AppText } from '@/shared/components/app-text';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { Pill } from '@/shared/components/pill';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { TintedHeader } from '@/shared/components/tinted-header';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { Podium } from '@/widgets/standings';
import type { Standings } from '../hooks/use-standings';
import type { WeekSelection } from '../hooks/use-week-selection';
import { PodiumSkeleton } from './podium-skeleton';
import { ResultCard } from './result-card';
import { WeekPicker } from './week-picker';

const PERIODS = ['current', 'past'] as const;

type LeaderboardHeaderProps = {
  standings: Standings;
  onSelectWeek: (selection: WeekSelection) => void;
};

export function LeaderboardHeader({ standings, onSelectWeek }: LeaderboardHeaderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { period, query, finishedQuery, challenge, rows, podiumFinishRow } = standings;
  const isLive = challenge?.status === 'open' && isOnline && !query.isRefetchError;
  const isFinal = challenge?.status === 'resulted';

  return (
    <View style={styles.container}>
      <TintedHeader style={[styles.header, rows.some(isOnPodium) && styles.headerWithPodium]}>
        <OfflineBanner savedAt={query.dataUpdatedAt} />
        <View style={styles.titleRow}>
          <AppText isHeader variant="display">
            {t('leaderboard.title')}
          </AppText>
          {isLive && <Pill label={t('leaderboard.live')} hasDot color="success" />}
          {isFinal && <Pill label={t('leaderboard.final')} icon="trophy" iconColor="gold" />}
        </View>
        <SegmentedControl
          label={t('leaderboard.period.label')}
          options={PERIODS.map((value) => ({ value, label: t(`leaderboard.period.${value}`) }))}
          value={period}
          onChange={(value) => onSelectWeek({ period: value })}
          on="surface"
        />
        {period === 'past' && challenge && (
          <WeekPicker
            challenge={challenge}
            query={finishedQuery}
            onSelect={(challengeId) => onSelectWeek({ period, challengeId })}
          />
        )}
        {query.isPending && isOnline ? (
          <PodiumSkeleton />
        ) : (
          <Podium key={challenge?.id} rows={rows} lastRank={rows.at(-1)?.rank ?? 0} />
        )}
      </TintedHeader>
      {podiumFinishRow && <ResultCard row={podiumFinishRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  header: { gap: spacing.md },
  headerWithPodium: { paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
