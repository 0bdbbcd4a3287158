import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { MAX_PHOTO_DIMENSION, type Photo, type PhotoSize } from './schemas.js';

export type ProcessedPhoto = Omit<Photo, 'key'> & { files: Record<PhotoSize, Buffer> };

const THUMBHASH_INPUT_DIMENSION = 100;
const THUMBNAIL_DIMENSION = 320;
const FEED_DIMENSION = 1080;
// At a phone's pixel density, quality 75 looks the same and is over a quarter larger.
const WEBP_OPTIONS = { quality: 60, effort: 4 };
// Optimised coding would hold the whole image in memory, to save a few percent of a rarely read file.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

// Uploads are untrusted, so no decoder but JPEG's may see them. The setting is process-wide.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadJpegFile'] });
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw createFieldError('unsupported_image', 'photo', 'Must be a complete JPEG image');
}

function resizeTo(image: Sharp, dimension: number) {
  return image.resize(dimension, dimension, { fit: 'inside', withoutEnlargement: true });
}

/** Returns a pipeline of upright sRGB pixels. sharp writes no metadata unless asked to. */
async function openJpeg(jpeg: Buffer | string) {
  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    const message = `${width} x ${height} px exceeds ${MAX_PHOTO_DIMENSION} px on the long side`;
    throw createFieldError('payload_too_large', 'photo', message);
  }
  return sharp(jpeg, { limitInputPixels: MAX_PHOTO_DIMENSION ** 2 })
    .autoOrient()
    .toColourspace('srgb');
}

/** `jpeg` is the content or a path. The steps run in turn, so a photo takes one thread. */
export async function processPhoto(jpeg: Buffer | string): Promise<ProcessedPhoto> {
  const image = await openJpeg(jpeg);
  const full = await image
    .clone()
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);

  const { data: pixels, info } = await resizeTo(image, FEED_DIMENSION)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const openPixels = () =>
    sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const feed = await openPixels().webp(WEBP_OPTIONS).toBuffer();
  const thumbnail = await resizeTo(openPixels(), THUMBNAIL_DIMENSION).webp(WEBP_OPTIONS).toBuffer();
  const preview = await resizeTo(openPixels(), THUMBHASH_INPUT_DIMENSION)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const thumbhash = rgbaToThumbHash(preview.info.width, preview.info.height, preview.data);
  return {
    width: full.info.width,
    height: full.info.height,
    thumbhash: Buffer.from(thumbhash).toString('base64'),
    files: { thumbnail, feed, full: full.data },
  };
}
