import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/design/tokens';

import { SkeletonBlock, SkeletonGroup } from './skeleton';

/** Stands in for paragraphs that each have a heading. */
export function TextSkeleton({ sectionCount }: { sectionCount: number }) {
  return (
    <SkeletonGroup style={styles.sections}>
      {Array.from({ length: sectionCount }, (_, index) => (
        <View key={index} style={styles.section}>
          <SkeletonBlock width="40%" height={20} />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xxl, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
});
