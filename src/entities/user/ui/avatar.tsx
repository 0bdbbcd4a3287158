import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { useActiveTheme } from '@/shared/design/theme';
import { avatarColors, radius } from '@/shared/design/tokens';

type AvatarProps = { user: Schemas['UserSummary']; size: number };

/** The user's photo over their initial, or a silhouette for a deleted user. Decorative. */
export function Avatar({ user, size }: AvatarProps) {
  const { colors } = useActiveTheme();
  const backgroundColor = user.handle ? pickAvatarColor(user.handle) : colors.border;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {user.handle ? (
        <AppText
          variant="title"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {user.handle.charAt(0).toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="textSecondary" />
      )}
      {user.avatarKey && (
        <RemotePhoto
          photo={{ key: user.avatarKey }}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function pickAvatarColor(handle: string) {
  const hash = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
