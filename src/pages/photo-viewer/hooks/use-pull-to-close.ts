import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { VerticalPullOptions } from 'react-native-zoom-toolkit';
import { goBack } from '@/shared/lib/navigation';

const CLOSE_DISTANCE = 120;

/** Returns the gallery's `onVerticalPull` worklet, which closes the viewer after a long pull. */
export function usePullToClose() {
  // The gallery reports `released` on every frame of its return animation.
  const isClosing = useSharedValue(false);

  return useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      if (!released || Math.abs(translateY) < CLOSE_DISTANCE || isClosing.get()) return;
      isClosing.set(true);
      scheduleOnRN(goBack);
    },
    [isClosing],
  );
}
