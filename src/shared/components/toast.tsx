import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { text: string } | null }>(() => ({ toast: null }));

/** Shows and announces `text`, replacing the current toast. */
export function showToast(text: string) {
  useToastStore.setState({ toast: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Render once, last in the root layout. It is at the top, clear of the keyboard and tab bar. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) return null;

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Animated.View role="status" entering={FadeInUp} exiting={FadeOut} style={styles.toast}>
        <AppText variant="smallStrong" color="background" align="center">
          {toast.text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...corners.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
