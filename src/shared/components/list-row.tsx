import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing, springConfig } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';

type RowContentProps = { label: string; icon?: IconName; value?: string; isDestructive?: boolean };

const PRESSED_SCALE = 0.99;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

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

/** The whole row is the switch, so that its touch target is the row. */
export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springConfig) }],
  }));

  return (
    <SpringPressable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      disabled={isDisabled}
      pressedScale={PRESSED_SCALE}
      hasHaptic
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}>
        <Animated.View style={[styles.thumb, slideStyle]} />
      </View>
    </SpringPressable>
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
      accessibilityHint={content.value}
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
  track: {
    ...corners.full,
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.success },
  disabledTrack: { opacity: 0.5 },
  thumb: {
    ...corners.full,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.switchThumb,
  },
}));
