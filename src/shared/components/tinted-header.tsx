import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/design/theme';
import { radius, spacing } from '@/shared/design/tokens';

const OVERSCROLL_FILL_HEIGHT = 1000;

export function TintedHeader({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }, style]} {...viewProps}>
      <View style={styles.overscrollFill} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  // Continues the tint above the header while iOS bounces the list or pulls it to refresh.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_FILL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_FILL_HEIGHT,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
