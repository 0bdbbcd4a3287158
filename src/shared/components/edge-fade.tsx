import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useActiveTheme } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

type EdgeFadeProps = {
  /** The edge at which `color` is opaque. It is transparent at the opposite one. */
  edge: 'top' | 'bottom';
  color: ColorName;
  /** The vertical position and the height. The fade is as wide as its parent. */
  style: StyleProp<ViewStyle>;
};

/** A gradient over the content that scrolls under a floating control. */
export function EdgeFade({ edge, color, style }: EdgeFadeProps) {
  const { colors } = useActiveTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
