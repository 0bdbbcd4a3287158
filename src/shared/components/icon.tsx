import Ionicons from '@expo/vector-icons/Ionicons';

import { useActiveTheme } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useActiveTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
