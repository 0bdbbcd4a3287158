import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mascot, type MascotMood } from '@/shared/art/mascot';
import { AppText } from '@/shared/components/app-text';
import { SkeletonGroup } from '@/shared/components/skeleton';
import { TextButton } from '@/shared/components/text-button';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { AvatarRowSkeleton } from './detail-skeleton';

/** What the list shows without comments: empty, offline, an error with retry, or loading. */
export function CommentsPlaceholder({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data) return <CompactMessage mood="happy" message={t('comments.empty')} />;
  if (!isOnline) return <CompactMessage mood="sleeping" message={t('comments.offline')} />;
  if (query.isError) {
    return (
      <CompactMessage
        mood="worried"
        message={t('comments.loadError')}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup label={t('comments.loading')} style={styles.skeleton}>
      <AvatarRowSkeleton />
      <AvatarRowSkeleton />
    </SkeletonGroup>
  );
}

type CompactMessageProps = { mood: MascotMood; message: string; onRetry?: () => void };

function CompactMessage({ mood, message, onRetry }: CompactMessageProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.message}>
      <Mascot mood={mood} size={64} />
      <View style={styles.text}>
        <AppText variant="small" color="textSecondary">
          {message}
        </AppText>
        {onRetry && <TextButton label={t('common.tryAgain')} onPress={onRetry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
