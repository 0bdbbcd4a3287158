import { callApi } from '@/shared/api/call-api';
import type { PhotoFiles } from '@/shared/services/types';

/** Covers the whole request: a 5 MB photo needs 160 s at 250 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

type UploadOptions = {
  signal?: AbortSignal;
  /** Receives the sent fraction of the photo, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** `uri` must be a converted photo: an original still holds its location metadata. */
export async function uploadPhoto(
  photoFiles: PhotoFiles,
  uri: string,
  { signal, onProgress }: UploadOptions = {},
) {
  return callApi('post', '/media', {
    formData: await photoFiles.createUploadBody(uri),
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
