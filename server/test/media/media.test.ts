import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test, vi } from 'vitest';
import { MAX_PHOTO_BYTES, PHOTO_SIZES } from '../../src/features/media/schemas.js';
import { DAY_MS } from '../../src/infrastructure/clock.js';
import { countRows, expectProblem } from '../support/assertions.js';
import { createSubmission, postSubmission } from '../support/contest.js';
import {
  createImage,
  downloadPhoto,
  listStoredFiles,
  postPhoto,
  uploadPhoto,
} from '../support/photos.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

const createRawImage = (pixels, width, height) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

async function describeSizes(key) {
  const descriptions = [];
  for (const size of PHOTO_SIZES) {
    const { format, width, height } = (await downloadPhoto(server, key, size)).metadata;
    descriptions.push(`${format} ${width}x${height}`);
  }
  return descriptions;
}

describe('processing', () => {
  test('serves a panorama whole in three sizes', async () => {
    const { key } = await uploadPhoto(await createUser(server), createImage(2048, 341));

    expect(await describeSizes(key)).toEqual(['webp 320x53', 'webp 1080x180', 'jpeg 2048x341']);
  });

  test('does not enlarge a small photo', async () => {
    const { key } = await uploadPhoto(await createUser(server), createImage(300, 200));

    expect(await describeSizes(key)).toEqual(['webp 300x200', 'webp 300x200', 'jpeg 300x200']);
  });

  test.each(PHOTO_SIZES)('turns EXIF orientation 6 upright in %s', async (size) => {
    // The stored top half is white. A clockwise quarter turn moves it to the right.
    const stored = Buffer.alloc(80 * 40 * 3).fill(255, 0, 80 * 20 * 3);
    const image = createRawImage(stored, 80, 40).withMetadata({ orientation: 6 });
    const photo = await uploadPhoto(await createUser(server), image);

    const { metadata, pixels } = await downloadPhoto(server, photo.key, size);
    expect([photo.width, photo.height, metadata.width, metadata.height]).toEqual([40, 80, 40, 80]);
    expect(pixels[0]).toBeLessThan(20);
    expect(pixels[39 * 3]).toBeGreaterThan(235);
  });

  test.each(PHOTO_SIZES)('strips the GPS position and all other metadata from %s', async (size) => {
    const gps = { GPSLatitudeRef: 'N', GPSLatitude: '40/1 51/1 0/1' };
    const image = createImage().withExif({ IFD3: gps }).withIccProfile('p3');
    const { key } = await uploadPhoto(await createUser(server), image);

    const { exif, icc, xmp, iptc } = (await downloadPhoto(server, key, size)).metadata;
    expect([exif, icc, xmp, iptc].filter(Boolean)).toEqual([]);
  });

  test.each(['cmyk', 'b-w'])('converts the colour space %s to sRGB', async (space) => {
    const { key } = await uploadPhoto(await createUser(server), createImage().toColourspace(space));

    expect((await downloadPhoto(server, key, 'full')).metadata.space).toBe('srgb');
  });

  test("returns a ThumbHash of the photo's colour", async () => {
    const { thumbhash } = await uploadPhoto(await createUser(server), createImage(64, 64, '#f00'));

    const { r, g } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
    expect([r, g]).toEqual([expect.closeTo(1, 1), expect.closeTo(0, 1)]);
  });
});

describe('refused uploads store nothing', () => {
  async function createTruncatedJpeg() {
    const jpeg = await createRawImage(randomBytes(200 * 200 * 3), 200, 200)
      .jpeg()
      .toBuffer();
    return jpeg.subarray(0, jpeg.length / 2);
  }

  test.each([
    [
      'HEIC named a.jpg',
      415,
      'unsupported_image',
      () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    ],
    ['PNG', 415, 'unsupported_image', () => createImage().png().toBuffer()],
    ['a truncated JPEG', 415, 'unsupported_image', createTruncatedJpeg],
    ['an empty file', 415, 'unsupported_image', () => Buffer.alloc(0)],
    ['2049 px', 413, 'payload_too_large', () => createImage(2049, 8).jpeg().toBuffer()],
    ['more than 5 MB', 413, 'payload_too_large', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ])('%s', async (_name, status, code, createBytes) => {
    const response = await postPhoto(await createUser(server), await createBytes());

    expectProblem(response, status, code, 'photo');
    expect(await countRows(server, 'photos')).toBe(0);
    expect(listStoredFiles(server)).toEqual([]);
  });
});

test('accepts a JPEG of exactly 5 MB', async () => {
  const jpeg = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_PHOTO_BYTES);

  await postPhoto(await createUser(server), jpeg).expect(201);
});

test.each([
  ['no body', (request) => request],
  ['another field name', (request) => request.attach('file', Buffer.from('x'), 'a.jpg')],
  [
    'broken multipart',
    (request) => request.type('multipart/form-data; boundary=x').send('--x\r\n'),
  ],
])('an upload with %s names the photo field', async (_name, addBody) => {
  const user = await createUser(server);

  expectProblem(await addBody(user.api.post('/media')), 400, 'validation_failed', 'photo');
});

test('a storage failure answers 503', async () => {
  const user = await createUser(server);
  vi.spyOn(server.services.mediaStorage, 'put').mockRejectedValueOnce(new Error('ENOSPC'));

  const response = await postPhoto(user, await createImage().jpeg().toBuffer());

  expectProblem(response, 503, 'service_unavailable');
});

describe('after 24 hours', () => {
  test('an unattached upload is deleted', async () => {
    const user = await createUser(server);
    const { key } = await uploadPhoto(user);
    server.clock.advance(DAY_MS - 1);
    await server.runJobs();
    expect(listStoredFiles(server)).toHaveLength(3);

    server.clock.advance(1);
    await server.runJobs();

    expect(listStoredFiles(server)).toEqual([]);
    expectProblem(await postSubmission(user, { photoKeys: [key] }), 400, 'media_not_found');
  });

  test('an attached photo stays', async () => {
    const { photos } = await createSubmission(await createUser(server));

    server.clock.advance(DAY_MS);
    await server.runJobs();

    await server.guest.get(`/media/${photos[0].key}/feed`).expect(200);
  });
});
