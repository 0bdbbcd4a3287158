import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';

const PODIUM_COLUMN_WEIGHTS = [3, 4, 3];

export function PodiumSkeleton() {
  return (
    <View style={styles.podium}>
      {PODIUM_COLUMN_WEIGHTS.map((flex, index) => (
        <View key={index} style={[styles.column, { flex }]}>
          <SkeletonBlock
            on="surface"
            width="96%"
            borderRadius={radius.full}
            style={styles.circle}
          />
          <SkeletonBlock on="surface" width={72} height={12} />
          <SkeletonBlock on="surface" width={48} height={10} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { alignItems: 'center', gap: spacing.sm },
  circle: { aspectRatio: 1, marginBottom: spacing.md },
});
