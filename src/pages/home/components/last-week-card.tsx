import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { TextButton } from '@/shared/components/text-button';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { openResults } from '@/shared/lib/navigation';
import { Podium } from '@/widgets/standings';

type LastWeekCardProps = { results: NonNullable<Schemas['CurrentChallenge']['lastResults']> };

export function LastWeekCard({ results: { challenge, podium } }: LastWeekCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <AppText isHeader variant="bodyStrong" style={styles.title}>
          {t('home.results.lastWeek')}
        </AppText>
        <TextButton label={t('home.results.seeAll')} onPress={() => openResults(challenge.id)} />
      </View>
      <Podium rows={podium} lastRank={challenge.submissionCount} isCompact />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.xl,
    marginTop: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  title: { flexShrink: 1 },
}));
