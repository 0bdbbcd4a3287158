import { Text, type TextProps } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { fontFamilies, typography, type ColorName, type TextVariant } from '@/shared/design/tokens';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isHeader?: boolean;
};

// Titles start large; at twice their size one long word would no longer fit a line.
const MAX_DISPLAY_FONT_SCALE = 1.4;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isHeader = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useActiveTheme();
  const font = typography[variant];

  return (
    <Text
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={
        font.fontFamily === fontFamilies.display ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
