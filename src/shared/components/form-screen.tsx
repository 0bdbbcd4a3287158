import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';

/** On a short screen, more clearance would scroll the focused field under the header. */
const MAX_CLEARANCE_RATIO = 0.2;

type FormScreenProps = {
  /** A `ScreenHeader`, which supplies the top inset. */
  header: ReactNode;
  footer: ReactNode;
  /** Without it, the divider shows only when the content overflows. */
  hasFooterDivider?: boolean;
  /** Room to keep visible below the focused field, for its error or checklist. */
  focusClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function FormScreen({
  header,
  footer,
  hasFooterDivider = false,
  focusClearance = 48,
  contentStyle,
  children,
}: FormScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxClearance = useWindowDimensions().height * MAX_CLEARANCE_RATIO;
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);

  return (
    <View style={styles.screen}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + Math.min(focusClearance, maxClearance)}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            (hasFooterDivider || isOverflowing) && styles.divider,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  divider: { borderTopColor: colors.border },
}));
