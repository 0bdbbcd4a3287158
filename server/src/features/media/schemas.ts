import { z } from 'zod';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_DIMENSION = 2048;
export const PHOTO_SIZES = ['thumbnail', 'feed', 'full'] as const;

export const photoKeySchema = z.string().regex(/^[0-9a-f]{32}$/, 'Must be a key from POST /media');

export const photoFileParamsSchema = z.object({ key: photoKeySchema, size: z.enum(PHOTO_SIZES) });

export const photoSchema = z
  .object({
    key: z.string(),
    width: z.int(),
    height: z.int(),
    thumbhash: z.string().describe('ThumbHash placeholder in base64'),
  })
  .meta({ id: 'Photo' });

export const photoUploadSchema = z
  .object({
    photo: z.string().meta({
      format: 'binary',
      contentMediaType: 'image/jpeg',
      'x-max-bytes': MAX_PHOTO_BYTES,
      'x-max-dimension': MAX_PHOTO_DIMENSION,
    }),
  })
  .meta({ id: 'PhotoUpload' });

export type Photo = z.output<typeof photoSchema>;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Reads submissions.photosJson, which only this server writes. */
export function parsePhotos(photosJson: string) {
  return JSON.parse(photosJson) as Photo[];
}

export function parseCoverPhoto(photosJson: string) {
  return parsePhotos(photosJson)[0] ?? null;
}
