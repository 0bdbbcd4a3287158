import { uploadPhoto } from '@/entities/media';
import { hasErrorCode } from '@/shared/api/api-error';
import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';
import type { PhotoFiles } from '@/shared/services/types';
import { matchesSubmission, type DraftPhoto } from '../model/draft';

/** The progress bar keeps the rest for creating the submission, so it never waits at 100%. */
const PHOTOS_PROGRESS_SHARE = 0.9;

/** `fraction` covers the whole submit, from 0 to 1. `photoIndex` is null once all are uploaded. */
export type UploadProgress = { photoIndex: number | null; fraction: number };

export type CompleteDraft = {
  challengeId: string;
  photos: DraftPhoto[];
  ingredients: string;
  ovenType: Schemas['OvenType'];
  description: string | null;
};

type SubmitOptions = {
  photoFiles: PhotoFiles;
  /** Aborts the photo uploads only: a posted submission cannot be recalled. */
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
  /** Stores the server's key for the photo at `path`, so that a retry skips that photo. */
  storePhotoKey: (path: string, key: string) => Promise<void>;
};

/** Uploads the photos that have no key, then creates the submission. Safe to repeat. */
export async function submitDraft(draft: CompleteDraft, options: SubmitOptions) {
  try {
    return await uploadAndCreate(draft, options);
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) throw error;
    // The server deletes unattached uploads after 24 hours, and does not say which key expired.
    const photos = draft.photos.map(({ path }) => ({ path, key: null }));
    return uploadAndCreate({ ...draft, photos }, options);
  }
}

async function uploadAndCreate({ photos, ...fields }: CompleteDraft, options: SubmitOptions) {
  const photoKeys = await uploadMissingPhotos(photos, options);
  options.onProgress({ photoIndex: null, fraction: PHOTOS_PROGRESS_SHARE });
  try {
    return await callApi('post', '/submissions', { body: { ...fields, photoKeys } });
  } catch (error) {
    if (!hasErrorCode(error, 'already_submitted')) throw error;
    // An earlier attempt may have succeeded and lost its response.
    const existing = await fetchOwnSubmission();
    if (existing && matchesSubmission({ ...fields, photoKeys }, existing)) return existing;
    throw error;
  }
}

async function uploadMissingPhotos(
  photos: DraftPhoto[],
  { photoFiles, signal, onProgress, storePhotoKey }: SubmitOptions,
): Promise<string[]> {
  async function uploadAndStoreKey(path: string, photoIndex: number) {
    const reportProgress = (sentFraction: number) =>
      onProgress({
        photoIndex,
        fraction: (PHOTOS_PROGRESS_SHARE * (photoIndex + sentFraction)) / photos.length,
      });
    reportProgress(0);
    const uri = photoFiles.resolveUri(path);
    const { key } = await uploadPhoto(photoFiles, uri, { signal, onProgress: reportProgress });
    await storePhotoKey(path, key);
    return key;
  }

  const keys: string[] = [];
  for (const [photoIndex, { path, key }] of photos.entries()) {
    keys.push(key ?? (await uploadAndStoreKey(path, photoIndex)));
  }
  return keys;
}

/** Returns the viewer's submission of the open week, or null when it is absent or hidden. */
export async function fetchOwnSubmission() {
  const { submission } = (await callApi('get', '/challenges/current')).viewer;
  if (!submission || submission.isHidden) return null;
  return callApi('get', '/submissions/{id}', { path: { id: submission.id } });
}
