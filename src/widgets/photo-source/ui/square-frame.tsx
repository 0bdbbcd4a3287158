import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

const SENSOR_HEIGHT_RATIO = 4 / 3;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** Shows its children in the sensor's shape, dimmed outside the square that the feed shows. */
export function SquareFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.frame, { height: width * SENSOR_HEIGHT_RATIO }]}>
      {children}
      <View aria-hidden style={styles.overlay}>
        <View style={styles.shade} />
        <View style={{ width, height: width }}>
          {CORNER_ROTATIONS.map((rotate) => (
            <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
        <View style={styles.shade} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { ...corners.xl, flexShrink: 1, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  shade: { flex: 1, backgroundColor: colors.photoOverlay },
  corner: {
    width: 36,
    height: 36,
    margin: spacing.md,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: corners.lg.borderRadius,
    borderColor: colors.onPhoto,
  },
}));
