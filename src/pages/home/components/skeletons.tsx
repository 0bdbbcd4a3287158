import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, sizes, spacing } from '@/shared/design/tokens';

export function HeaderSkeleton() {
  return (
    <View aria-hidden style={styles.header}>
      <SkeletonBlock on="surface" width={70} height={12} />
      <SkeletonBlock on="surface" width="62%" height={28} />
      <SkeletonBlock on="surface" width="84%" height={14} />
      <SkeletonBlock on="surface" height={sizes.control} />
    </View>
  );
}

export function ToolbarSkeleton() {
  return (
    <View aria-hidden style={styles.toolbar}>
      <SkeletonBlock width={76} height={18} />
      <SkeletonBlock width={158} height={36} borderRadius={radius.full} />
    </View>
  );
}

export function FeedSkeleton() {
  const { width } = useWindowDimensions();
  return (
    <SkeletonGroup>
      <RowSkeleton />
      <SkeletonBlock height={width} borderRadius={0} />
      <RowSkeleton />
    </SkeletonGroup>
  );
}

function RowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={34} height={34} borderRadius={radius.full} />
      <SkeletonBlock width={130} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    minHeight: sizes.touchTarget + spacing.sm,
  },
});
