import { useCallback } from 'react';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

const PAN_THRESHOLD = 10;
const BACK_GESTURE_WIDTH = 20;
const MIN_FLING_VELOCITY = 50;

/** Returns the `Carousel` props for paging inside a vertical list. */
export function usePagingGesture(pageWidth: number, pageCount: number) {
  const scrollOffsetValue = useSharedValue(0);

  const onConfigurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      // A drag that starts vertically fails the pan, which leaves it to the list.
      gesture.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]);
      gesture.failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
      // The left edge belongs to the system's back gesture.
      gesture.hitSlop({ left: -BACK_GESTURE_WIDTH });
      gesture.config.touchAction = 'pan-y';

      // Without velocity the library returns to the starting page, however far the drag went.
      gesture.onEnd(({ velocityX }) => {
        'worklet';
        if (Math.abs(velocityX) >= MIN_FLING_VELOCITY) return;
        const nearestIndex = Math.round(-scrollOffsetValue.get() / pageWidth);
        scrollOffsetValue.set(withTiming(-clamp(nearestIndex, 0, pageCount - 1) * pageWidth));
      });
    },
    [pageWidth, pageCount, scrollOffsetValue],
  );

  return { scrollOffsetValue, onConfigurePanGesture };
}
