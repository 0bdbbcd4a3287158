import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { IsInsideSheetContext, useHiddenScreens } from './sheet-provider';
import { useAnnouncement } from './use-announcement';
import { WindowOverlay } from './window-overlay';

export type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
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

function OpenSheet({ onClose, accessibilityLabel, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { modalRef, requestClose } = usePresentedModal(onClose);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={requestClose} />,
    [requestClose],
  );
  useHiddenScreens();
  useAnnouncement(accessibilityLabel);

  return (
    <BottomSheetModal
      ref={modalRef}
      detached
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      bottomInset={Math.max(insets.bottom, spacing.md)}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The defaults merge the content into one "adjustable" element that VoiceOver cannot enter.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={WindowOverlay}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      onDismiss={requestClose}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel}
          onAccessibilityEscape={requestClose}
          style={styles.content}
        >
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Presents the modal while the caller is mounted, and handles Android's back button. */
function usePresentedModal(onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  // Cleared on unmount: the late `onDismiss` of this sheet must not close the one that follows it.
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();

    return () => {
      Keyboard.dismiss();
      // Without this call, a modal that unmounts before its first animation stays in the portal.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose };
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
