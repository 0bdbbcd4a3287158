import type { PhotoFiles } from '@/shared/services/types';

import { readBlob } from './read-blob';

const STORE_NAME = 'photos';

type StoredPhoto = { path: string; blob: Blob };

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('dev.photoFiles');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  return waitForResult(request);
}

/** Keeps draft photos in IndexedDB, and loads them up front because `resolveUri` is synchronous. */
export async function openBrowserPhotoFiles(): Promise<PhotoFiles> {
  const database = await openDatabase();
  const openStore = () => database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  const photos = await waitForResult<StoredPhoto[]>(openStore().getAll());
  const uriByPath = new Map(photos.map(({ path, blob }) => [path, URL.createObjectURL(blob)]));

  async function deletePhoto(path: string) {
    await waitForResult(openStore().delete(path));
    uriByPath.delete(path);
  }

  return {
    async savePhoto(userId, uri) {
      const path = `${userId}/${crypto.getRandomValues(new Uint32Array(2)).join('-')}.jpg`;
      const blob = await readBlob(uri);
      await waitForResult(openStore().put({ path, blob }));
      uriByPath.set(path, URL.createObjectURL(blob));
      return path;
    },
    resolveUri: (path) => uriByPath.get(path) ?? `blob:${path}`,
    hasPhoto: async (path) => uriByPath.has(path),
    deletePhoto,
    async deleteUserPhotos(userId) {
      const paths = [...uriByPath.keys()].filter((path) => path.startsWith(`${userId}/`));
      await Promise.all(paths.map(deletePhoto));
    },
    async createUploadBody(uri) {
      const body = new FormData();
      body.append('photo', await readBlob(uri), 'photo.jpg');
      return body;
    },
  };
}
