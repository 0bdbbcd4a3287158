import { ActivityIndicator, StyleSheet } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { corners, sizes, spacing, type ColorName } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

type Palette = { fill: ColorName; content: ColorName };

const palettes = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  destructive: { fill: 'error', content: 'onError' },
} satisfies Record<string, Palette>;

const disabledPalette: Palette = { fill: 'border', content: 'textSecondary' };

export type ButtonProps = Omit<SpringPressableProps, 'children' | 'disabled'> & {
  label: string;
  variant?: keyof typeof palettes;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useActiveTheme();
  const isGreyedOut = isDisabled && !isLoading && variant !== 'plain';
  const { fill, content } = isGreyedOut ? disabledPalette : palettes[variant];

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hasHaptic={variant === 'primary'}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.lg,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
