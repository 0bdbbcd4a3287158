import { useState } from 'react';
import { View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing, springConfig } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { SpringPressable } from './spring-pressable';

const THUMB_INSET = 3;
const MAX_FONT_SCALE = 1.5;

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The colour behind the control; `surface` is the tinted header. */
  on?: 'background' | 'surface';
  /** As wide as its labels, with a slimmer track. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  on = 'background',
  isCompact = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layouts[value];

  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      <View
        style={[
          styles.track,
          on === 'surface' && styles.trackOnSurface,
          isCompact && styles.compactTrack,
        ]}
      >
        {selectedLayout && <Thumb x={selectedLayout.x} width={selectedLayout.width} />}
      </View>
      {options.map((option) => (
        <SpringPressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          hasHaptic
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previous) => ({ ...previous, [option.value]: layout }))
          }
          style={[styles.segment, isCompact ? styles.compactSegment : styles.equalSegment]}
        >
          <AppText
            variant="smallStrong"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={option.value === value ? 'textPrimary' : 'textSecondary'}
          >
            {option.label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

function Thumb({ x, width }: { x: number; width: number }) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    width: withSpring(width, springConfig),
    transform: [{ translateX: withSpring(x, springConfig) }],
  }));

  return <Animated.View style={[styles.thumb, slideStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: THUMB_INSET },
  track: {
    ...corners.full,
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  trackOnSurface: { backgroundColor: colors.border },
  compactTrack: { top: spacing.xs, bottom: spacing.xs },
  thumb: {
    ...corners.full,
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: 0,
    backgroundColor: colors.segmentThumb,
  },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  equalSegment: { flex: 1 },
  compactSegment: { minWidth: 76, flexShrink: 1 },
}));
