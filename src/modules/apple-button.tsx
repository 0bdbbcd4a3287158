import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
} from 'expo-apple-authentication';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SignInButtonProps } from '@/shared/components/brand-button';
import { useActiveTheme } from '@/shared/design/theme';
import { brandColors, radius, sizes, spacing } from '@/shared/design/tokens';

// iOS derives the title's font size from the height, and a larger title would not fit the width.
const MAX_HEIGHT_SCALE = 1.25;

/** The system's own button, which has no disabled or loading state. */
export function AppleButton({ label, isLoading, isDisabled, onPress }: SignInButtonProps) {
  const { scheme } = useActiveTheme();
  const { fontScale } = useWindowDimensions();
  const height = sizes.control * Math.min(Math.max(fontScale, 1), MAX_HEIGHT_SCALE);

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      aria-disabled={isDisabled}
      style={isDisabled && styles.disabled}
    >
      <AppleAuthenticationButton
        buttonType={ButtonType.CONTINUE}
        buttonStyle={scheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
        cornerRadius={radius.lg}
        onPress={onPress}
        style={{ height }}
      />
      {isLoading && (
        <ActivityIndicator color={brandColors.apple[scheme].text} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  spinner: { position: 'absolute', top: 0, bottom: 0, left: spacing.lg },
});
