import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useActiveTheme } from '@/shared/design/theme';
import { brandColors, corners, sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { SpringPressable } from './spring-pressable';

export type SignInButtonProps = {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

type BrandButtonProps = SignInButtonProps & { brand: keyof typeof brandColors; mark: ReactNode };

/** Keeps the brand's colours when disabled: the brand rules allow no others. */
export function BrandButton({
  brand,
  mark,
  label,
  isLoading,
  isDisabled,
  onPress,
}: BrandButtonProps) {
  const { background, border, text } = brandColors[brand][useActiveTheme().scheme];

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={text} /> : mark}
      <AppText variant="button" align="center" style={[styles.label, { color: text }]}>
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
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
