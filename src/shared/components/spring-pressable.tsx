import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springConfig } from '@/shared/design/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  hasHaptic?: boolean;
};

/** The base of every control. With reduced motion a press only dims it. */
export function SpringPressable({
  onPress,
  style,
  pressedScale = 0.97,
  hasHaptic = false,
  ...pressableProps
}: SpringPressableProps) {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8], 'clamp'),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  function handlePress() {
    if (hasHaptic) void impactAsync(ImpactFeedbackStyle.Light);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, springConfig))}
      onPressOut={() => pressProgress.set(withSpring(0, springConfig))}
      style={[style, pressStyle]}
    />
  );
}
