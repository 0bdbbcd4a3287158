import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

const viewabilityConfig = { itemVisiblePercentThreshold: 95 };

/** Returns the keys of a FlatList's fully visible items, and the props that the list needs. */
export function useVisibleKeys() {
  const [visibleKeys, setVisibleKeys] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleKeys(viewableItems.map(({ key }) => key)),
    [],
  );
  return { visibleKeys, viewabilityProps: { viewabilityConfig, onViewableItemsChanged } };
}
