import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { Avatar, formatHandle, useProfile } from '@/entities/user';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

const AVATAR_SIZE = 48;

/** Until the account or the profile has loaded, the card shows a silhouette and a general title. */
export function ProfileCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The Profile tab opens Settings, so its data is cached even when the account is not.
  const profile = useProfile(userId).data;
  const user = useAccount().data ?? profile;

  return (
    <SpringPressable
      pressedScale={0.99}
      onPress={() => router.navigate('/settings/profile')}
      style={styles.card}
    >
      <Avatar user={user ?? { id: '', handle: null, avatarKey: null }} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {user ? formatHandle(t, user) : t('common.tabs.profile')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.profile.edit')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
