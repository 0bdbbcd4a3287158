import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { MascotCard } from '@/shared/components/mascot-card';
import { formatRank } from '@/shared/i18n/rank';

/** Congratulates the viewer on a final rank in the top three. */
export function ResultCard({ row: { rank, voteCount } }: { row: Schemas['LeaderboardRow'] }) {
  const { t } = useTranslation();
  return (
    <MascotCard mood="celebrating">
      <AppText variant="title">
        {t(rank === 1 ? 'leaderboard.result.winTitle' : 'leaderboard.result.podiumTitle')}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t('leaderboard.result.body', {
          rank: formatRank(t, rank),
          count: voteCount,
        })}
      </AppText>
    </MascotCard>
  );
}
