import { Paths } from 'expo-file-system';

import { photoFiles } from '@/modules/photos/photo-files';

const mockUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    create() {
      mockUris.add(this.uri);
    }
    async copy(destination) {
      const directoryUri = destination.uri.replace(/\/[^/]+$/, '');
      if (!mockUris.has(directoryUri)) throw new Error('The destination directory does not exist');
      mockUris.add(destination.uri);
    }
    delete() {
      if (!this.exists) throw new Error('The path does not exist');
      for (const uri of mockUris) if (uri.startsWith(this.uri)) mockUris.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

beforeEach(() => {
  mockUris.clear();
  Paths.document = 'file:///documents';
});

const savePhoto = (userId) => photoFiles.savePhoto(userId, 'file:///cache/a.jpg');

test('a saved photo exists', async () => {
  expect(await photoFiles.hasPhoto(await savePhoto('ana'))).toBe(true);
});

test('a saved path follows the documents directory when it moves', async () => {
  const path = await savePhoto('ana');
  Paths.document = 'file:///moved';
  expect(photoFiles.resolveUri(path)).toMatch(/^file:\/\/\/moved\/draft-photos\/ana\/[\w-]+\.jpg$/);
});

test('deleting a photo twice succeeds', async () => {
  const path = await savePhoto('ana');
  await photoFiles.deletePhoto(path);
  await photoFiles.deletePhoto(path);
  expect(await photoFiles.hasPhoto(path)).toBe(false);
});

test("deleting a user's photos keeps those of other users", async () => {
  const paths = [await savePhoto('ana'), await savePhoto('bruno')];
  await photoFiles.deleteUserPhotos('ana');
  expect(await Promise.all(paths.map(photoFiles.hasPhoto))).toEqual([false, true]);
});
