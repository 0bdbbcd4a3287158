import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corners, sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

export type ButtonBaseProps = Omit<SpringPressableProps, 'children' | 'disabled'> & {
  label: string;
  isLoading?: boolean;
  isDisabled?: boolean;
};

/** The layout and states of a labelled button. A spinner replaces `leading` while it loads. */
export function ButtonBase({
  label,
  leading,
  contentColor,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonBaseProps & { leading: ReactNode; contentColor: string }) {
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={contentColor} /> : leading}
      <AppText variant="button" align="center" style={[styles.label, { color: contentColor }]}>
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
