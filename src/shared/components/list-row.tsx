import { Switch, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';

type RowContentProps = { label: string; icon?: IconName; value?: string; isDestructive?: boolean };

const PRESSED_SCALE = 0.99;

function RowContent({ label, icon, value, isDestructive = false }: RowContentProps) {
  const styles = useStyles();

  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'textPrimary'} style={styles.text}>
          {label}
        </AppText>
        {!!value && (
          <AppText variant="small" color="textSecondary" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );
}

export type ListRowProps = RowContentProps & {
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function ListRow({ hasChevron = false, isDisabled, onPress, ...content }: ListRowProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      disabled={isDisabled}
      pressedScale={PRESSED_SCALE}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </SpringPressable>
  );
}

type SwitchRowProps = Pick<RowContentProps, 'label' | 'icon'> & {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <View>
        <Switch
          aria-label={content.label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.success }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.switchThumb}
        />
      </View>
    </View>
  );
}

type RadioRowProps = Omit<RowContentProps, 'isDestructive'> & {
  isSelected: boolean;
  onPress: () => void;
};

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      role="radio"
      aria-label={content.label}
      aria-checked={isSelected}
      pressedScale={PRESSED_SCALE}
      hasHaptic
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  selectedRow: { ...corners.md, backgroundColor: colors.primaryContainer },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
