import { StyleSheet } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, sizes, spacing } from '@/shared/design/tokens';
import { useAvatarSize } from './avatar-picker';

export function ProfileFormSkeleton() {
  const avatarSize = useAvatarSize();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock width={avatarSize} height={avatarSize} borderRadius={radius.full} />
      <SkeletonBlock width={140} height={16} />
      <SkeletonBlock width="100%" height={sizes.control} style={styles.field} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  field: { marginTop: 48 },
});
