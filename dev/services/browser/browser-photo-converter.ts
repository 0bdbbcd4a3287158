import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoConverter } from '@/modules/photos/photo-converter';
import type { PhotoConverter } from '@/shared/services/types';

import { readBlob } from './read-blob';

const converter = createPhotoConverter(async (uri) => (await readBlob(uri)).size);

/** A canvas encodes transparency as black. The `extent` action exists only in the browser. */
async function fillTransparency(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
  return image.saveAsync({ compress: 1 });
}

export const browserPhotoConverter: PhotoConverter = {
  convertPhoto: async ({ uri }) => converter.convertPhoto(await fillTransparency(uri)),
};
