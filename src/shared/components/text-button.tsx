import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

type TextButtonProps = Omit<SpringPressableProps, 'children' | 'disabled'> & {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
};

/** A text-only action without side padding, so that it aligns with the text around it. */
export function TextButton({
  label,
  color = 'primary',
  isDisabled = false,
  style,
  ...pressableProps
}: TextButtonProps) {
  return (
    <SpringPressable disabled={isDisabled} style={[styles.button, style]} {...pressableProps}>
      <AppText variant="smallStrong" color={isDisabled ? 'textSecondary' : color}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
