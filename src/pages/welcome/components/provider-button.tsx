import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GoogleMark } from '@/shared/art/google-mark';
import { AppText } from '@/shared/components/app-text';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { useTheme } from '@/shared/design/theme';
import { brandColors, corners, sizes, spacing } from '@/shared/design/tokens';
import type { IdentityProvider } from '@/shared/services/types';

const MARK_SIZE = 20;

type ProviderButtonProps = {
  provider: IdentityProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

/** Keeps the provider's colours when disabled: the brand rules allow no others. */
export function ProviderButton({ provider, isLoading, isDisabled, onPress }: ProviderButtonProps) {
  const { t } = useTranslation();
  const { background, border, text } = brandColors[provider][useTheme().scheme];
  const label = t(`auth.welcome.${provider}`);
  const mark =
    provider === 'apple' ? (
      <Ionicons aria-hidden name="logo-apple" size={MARK_SIZE} color={text} />
    ) : (
      <GoogleMark size={MARK_SIZE} />
    );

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
