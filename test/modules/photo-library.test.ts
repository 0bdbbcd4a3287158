import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from '@/modules/photos/photo-library';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(() => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test('returns at most maxCount photos when the picker ignores the limit', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  expect(await photoLibrary.pickPhotos(2)).toEqual({
    status: 'picked',
    photos: [{ uri: 'a' }, { uri: 'b' }],
  });
});

test('returns no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pickPhotos(4)).toEqual({ status: 'picked', photos: [] });
});

test('reports a denied library', async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await photoLibrary.pickPhotos(4)).toEqual({ status: 'denied' });
});
