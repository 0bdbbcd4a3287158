import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { MascotCard } from '@/shared/components/mascot-card';
import { QueryFallback } from '@/shared/components/query-fallback';
import { spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import { HistorySkeleton } from './profile-skeleton';

export function EmptyHistory({ userId, query }: { userId: string; query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const isViewer = useViewerId() === userId;

  if (!query.data) return <QueryFallback query={query} skeleton={<HistorySkeleton />} />;
  return (
    <MascotCard mood={isViewer ? 'happy' : 'sleeping'} fill="surface" style={styles.card}>
      <AppText variant="bodyStrong">{t('profile.history.emptyTitle')}</AppText>
      <AppText variant="small" color="textSecondary">
        {t(isViewer ? 'profile.history.emptyOwnBody' : 'profile.history.emptyOtherBody')}
      </AppText>
    </MascotCard>
  );
}

// The list supplies most of the side inset.
const styles = StyleSheet.create({ card: { marginTop: spacing.xs, marginHorizontal: spacing.xs } });
