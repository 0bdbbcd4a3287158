import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoConverter } from '@/modules/photos/photo-converter';
import { INPUT_LIMITS } from '@/shared/input-limits';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The next photo decodes to this size. A saved file's URI names its format and quality. */
function mockDecodedPhoto(width, height) {
  let size = { width, height };
  const release = jest.fn();
  const context = {
    release,
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => {
      const renderedSize = size;
      const saveAsync = async ({ format, compress }) => ({
        ...renderedSize,
        uri: `${format}-${compress}`,
      });
      return { ...renderedSize, release, saveAsync };
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function convertPhoto(getFileSize = () => 1000) {
  return createPhotoConverter(getFileSize).convertPhoto({ uri: 'file:///a.jpg' });
}

test.each([
  ['a landscape photo', 4032, 3024, 2048, 1536],
  ['a portrait photo', 3024, 4032, 1536, 2048],
  ['a panorama', 12000, 2000, 2048, 341],
  ['a one-pixel strip', 9000, 1, 2048, 1],
])('scales %s to 2048 px on its long side', async (_, sourceWidth, sourceHeight, width, height) => {
  mockDecodedPhoto(sourceWidth, sourceHeight);
  expect(await convertPhoto()).toMatchObject({ width, height });
});

test('does not enlarge a small photo', async () => {
  mockDecodedPhoto(300, 200);
  expect(await convertPhoto()).toMatchObject({ width: 300, height: 200 });
});

test('re-encodes a file named .jpg that is already within the limits', async () => {
  mockDecodedPhoto(300, 200);
  expect((await convertPhoto()).uri).toBe('jpeg-0.85');
});

test('lowers the quality until the file fits the byte limit', async () => {
  mockDecodedPhoto(2048, 2048);
  const getFileSize = (uri) => INPUT_LIMITS.photoBytes + (uri === 'jpeg-0.85' ? 1 : 0);
  expect((await convertPhoto(getFileSize)).uri).toBe('jpeg-0.7');
});

test('rejects when no quality fits the byte limit', async () => {
  mockDecodedPhoto(2048, 2048);
  await expect(convertPhoto(() => INPUT_LIMITS.photoBytes + 1)).rejects.toThrow('lowest quality');
});

test('rejects a photo that cannot be decoded', async () => {
  mockDecodedPhoto(300, 200).renderAsync.mockRejectedValue(new Error('Cannot decode'));
  await expect(convertPhoto()).rejects.toThrow('Cannot decode');
});

test('releases both decoded images and the context', async () => {
  const context = mockDecodedPhoto(4032, 3024);
  await convertPhoto();
  expect(context.release).toHaveBeenCalledTimes(3);
});
