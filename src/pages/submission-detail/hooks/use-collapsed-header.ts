import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/shared/design/tokens';
import { PANEL_OVERLAP, usePhotoHeight } from './use-photo-height';

export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
}

/** `isCollapsed` is true once the panel has scrolled up to the top bar. */
export function useCollapsedHeader() {
  const collapseOffset = usePhotoHeight() - PANEL_OVERLAP - useTopBarHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsCollapsed(nativeEvent.contentOffset.y >= collapseOffset);
  }
  return { isCollapsed, handleScroll };
}
