import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';

const HANDLE_WIDTHS = [130, 100, 150, 110];

export function StandingRowsSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')}>
      {HANDLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={24} height={14} />
          <SkeletonBlock width={48} height={48} borderRadius={radius.sm} />
          <SkeletonBlock width={width} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
