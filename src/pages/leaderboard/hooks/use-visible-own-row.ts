import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { useViewerId } from '@/shared/session/session-store';

const viewabilityConfig = { itemVisiblePercentThreshold: 95 };

/**
 * Returns the submission id of the viewer's row while the list shows it whole, and the props that
 * the FlatList needs. Other rows scroll in and out without a render.
 */
export function useVisibleOwnRow() {
  const viewerId = useViewerId();
  const [visibleOwnId, setVisibleOwnId] = useState<string>();
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Schemas['LeaderboardRow']>[] }) =>
      setVisibleOwnId(viewableItems.find(({ item }) => item.author.id === viewerId)?.key),
    [viewerId],
  );
  return { visibleOwnId, viewabilityProps: { viewabilityConfig, onViewableItemsChanged } };
}
