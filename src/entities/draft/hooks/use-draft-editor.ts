import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { currentChallengeQuery } from '@/entities/challenge';
import { useServices } from '@/shared/services/services-context';
import type { SourcePhoto } from '@/shared/services/types';
import { useViewerId } from '@/shared/session/session-store';
import { eraseDraft, saveDraft } from '../api/draft-storage';
import { EMPTY_DRAFT, hasContent, type Draft } from '../model/draft';
import { createDraftQuery } from './use-draft';

export type DraftEditor = ReturnType<typeof useDraftEditor>;

/** Changes the draft that `useDraft` has loaded, and writes each change to the device. */
export function useDraftEditor() {
  const services = useServices();
  const { photoConverter, photoFiles, crashReporter } = services;
  const queryClient = useQueryClient();
  const userId = useViewerId();
  const { queryKey } = createDraftQuery(services, userId);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const getDraft = () => queryClient.getQueryData(queryKey);

  /** Never rejects: after a failed write the change stays in memory and `hasSaveFailed` is set. */
  async function updateDraft(getChanges: (draft: Draft) => Partial<Draft>) {
    const previous = getDraft();
    // Sign-out clears the cache, and a late change must leave the stored draft intact.
    if (!userId || !previous) return;
    const openChallenge = queryClient.getQueryData(currentChallengeQuery.queryKey)?.challenge;
    const challengeId = hasContent(previous) ? previous.challengeId : (openChallenge?.id ?? null);
    const draft = { ...previous, challengeId, ...getChanges(previous) };
    queryClient.setQueryData(queryKey, draft);
    await saveDraft(userId, draft).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  /** Rejects when the photo cannot be converted or copied. */
  async function addPhoto(photo: SourcePhoto) {
    if (!userId) return;
    const converted = await photoConverter.convertPhoto(photo);
    const path = await photoFiles.savePhoto(userId, converted.uri);
    void updateDraft(({ photos }) => ({ photos: [...photos, { path, key: null }] }));
  }

  async function removePhoto(path: string) {
    await updateDraft(({ photos }) => ({ photos: photos.filter((photo) => photo.path !== path) }));
    await photoFiles.deletePhoto(path).catch(crashReporter.reportError);
  }

  function chooseCover(path: string) {
    return updateDraft(({ photos }) => ({
      photos: [
        ...photos.filter((photo) => photo.path === path),
        ...photos.filter((photo) => photo.path !== path),
      ],
    }));
  }

  function clearDraft() {
    if (!userId) return;
    queryClient.setQueryData(queryKey, EMPTY_DRAFT);
    eraseDraft(services, userId).catch(crashReporter.reportError);
  }

  return { hasSaveFailed, getDraft, updateDraft, addPhoto, removePhoto, chooseCover, clearDraft };
}
