import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';

export function IdentitySkeleton() {
  return (
    <>
      <SkeletonBlock on="surface" width={68} height={68} borderRadius={radius.full} />
      <View style={styles.names}>
        <SkeletonBlock on="surface" width="65%" height={20} />
        <SkeletonBlock on="surface" width="85%" height={12} />
      </View>
    </>
  );
}

export function StatsSkeleton() {
  return (
    <View style={styles.stats}>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} on="surface" height={60} style={styles.stat} />
      ))}
    </View>
  );
}

export function BadgesSkeleton() {
  return (
    <SkeletonGroup style={styles.badges}>
      <View style={styles.title}>
        <SkeletonBlock width={72} height={18} />
      </View>
      {Array.from({ length: 9 }, (_, index) => (
        <View key={index} style={styles.badge}>
          <SkeletonBlock width={58} height={58} borderRadius={radius.full} />
          <SkeletonBlock width={76} height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function HistorySkeleton() {
  return (
    <SkeletonGroup style={styles.tiles}>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} height={140} style={styles.tile} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, gap: spacing.sm },
  stats: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  title: { width: '100%', paddingHorizontal: spacing.sm },
  badge: { width: '33.33%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  tiles: { flexDirection: 'row' },
  tile: { flex: 1, margin: spacing.xs },
});
