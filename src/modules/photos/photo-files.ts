import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/shared/services/types';

declare global {
  // React Native streams such a part from disk; the DOM types know only strings and blobs.
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const getUserPath = (userId: string) => `draft-photos/${userId}`;
const getFile = (relativePath: string) => new File(Paths.document, relativePath);
const getUserDirectory = (userId: string) => new Directory(Paths.document, getUserPath(userId));

function deleteIfPresent(target: File | Directory) {
  if (target.exists) target.delete();
}

export function getFileSize(uri: string): number {
  return new File(uri).size;
}

export const photoFiles: PhotoFiles = {
  async savePhoto(userId, uri) {
    const relativePath = `${getUserPath(userId)}/${randomUUID()}.jpg`;
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(getFile(relativePath));
    return relativePath;
  },
  resolveUri: (relativePath) => getFile(relativePath).uri,
  hasPhoto: async (relativePath) => getFile(relativePath).exists,
  deletePhoto: async (relativePath) => deleteIfPresent(getFile(relativePath)),
  deleteUserPhotos: async (userId) => deleteIfPresent(getUserDirectory(userId)),
  async createUploadBody(uri) {
    const body = new FormData();
    body.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
