import { View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';

type StatusTileProps = { icon: IconName; title: string; caption: string };

export function StatusTile({ icon, title, caption }: StatusTileProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <Icon name={icon} size={18} color="primary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    ...corners.lg,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
  title: { fontVariant: ['tabular-nums'] },
}));
