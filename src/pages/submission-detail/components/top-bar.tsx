import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { createThemedStyles, useTheme } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import { useTopBarHeight } from '../hooks/use-collapsed-header';

const FADE_DURATION_MS = 150;

type TopBarProps = {
  author: Schemas['UserSummary'];
  isCollapsed: boolean;
  onOpenMenu: () => void;
};

/** Floats over the photo, and turns into an opaque bar once the photo has scrolled away. */
export function TopBar({ author, isCollapsed, onOpenMenu }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useTopBarHeight();
  const isFocused = useIsFocused();
  const buttonVariant = isCollapsed ? 'surface' : 'onPhoto';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, !isCollapsed && styles.transparentBar, { height }]}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <StatusBarScrim />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('components.back')}
          variant={buttonVariant}
          onPress={goBack}
        />
        {isCollapsed && (
          <AppText variant="heading" numberOfLines={1} style={styles.title}>
            {formatHandle(t, author)}
          </AppText>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('submission.options')}
          variant={buttonVariant}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

/** Keeps the white status bar legible on a bright photo. */
function StatusBarScrim() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.photoBackground} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.photoBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
  },
  transparentBar: { pointerEvents: 'box-none' },
  scrim: { pointerEvents: 'none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flexShrink: 1 },
}));
