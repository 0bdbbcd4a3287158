import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { INPUT_LIMITS } from '@/shared/input-limits';
import type { ConvertedPhoto, PhotoConverter } from '@/shared/services/types';

type Size = { width: number; height: number };
type GetFileSize = (uri: string) => number | Promise<number>;

const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

function fitToLongSide({ width, height }: Size): Size {
  const scale = Math.min(1, INPUT_LIMITS.photoLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function saveWithinByteLimit(
  image: ImageRef,
  getFileSize: GetFileSize,
): Promise<ConvertedPhoto> {
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await getFileSize(uri)) <= INPUT_LIMITS.photoBytes) return { uri, width, height };
  }
  throw new Error(`The JPEG exceeds ${INPUT_LIMITS.photoBytes} bytes at the lowest quality`);
}

/** Always re-encodes, even a small JPEG, because that is what removes the location metadata. */
export function createPhotoConverter(getFileSize: GetFileSize): PhotoConverter {
  return {
    async convertPhoto({ uri }) {
      const context = ImageManipulator.manipulate(uri);
      let original: ImageRef | undefined;
      let resized: ImageRef | undefined;
      try {
        // Only the decoded image has dimensions that account for the EXIF orientation.
        original = await context.renderAsync();
        resized = await context.resize(fitToLongSide(original)).renderAsync();
        return await saveWithinByteLimit(resized, getFileSize);
      } finally {
        // A decoded 48-megapixel photo holds about 190 MB, too much to leave to garbage collection.
        original?.release();
        resized?.release();
        context.release();
      }
    },
  };
}
