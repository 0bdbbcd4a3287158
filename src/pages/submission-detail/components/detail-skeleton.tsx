import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { radius, sizes, spacing } from '@/shared/design/tokens';
import { usePhotoHeight } from '../hooks/use-photo-height';
import { findCachedPhoto } from '../model/cached-photo';
import { Panel } from './panel';

/** Shows the cover photo when a list has it, which also starts its download before the response. */
export function DetailSkeleton({ submissionId }: { submissionId: string }) {
  const height = usePhotoHeight();
  const photo = findCachedPhoto(useQueryClient(), submissionId);
  return (
    <SkeletonGroup>
      {photo ? (
        <RemotePhoto photo={photo} size="feed" style={{ height }} />
      ) : (
        <SkeletonBlock height={height} borderRadius={0} on="surface" />
      )}
      <Panel>
        <AvatarRowSkeleton avatarSize={sizes.touchTarget} />
        <View style={styles.row}>
          <SkeletonBlock height={sizes.control} style={styles.column} />
          <SkeletonBlock height={sizes.control} style={styles.column} />
        </View>
        <SkeletonBlock width={110} height={18} />
        <AvatarRowSkeleton />
        <AvatarRowSkeleton />
      </Panel>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
});
