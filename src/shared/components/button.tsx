import { useActiveTheme } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

import { ButtonBase, type ButtonBaseProps } from './button-base';
import { Icon, type IconName } from './icon';

type Palette = { fill: ColorName; content: ColorName };

const palettes = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  onPhoto: { fill: 'transparent', content: 'onPhoto' },
  destructive: { fill: 'error', content: 'onError' },
} satisfies Record<string, Palette>;

const disabledPalettes = {
  filled: { fill: 'border', content: 'textSecondary' },
  plain: { fill: 'transparent', content: 'outline' },
} satisfies Record<string, Palette>;

export type ButtonProps = ButtonBaseProps & { variant?: keyof typeof palettes; icon?: IconName };

export function Button({ variant = 'primary', icon, style, ...props }: ButtonProps) {
  const { colors } = useActiveTheme();
  const disabledPalette = disabledPalettes[variant === 'plain' ? 'plain' : 'filled'];
  const isGreyedOut = props.isDisabled && !props.isLoading;
  const { fill, content } = isGreyedOut ? disabledPalette : palettes[variant];

  return (
    <ButtonBase
      leading={icon && <Icon name={icon} color={content} />}
      contentColor={colors[content]}
      hasHaptic={variant === 'primary'}
      style={[{ backgroundColor: colors[fill] }, style]}
      {...props}
    />
  );
}
