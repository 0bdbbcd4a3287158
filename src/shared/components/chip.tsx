import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { SpringPressable } from './spring-pressable';

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

type ChipProps = { label: string; isSelected: boolean; isDisabled?: boolean; onPress: () => void };

export function Chip({ label, isSelected, isDisabled = false, onPress }: ChipProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="small" color={isSelected ? 'background' : 'textPrimary'}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    ...corners.full,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  // Only the colours change: a wider chip would rewrap the group under the user's finger.
  selectedChip: { backgroundColor: colors.textPrimary },
}));
