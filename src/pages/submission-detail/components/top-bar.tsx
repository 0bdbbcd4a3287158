import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { EdgeFade } from '@/shared/components/edge-fade';
import { IconButton } from '@/shared/components/icon-button';
import { createThemedStyles } from '@/shared/design/theme';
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
      <EdgeFade edge="top" color="photoBackground" style={styles.scrim} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('components.back')}
          variant={buttonVariant}
          onPress={goBack}
        />
        {isCollapsed && (
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {formatHandle(t, author)}
          </AppText>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          variant={buttonVariant}
          onPress={onOpenMenu}
        />
      </View>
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
  // Keeps the white status bar legible on a bright photo.
  scrim: { top: 0, bottom: 0, opacity: 0.55 },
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
