import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { InlineAlert } from '@/shared/components/inline-alert';
import { TextButton } from '@/shared/components/text-button';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useActiveTheme } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';

type CommentsHeaderProps = { commentCount: number; query: UseInfiniteQueryResult };

export function CommentsHeader({ commentCount, query }: CommentsHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const isOnline = useIsOnline();
  const isLoadingEarlier = query.isFetchingNextPage;

  return (
    <View style={styles.header}>
      <AppText isHeader variant="heading" style={styles.title}>
        {commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.title')}
      </AppText>
      {query.isFetchNextPageError && !isLoadingEarlier && (
        <InlineAlert message={t('common.loadError.nextPage')} />
      )}
      {query.hasNextPage && (
        <View style={styles.row}>
          <TextButton
            label={t('comments.showEarlier')}
            isDisabled={!isOnline || isLoadingEarlier}
            onPress={() => void query.fetchNextPage()}
          />
          {isLoadingEarlier && (
            <ActivityIndicator aria-label={t('comments.loading')} color={colors.primary} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  title: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
