import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Mascot, type MascotMood } from '@/shared/art/mascot';
import { useActiveTheme } from '@/shared/design/theme';
import { corners, spacing, type ColorName } from '@/shared/design/tokens';

type MascotCardProps = {
  mood: MascotMood;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Text only: screen readers read the card as one element. */
  children: ReactNode;
};

/** The mascot beside a few lines of text, inset from the screen's edges. */
export function MascotCard({ mood, fill = 'primaryContainer', style, children }: MascotCardProps) {
  const { colors } = useActiveTheme();

  return (
    <View accessible style={[styles.card, { backgroundColor: colors[fill] }, style]}>
      <Mascot mood={mood} size={68} />
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    marginHorizontal: spacing.screen,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
