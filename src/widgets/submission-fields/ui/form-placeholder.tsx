import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenHeader } from '@/shared/components/screen-header';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';

const FIELD_HEIGHTS = [100, 92, 96, 92];

/** The screen around a skeleton or a message, while there is no form to show. */
export function FormPlaceholder({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} onClose={goBack} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={96} height={16} />
          <SkeletonBlock height={height} borderRadius={radius.md} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  field: { gap: spacing.md },
});
