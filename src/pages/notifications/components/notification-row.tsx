import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { formatMessage } from '../model/message';
import { formatTime, type Section } from '../model/sections';

export const ICON_SIZE = 44;
export const THUMBNAIL_SIZE = 48;

const TYPE_ICONS: Record<Schemas['Notification']['type'], IconName> = {
  vote: 'heart',
  comment: 'chatbubble',
  challenge: 'pizza',
  result: 'trophy',
};

type NotificationRowProps = {
  notification: Schemas['Notification'];
  section: Section;
  onPress: () => void;
};

export function NotificationRow({ notification, section, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUnread = !notification.read;
  const photo = notification.type === 'challenge' ? null : notification.photo;
  const segments = formatMessage(t, notification);
  const time = formatTime(t, notification.createdAt, section);
  const message = segments.map(({ text }) => text).join('');
  const status = isUnread ? t('notifications.unreadTime', { time }) : time;

  return (
    <SpringPressable
      aria-label={[message, status].join(', ')}
      pressedScale={1}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      {isUnread && <View style={styles.unreadDot} />}
      <View style={[styles.icon, isUnread && styles.unreadIcon]}>
        <Icon name={TYPE_ICONS[notification.type]} color="primary" />
      </View>
      <View style={styles.texts}>
        <AppText numberOfLines={notification.type === 'comment' ? 3 : undefined}>
          {segments.map(({ text, isBold }, index) => (
            <AppText key={index} variant={isBold ? 'bodyStrong' : 'body'}>
              {text}
            </AppText>
          ))}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
      {photo && <RemotePhoto photo={photo} size="thumbnail" style={styles.thumbnail} />}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.primaryContainer },
  unreadDot: {
    ...corners.full,
    position: 'absolute',
    left: 7,
    width: 7,
    height: 7,
    backgroundColor: colors.primary,
  },
  icon: {
    ...corners.full,
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  unreadIcon: { backgroundColor: colors.background },
  texts: { flex: 1, gap: 2 },
  thumbnail: { ...corners.sm, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
}));
