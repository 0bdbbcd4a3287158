import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { Mascot } from '@/shared/art/mascot';
import { AppText } from '@/shared/components/app-text';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

/** Congratulates the viewer on a final rank in the top three. */
export function ResultCard({ row: { rank, voteCount } }: { row: Schemas['LeaderboardRow'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <Mascot mood="celebrating" size={68} />
      <View style={styles.texts}>
        <AppText variant="title">
          {t(rank === 1 ? 'leaderboard.result.winTitle' : 'leaderboard.result.podiumTitle')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('leaderboard.result.body', {
            rank: t('common.rank', { count: rank, ordinal: true }),
            count: voteCount,
          })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
