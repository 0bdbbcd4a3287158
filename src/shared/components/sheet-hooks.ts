import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the height of the sheet that the keyboard covers. The library raises a sheet by the
 * keyboard height that React Native reports, which on Android leaves out the navigation bar.
 */
export function useKeyboardOverlap(): number {
  const navigationBarHeight = useSafeAreaInsets().bottom;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return Platform.OS === 'android' && isKeyboardVisible ? navigationBarHeight : 0;
}

/** Presents the modal while the caller is mounted. */
export function usePresentedModal(onClose: () => void) {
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

  return { modalRef, requestClose };
}

/** Handles Android's back button in place of the navigator. */
export function useHardwareBack(onPress: () => void) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
