import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type WindowOverlayProps = {
  /** Whether VoiceOver ignores everything behind the overlay. */
  isModal?: boolean;
  children?: ReactNode;
};

/** iOS presents modal screens above the root view, where they would cover sheets and toasts. */
export function WindowOverlay({ isModal = true, children }: WindowOverlayProps) {
  if (Platform.OS !== 'ios') return children;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
