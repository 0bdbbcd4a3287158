import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../connectivity/use-is-online';
import { useActiveTheme } from '../design/theme';
import { showToast } from './toast';

type Refetchable = { refetch: () => Promise<{ isError: boolean }> };

/** Returns the `refreshControl` of a list that starts under the status bar. */
export function useRefreshControl(...queries: Refetchable[]) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const results = await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
    if (onlineManager.isOnline() && results.some((result) => result.isError)) {
      showToast(t('common.loadError.refresh'));
    }
  }

  return (
    <RefreshControl
      // An offline refetch is paused, not finished, so the spinner would never stop.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void refresh()}
      progressViewOffset={insets.top}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.background}
      style={styles.control}
    />
  );
}

// iOS draws the spinner behind the content, where a header's overscroll fill would cover it.
const styles = StyleSheet.create({ control: { zIndex: 1 } });
