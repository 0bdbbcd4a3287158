import { StyleSheet, View } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useAnnouncement } from './use-announcement';

const tones = {
  error: { fill: 'errorContainer', content: 'error', defaultIcon: 'alert-circle' },
  info: { fill: 'surface', content: 'textSecondary', defaultIcon: 'information-circle' },
} as const;

type InlineAlertProps = { message: string; tone?: keyof typeof tones; icon?: IconName };

export function InlineAlert({ message, tone = 'error', icon }: InlineAlertProps) {
  const { colors } = useActiveTheme();
  const { fill, content, defaultIcon } = tones[tone];
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={[styles.alert, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? defaultIcon} color={content} />
      <AppText variant="small" color={content} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    ...corners.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});
