import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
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
      {isSelected && <Icon name="checkmark" size={16} color="background" />}
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        color={isSelected ? 'background' : 'textPrimary'}
        style={styles.label}
      >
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
