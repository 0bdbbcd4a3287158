import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { spacing } from '@/shared/design/tokens';

export function TextSkeleton({ sectionCount }: { sectionCount: number }) {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.sections}>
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
