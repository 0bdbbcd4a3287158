import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnblockUser } from '@/entities/block';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '@/shared/components/skeleton';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { radius, sizes, spacing } from '@/shared/design/tokens';
import { translateError } from '@/shared/i18n/error-message';

const AVATAR_SIZE = 44;
const SKELETON_WIDTHS = [120, 160, 96];

/** Holds the state of its request, so a recycling list must give it a `key`. */
export function BlockedUserRow({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unblockUser = useUnblockUser();
  const handle = formatHandle(t, user);

  function requestUnblock() {
    unblockUser.mutate(user.id, {
      onSuccess: () => showToast(t('safety.blockedUsers.success', { handle })),
      onError: (error) => showToast(translateError(t, error)),
    });
  }

  return (
    <View style={styles.row}>
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.content}>
        <AppText variant="bodyStrong" style={styles.handle}>
          {handle}
        </AppText>
        <Button
          variant="tonal"
          label={t('safety.blockedUsers.unblock')}
          aria-label={t('safety.blockedUsers.unblockLabel', { handle })}
          isLoading={unblockUser.isPending}
          isDisabled={!isOnline}
          onPress={requestUnblock}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export function BlockedUsersSkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map((width) => (
        <SkeletonRow key={width}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
          <View style={styles.content}>
            <SkeletonBlock width={width} height={14} />
          </View>
          <SkeletonBlock width={96} height={sizes.touchTarget} />
        </SkeletonRow>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  // The button moves below a long handle, which is all that identifies the user.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  handle: { maxWidth: '100%' },
  button: { minHeight: sizes.touchTarget },
});
