import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, sizes, spacing } from '@/shared/design/tokens';
import { PANEL_OVERLAP, usePhotoHeight } from '../hooks/use-photo-height';

export function DetailSkeleton() {
  const { t } = useTranslation();
  const photoHeight = usePhotoHeight();
  return (
    <SkeletonGroup label={t('common.loading')}>
      <SkeletonBlock height={photoHeight - PANEL_OVERLAP} borderRadius={0} on="surface" />
      <View style={styles.panel}>
        <AvatarRowSkeleton avatarSize={sizes.touchTarget} />
        <View style={styles.row}>
          <SkeletonBlock height={sizes.control} style={styles.column} />
          <SkeletonBlock height={sizes.control} style={styles.column} />
        </View>
        <SkeletonBlock width={110} height={18} />
        <AvatarRowSkeleton />
        <AvatarRowSkeleton />
      </View>
    </SkeletonGroup>
  );
}

export function AvatarRowSkeleton({ avatarSize = 32 }: { avatarSize?: number }) {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={avatarSize} height={avatarSize} borderRadius={radius.full} />
      <View style={styles.column}>
        <SkeletonBlock width="35%" height={14} />
        <SkeletonBlock width="75%" height={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, padding: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
});
