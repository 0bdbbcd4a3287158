import { ApiError } from '../../infrastructure/http/api-error.js';
import type { MediaStorage } from '../../infrastructure/media-storage.js';
import { PHOTO_SIZES, type PhotoSize } from './schemas.js';

export const PHOTO_PATH_PREFIX = 'photos';

const FORMATS: Record<PhotoSize, string> = { thumbnail: 'webp', feed: 'webp', full: 'jpeg' };

export function getContentType(size: PhotoSize) {
  return `image/${FORMATS[size]}`;
}

/** The first two characters of the key spread the files over 256 directories. */
function getPath(key: string, size: PhotoSize) {
  return `${PHOTO_PATH_PREFIX}/${key.slice(0, 2)}/${key}-${size}.${FORMATS[size]}`;
}

function throwStorageUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The photo storage is unavailable', { cause });
}

export async function writePhotoFiles(
  storage: MediaStorage,
  key: string,
  files: Record<PhotoSize, Buffer>,
) {
  const writes = PHOTO_SIZES.map((size) =>
    storage.put(getPath(key, size), files[size], { contentType: getContentType(size) }),
  );
  await Promise.all(writes).catch(throwStorageUnavailable);
}

export function readPhotoFile(storage: MediaStorage, key: string, size: PhotoSize) {
  return storage.getBytes(getPath(key, size)).catch(throwStorageUnavailable);
}

export async function deletePhotoFiles(storage: MediaStorage, key: string) {
  await Promise.all(PHOTO_SIZES.map((size) => storage.delete(getPath(key, size))));
}
