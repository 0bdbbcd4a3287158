import { StyleSheet } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { corners, sizes, type ColorName } from '@/shared/design/tokens';

import { Icon, type IconName } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

const palettes = {
  surface: { fill: 'surface', content: 'textPrimary' },
  background: { fill: 'background', content: 'textPrimary' },
  onPhoto: { fill: 'photoOverlay', content: 'onPhoto' },
  primary: { fill: 'primary', content: 'onPrimary' },
  plain: { fill: 'transparent', content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

type IconButtonProps = Omit<SpringPressableProps, 'children' | 'disabled'> & {
  icon: IconName;
  label: string;
  variant?: keyof typeof palettes;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useActiveTheme();
  const { fill, content } = palettes[variant];
  const disabledContent = variant === 'onPhoto' ? 'onPhotoMuted' : 'outline';

  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      pressedScale={0.92}
      style={[
        styles.button,
        { backgroundColor: colors[isDisabled && variant === 'primary' ? 'surface' : fill] },
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={isDisabled ? disabledContent : content} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.full,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
