import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { useHardwareBack, useKeyboardOverlap, usePresentedModal } from './sheet-hooks';
import { IsInsideSheetContext, useSheetRegistration } from './sheet-provider';
import { useAnnouncement } from './use-announcement';

export type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** False ignores the backdrop, the swipe and the back button, as during a request. */
  isDismissible?: boolean;
  accessibilityLabel: string;
  children: ReactNode;
};

/**
 * Each opening mounts a new modal and each closing unmounts it. The library's portal keeps the last
 * rendered children until the exit animation ends, so the owner may clear their data or unmount.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  isDismissible = true,
  accessibilityLabel,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const { modalRef, requestClose } = usePresentedModal(onClose);
  const dismissSheet = useCallback(() => {
    if (isDismissible) requestClose();
  }, [isDismissible, requestClose]);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={dismissSheet} />,
    [dismissSheet],
  );
  useSheetRegistration(requestClose);
  useHardwareBack(dismissSheet);
  useAnnouncement(accessibilityLabel);

  return (
    <BottomSheetModal
      ref={modalRef}
      detached
      enablePanDownToClose={isDismissible}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      bottomInset={Math.max(insets.bottom, spacing.md)}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The defaults merge the content into one "adjustable" element that VoiceOver cannot enter.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      onDismiss={requestClose}
      style={styles.sheet}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: keyboardOverlap }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel}
          onAccessibilityEscape={dismissSheet}
          style={styles.content}
        >
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('components.close')}
        onPress={onPress}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

function Handle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  sheet: {
    ...corners.xl,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    borderWidth: scheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  handle: {
    ...corners.full,
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    backgroundColor: colors.border,
  },
}));
