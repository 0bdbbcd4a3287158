import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/design/theme';
import { corners } from '@/shared/design/tokens';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { ...corners.full, height: 8, overflow: 'hidden', backgroundColor: colors.border },
  fill: { ...corners.full, height: '100%', backgroundColor: colors.primary },
}));
