import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mascot, type MascotMood } from '@/shared/art/mascot';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

type MascotCardProps = { mood: MascotMood; mascotSize: number; children: ReactNode };

export function MascotCard({ mood, mascotSize, children }: MascotCardProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <Mascot mood={mood} size={mascotSize} />
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    marginHorizontal: spacing.screen,
    padding: spacing.md,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
