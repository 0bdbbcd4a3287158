import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';
import { ICON_SIZE, THUMBNAIL_SIZE } from './notification-row';

const LINE_WIDTHS = ['85%', '70%', '90%', '60%', '80%', '65%'] as const;

export function NotificationsSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonBlock width={64} height={14} />
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} borderRadius={radius.full} />
          <View style={styles.texts}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width={72} height={10} />
          </View>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radius.sm} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxl, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
