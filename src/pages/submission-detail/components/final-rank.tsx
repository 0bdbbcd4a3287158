import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMedalColor } from '@/entities/leaderboard';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { formatRank } from '@/shared/i18n/rank';

export function FinalRank({ rank, weekNumber }: { rank: number; weekNumber: number }) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const styles = useStyles();
  const medalColor = getMedalColor(rank);

  return (
    <View style={styles.card}>
      <View style={[styles.medal, { backgroundColor: colors[medalColor ?? 'border'] }]}>
        <Icon
          name={medalColor ? 'trophy' : 'flag'}
          size={16}
          color={medalColor ? 'onMedal' : 'textSecondary'}
        />
      </View>
      <AppText variant="bodyStrong" style={styles.text}>
        {t('submission.finalRank', {
          rank: formatRank(t, rank),
          weekNumber,
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  medal: { ...corners.full, width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
}));
