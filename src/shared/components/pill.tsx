import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { corners, spacing, type ColorName } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

// A pill shares its row with a title, and a small one lies on a thumbnail.
const MAX_FONT_SCALE = 1.5;
const MAX_SMALL_FONT_SCALE = 1.2;

type PillProps = {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  hasDot?: boolean;
  color?: ColorName;
  fill?: ColorName;
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Pill({
  label,
  icon,
  color = 'textPrimary',
  iconColor = color,
  hasDot = false,
  fill = 'background',
  isSmall = false,
  style,
}: PillProps) {
  const { colors } = useActiveTheme();

  return (
    <View
      style={[styles.pill, isSmall && styles.smallPill, { backgroundColor: colors[fill] }, style]}
    >
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[iconColor] }]} />}
      {icon && <Icon name={icon} size={isSmall ? 12 : 15} color={iconColor} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'smallStrong'}
        color={color}
        maxFontSizeMultiplier={isSmall ? MAX_SMALL_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  smallPill: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  dot: { ...corners.full, width: 8, height: 8 },
  label: { flexShrink: 1 },
});
