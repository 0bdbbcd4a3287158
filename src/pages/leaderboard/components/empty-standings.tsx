import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MascotMessage } from '@/shared/components/mascot-message';
import { QueryFallback } from '@/shared/components/query-fallback';
import { StandingRowsSkeleton } from '@/widgets/standings';
import type { Standings } from '../hooks/use-standings';
import type { WeekSelection } from '../hooks/use-week-selection';

type EmptyStandingsProps = {
  standings: Standings;
  onSelectWeek: (selection: WeekSelection) => void;
};

/** What the list shows when it has no row below the podium. */
export function EmptyStandings({ standings, onSelectWeek }: EmptyStandingsProps) {
  const { t } = useTranslation();
  const { period, hasWeek, query, challenge, rows } = standings;

  const getTexts = (
    state: 'noPastWeeks' | 'emptyPastWeek' | 'betweenWeeks' | 'podiumOnly' | 'empty',
  ) => ({ title: t(`leaderboard.${state}.title`), body: t(`leaderboard.${state}.body`) });

  if (!query.data) return <QueryFallback query={query} skeleton={<StandingRowsSkeleton />} />;
  if (!hasWeek) return <MascotMessage mood="sleeping" {...getTexts('noPastWeeks')} />;
  if (period === 'past') {
    return rows.length === 0 && <MascotMessage mood="sleeping" {...getTexts('emptyPastWeek')} />;
  }
  if (!challenge) {
    const action = {
      label: t('leaderboard.betweenWeeks.action'),
      onPress: () => onSelectWeek({ period: 'past' }),
    };
    return <MascotMessage mood="sleeping" {...getTexts('betweenWeeks')} action={action} />;
  }
  if (rows.length > 0) {
    return <MascotMessage mood="happy" mascotSize={96} {...getTexts('podiumOnly')} />;
  }
  const action = { label: t('leaderboard.empty.action'), onPress: () => router.navigate('/') };
  return <MascotMessage mood="happy" {...getTexts('empty')} action={action} />;
}
