import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { MAX_PHOTO_DIMENSION, type Photo, type PhotoSize } from './schemas.js';

export type ProcessedPhoto = Omit<Photo, 'key'> & { files: Record<PhotoSize, Buffer> };

const THUMBHASH_INPUT_DIMENSION = 100;
const THUMBNAIL_DIMENSION = 320;
const FEED_DIMENSION = 1080;
const WEBP_OPTIONS = { quality: 75, effort: 2 };

// Uploads are untrusted, so no decoder but JPEG's may see them. The setting is process-wide.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw createFieldError('unsupported_image', 'photo', 'Must be a complete JPEG image');
}

/** Returns upright sRGB pixels. Encoding from pixels is what drops all metadata. */
async function decodeJpeg(jpeg: Buffer) {
  if (jpeg.length === 0) throwUnsupportedImage();

  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    const message = `${width} x ${height} px exceeds ${MAX_PHOTO_DIMENSION} px on the long side`;
    throw createFieldError('payload_too_large', 'photo', message);
  }

  return sharp(jpeg, { limitInputPixels: MAX_PHOTO_DIMENSION ** 2 })
    .autoOrient()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);
}

export async function processPhoto(jpeg: Buffer): Promise<ProcessedPhoto> {
  const { data: pixels, info } = await decodeJpeg(jpeg);
  const { width, height, channels } = info;
  const resizeTo = (dimension: number) =>
    sharp(pixels, { raw: { width, height, channels } }).resize(dimension, dimension, {
      fit: 'inside',
      withoutEnlargement: true,
    });

  const [thumbnail, feed, full, preview] = await Promise.all([
    resizeTo(THUMBNAIL_DIMENSION).webp(WEBP_OPTIONS).toBuffer(),
    resizeTo(FEED_DIMENSION).webp(WEBP_OPTIONS).toBuffer(),
    resizeTo(MAX_PHOTO_DIMENSION).jpeg({ quality: 85 }).toBuffer(),
    resizeTo(THUMBHASH_INPUT_DIMENSION).ensureAlpha().raw().toBuffer({ resolveWithObject: true }),
  ]);
  const thumbhash = rgbaToThumbHash(preview.info.width, preview.info.height, preview.data);
  return {
    width,
    height,
    thumbhash: Buffer.from(thumbhash).toString('base64'),
    files: { thumbnail, feed, full },
  };
}
