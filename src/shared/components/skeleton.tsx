import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useActiveTheme } from '@/shared/design/theme';
import { radius, spacing } from '@/shared/design/tokens';

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  /** The colour behind the block; `surface` is the tinted header. */
  on?: 'background' | 'surface';
  style?: StyleProp<ViewStyle>;
};

export function SkeletonBlock({
  width,
  height,
  borderRadius = radius.md,
  on = 'background',
  style,
}: SkeletonBlockProps) {
  const { colors } = useActiveTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = on === 'surface' ? colors.border : colors.surface;

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, borderCurve: 'continuous', backgroundColor },
        style,
        pulseStyle,
      ]}
    />
  );
}

type SkeletonGroupProps = { label?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Presents its skeleton blocks to screen readers as one loading indicator. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      aria-busy
      style={style}
    >
      {children}
    </View>
  );
}

/** Lays out blocks as one row of a full-width list. */
export function SkeletonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
