import { defineRoute } from '../../api/define-route.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { createUploadProcessor } from '../../infrastructure/http/upload.js';
import { getContentType, readPhotoFile } from './photo-files.js';
import { processPhoto } from './photo-processing.js';
import { isPhotoPublic, storePhoto } from './photos.js';
import {
  MAX_PHOTO_BYTES,
  photoFileParamsSchema,
  photoSchema,
  photoUploadSchema,
} from './schemas.js';

const processUpload = createUploadProcessor('photo', MAX_PHOTO_BYTES, processPhoto);

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadPhoto',
    summary: 'Upload a JPEG, to attach within 24 hours to a submission or as an avatar',
    access: 'session',
    rateLimit: 'uploadPerUser',
    response: photoSchema,
    status: 201,
    openApi: {
      request: {
        body: { required: true, content: { 'multipart/form-data': { schema: photoUploadSchema } } },
      },
    },
    async handle({ viewer, request, response }, services) {
      return storePhoto(services, viewer.id, await processUpload(request, response));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:key/:size',
    operationId: 'getPhotoFile',
    summary: 'Get a photo: thumbnail (320 px) and feed (1080 px) as WebP, full as JPEG',
    access: 'public',
    params: photoFileParamsSchema,
    openApi: {
      responses: { 200: { description: 'Image', content: { 'image/webp': {}, 'image/jpeg': {} } } },
    },
    async handle({ params: { key, size }, response }, { database, mediaStorage }) {
      if (!(await isPhotoPublic(database, key))) throw createNotFoundError('Photo', key);

      const file = await readPhotoFile(mediaStorage, key, size);
      response.set({
        'Content-Type': getContentType(size),
        // Private, because a shared cache would keep serving a photo after it is hidden.
        'Cache-Control': 'private, max-age=604800, immutable',
      });
      response.send(file);
    },
  }),
];
