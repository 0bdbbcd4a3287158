import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mascot } from '@/shared/art/mascot';
import { AppText } from '@/shared/components/app-text';
import { QueryFallback } from '@/shared/components/query-fallback';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import { HistorySkeleton } from './profile-skeleton';

export function EmptyHistory({ userId, query }: { userId: string; query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isViewer = useViewerId() === userId;

  if (!query.data) return <QueryFallback query={query} skeleton={<HistorySkeleton />} />;
  return (
    <View style={styles.card}>
      <Mascot mood={isViewer ? 'happy' : 'sleeping'} size={80} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('profile.history.emptyTitle')}</AppText>
        <AppText variant="small" color="textSecondary">
          {t(isViewer ? 'profile.history.emptyOwnBody' : 'profile.history.emptyOtherBody')}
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
    margin: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
