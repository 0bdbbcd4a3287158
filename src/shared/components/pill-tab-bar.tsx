import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { EdgeFade } from './edge-fade';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';

type PillTabItem = {
  key: string;
  label: string;
  /** Spoken in place of `label`; it should say what the dot means. */
  accessibilityLabel?: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  hasDot?: boolean;
  onPress: () => void;
};

const BAR_HEIGHT = 64;
const NARROW_WINDOW_WIDTH = 375;
// The iOS inset has a margin above the home indicator. Android's ends at the navigation bar.
const SYSTEM_BAR_GAP = Platform.OS === 'android' ? spacing.sm : 0;

function useBottomOffset() {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_GAP, spacing.md);
}

/** The bottom padding that keeps a tab screen's content clear of the floating bar. */
export function useTabBarInset() {
  return useBottomOffset() + BAR_HEIGHT + spacing.md;
}

export function PillTabBar({ items }: { items: readonly PillTabItem[] }) {
  const styles = useStyles();
  const bottom = useBottomOffset();

  return (
    <>
      <EdgeFade edge="bottom" color="background" style={{ bottom, height: BAR_HEIGHT }} />
      <View style={[styles.bottomFill, { height: bottom }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {items.map((item) => (
          <Tab key={item.key} item={item} />
        ))}
      </View>
    </>
  );
}

function Tab({ item }: { item: PillTabItem }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const color = item.isActive ? 'primary' : 'textSecondary';

  return (
    <SpringPressable
      role="tab"
      aria-label={item.accessibilityLabel ?? item.label}
      aria-selected={item.isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={item.label}
      hasHaptic
      pressedScale={0.94}
      onPress={item.onPress}
      style={[styles.tab, isNarrow && styles.narrowTab, item.isActive && styles.activeTab]}
    >
      <View>
        <Icon name={item.isActive ? item.activeIcon : item.icon} size={22} color={color} />
        {item.hasDot && <View style={styles.dot} />}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {item.label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomFill: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  bar: {
    ...corners.full,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  // Widths follow the labels, so that one long label takes room from the short ones.
  tab: {
    ...corners.full,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
  },
  narrowTab: { minWidth: sizes.touchTarget, paddingHorizontal: 2 },
  activeTab: { backgroundColor: colors.primaryContainer },
  dot: {
    ...corners.full,
    position: 'absolute',
    top: 0,
    right: -5,
    width: 7,
    height: 7,
    backgroundColor: colors.primary,
  },
}));
