import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, springConfig } from '@/shared/design/tokens';

type PageDotsProps = { count: number; activeIndex: number; style?: StyleProp<ViewStyle> };

/** Drawn on a photo. Decorative: the carousel tells screen readers its position. */
export function PageDots({ count, activeIndex, style }: PageDotsProps) {
  const styles = useStyles();
  if (count < 2) return null;

  return (
    <View aria-hidden style={[styles.dots, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Dot key={index} isActive={index === activeIndex} />
      ))}
    </View>
  );
}

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 16;

function Dot({ isActive }: { isActive: boolean }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, springConfig),
  }));

  return <Animated.View style={[styles.dot, isActive && styles.activeDot, widthStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 5, pointerEvents: 'none' },
  dot: {
    ...corners.full,
    height: DOT_SIZE,
    backgroundColor: colors.onPhotoMuted,
    boxShadow: `0 0 3px ${colors.photoOverlay}`,
  },
  activeDot: { backgroundColor: colors.onPhoto },
}));
