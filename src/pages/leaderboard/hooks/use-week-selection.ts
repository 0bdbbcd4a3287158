import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

export type Period = 'current' | 'past';

/** A past period without `challengeId` stands for the latest finished challenge. */
export type WeekSelection = { period: Period; challengeId?: string };

/** The week on screen. A link with `?challengeId=` selects it, also on the mounted tab. */
export function useWeekSelection() {
  const { challengeId: linkedId } = useLocalSearchParams<{ challengeId?: string }>();
  const [handledLinkedId, setHandledLinkedId] = useState<string>();
  const [selection, setSelection] = useState<WeekSelection>({ period: 'current' });

  if (linkedId !== handledLinkedId) {
    setHandledLinkedId(linkedId);
    if (linkedId) setSelection({ period: 'past', challengeId: linkedId });
  }

  function selectWeek(nextSelection: WeekSelection) {
    setSelection(nextSelection);
    // Following the same link again must change the parameter again.
    if (linkedId) router.setParams({ challengeId: undefined });
  }

  return { selection, selectWeek };
}
