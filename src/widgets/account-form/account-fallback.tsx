import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/shared/components/query-fallback';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { sizes, spacing } from '@/shared/design/tokens';

type AccountFallbackProps = Pick<ComponentProps<typeof QueryFallback>, 'query'> & {
  header: ReactNode;
};

/** Shown instead of a form until the account has loaded. */
export function AccountFallback({ header, query }: AccountFallbackProps) {
  const { t } = useTranslation();
  const skeleton = (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock height={180} />
      <SkeletonBlock height={sizes.control} />
    </SkeletonGroup>
  );

  return (
    <View style={styles.screen}>
      {header}
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeleton: { gap: spacing.xl, padding: spacing.screen },
});
