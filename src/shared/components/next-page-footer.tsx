import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useActiveTheme } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppText } from './app-text';
import { TextButton } from './text-button';

/** The end of a paged list: a spinner while the next page loads, and a retry when it failed. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <AppText color="textSecondary" align="center">
        {t('common.loadError.nextPage')}
      </AppText>
      <TextButton label={t('common.tryAgain')} onPress={() => void query.fetchNextPage()} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: spacing.screen } });
