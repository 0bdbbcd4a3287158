import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';
import { currentChallengeQuery } from '@/entities/challenge';
import { storeSubmission } from '@/entities/submission';
import { hasErrorCode } from '@/shared/api/api-error';
import { mutationKeys } from '@/shared/api/mutation-keys';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useServices } from '@/shared/services/services-context';
import { getSession, useViewerId } from '@/shared/session/session-store';
import { submitDraft, type CompleteDraft, type UploadProgress } from '../api/submit-draft';
import type { DraftEditor } from './use-draft-editor';

export type DraftUpload = ReturnType<typeof useSubmitDraft>;

/** Submits the draft and erases it on success. Cancelling or unmounting stops the photo uploads. */
export function useSubmitDraft({ updateDraft, clearDraft }: DraftEditor) {
  const { photoFiles } = useServices();
  const queryClient = useQueryClient();
  const userId = useViewerId();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<UploadProgress>({ photoIndex: 0, fraction: 0 });

  function storePhotoKey(path: string, key: string) {
    return updateDraft(({ photos }) => ({
      photos: photos.map((photo) => (photo.path === path ? { path, key } : photo)),
    }));
  }

  const { mutate, reset, isPending, isSuccess, data, error } = useExclusiveMutation({
    mutationKey: mutationKeys.createSubmission,
    mutationFn: (draft: CompleteDraft) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return submitDraft(draft, { photoFiles, signal, onProgress: setProgress, storePhotoKey });
    },
    onSuccess: (submission) => {
      clearDraft();
      if (getSession()?.userId === userId) cacheNewSubmission(queryClient, submission);
    },
    onError: (cause) => {
      if (hasErrorCode(cause, 'already_submitted', 'challenge_closed')) {
        invalidateContestQueries(queryClient);
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    start: mutate,
    cancel: () => controllerRef.current?.abort(),
    reset,
    /** Stays true after a success, until the screen is replaced. */
    isActive: isPending || isSuccess,
    submission: data,
    /** After a failure, this is where the upload stopped. */
    progress,
    error: isCancel(error) ? null : error,
  };
}

function cacheNewSubmission(queryClient: QueryClient, submission: Schemas['Submission']) {
  storeSubmission(queryClient, submission);
  queryClient.setQueryData(
    currentChallengeQuery.queryKey,
    (current) =>
      current && {
        ...current,
        viewer: { ...current.viewer, submission: { id: submission.id, isHidden: false } },
      },
  );
  invalidateContestQueries(queryClient);
}

function invalidateContestQueries(queryClient: QueryClient) {
  const { currentChallenge, feed, leaderboard, account, profile, history } = queryKeys;
  invalidateKeys(queryClient, currentChallenge, feed, leaderboard, account, profile, history);
}
