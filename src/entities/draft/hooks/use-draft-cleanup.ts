import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentChallenge } from '@/entities/challenge';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { fetchOwnSubmission } from '../api/submit-draft';
import { matchesSubmission } from '../model/draft';
import { useDraftEditor } from './use-draft-editor';
import { useHasDraft } from './use-draft';

/**
 * Erases a draft that reached the server although its response was lost and never retried, so that
 * it is not offered again for the next week. Runs while the calling screen is focused.
 */
export function useDraftCleanup() {
  const { getDraft, clearDraft } = useDraftEditor();
  const hasDraft = useHasDraft();
  const hasSubmission = !!useCurrentChallenge().data?.viewer.submission;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const clearIfSubmitted = useEffectEvent(async () => {
    // After a failed request the draft stays, and the next focus checks again.
    const submission = await fetchOwnSubmission().catch(() => null);
    const draft = getDraft();
    if (!submission || !draft) return;
    const photoKeys = draft.photos.map(({ key }) => key);
    if (matchesSubmission({ ...draft, photoKeys }, submission)) clearDraft();
  });

  const shouldCheck = hasDraft && hasSubmission && isOnline && isFocused;
  useEffect(() => {
    if (shouldCheck) void clearIfSubmitted();
  }, [shouldCheck]);
}
