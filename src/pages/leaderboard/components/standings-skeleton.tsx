import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';

const PODIUM_COLUMN_WEIGHTS = [3, 4, 3];
const HANDLE_WIDTHS = [130, 100, 150, 110];

export function PodiumSkeleton() {
  return (
    <View style={styles.podium}>
      {PODIUM_COLUMN_WEIGHTS.map((flex, index) => (
        <View key={index} style={[styles.column, { flex }]}>
          <Skeleton on="surface" width="96%" borderRadius={radius.full} style={styles.circle} />
          <Skeleton on="surface" width={72} height={12} />
          <Skeleton on="surface" width={48} height={10} />
        </View>
      ))}
    </View>
  );
}

export function RowsSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')}>
      {HANDLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={24} height={14} />
          <Skeleton width={48} height={48} borderRadius={radius.sm} />
          <Skeleton width={width} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { alignItems: 'center', gap: spacing.sm },
  circle: { aspectRatio: 1, marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
