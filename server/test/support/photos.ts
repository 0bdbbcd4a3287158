import { existsSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import { processPhoto } from '../../src/features/media/photo-processing.js';
import { storePhoto } from '../../src/features/media/photos.js';

export function createImage(width = 16, height = 16, background = '#d4502a') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function postPhoto(user, bytes) {
  return user.api.post('/media').attach('photo', bytes, 'a.jpg');
}

export async function uploadPhoto(user, image = createImage()) {
  return (await postPhoto(user, await image.jpeg().toBuffer()).expect(201)).body;
}

let processedPhoto;

/** Encodes the image once per process. */
export function getProcessedPhoto() {
  processedPhoto ??= createImage().jpeg().toBuffer().then(processPhoto);
  return processedPhoto;
}

/** Has the effect of uploadPhoto without the request. */
export async function insertPhoto(server, user) {
  return storePhoto(server.services, user.id, await getProcessedPhoto());
}

/** The server blocks the WebP decoder for the whole process, so it is enabled for this call only. */
export async function downloadPhoto(server, key, size) {
  const { body } = await server.guest.get(`/media/${key}/${size}`).expect(200);
  const operation = ['VipsForeignLoadWebpBuffer'];
  sharp.unblock({ operation });
  try {
    return { metadata: await sharp(body).metadata(), pixels: await sharp(body).raw().toBuffer() };
  } finally {
    sharp.block({ operation });
  }
}

export function listStoredFiles(server) {
  const directory = server.services.config.MEDIA_DIRECTORY;
  if (!existsSync(directory)) return [];
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export async function setAvatar(user, photo) {
  await user.api.patch('/me').send({ avatarKey: photo.key }).expect(200);
  return photo;
}
