import { deletePhotoFiles } from '../features/media/photo-files.js';
import { expireUpload } from '../features/media/photos.js';
import type { Services } from '../services.js';
import type { JobKind, JobPayload } from './outbox.js';

/**
 * A job runs at least once, so a handler must be idempotent. It is retried until the handler
 * returns: on a permanent failure, log and return.
 */
export const jobHandlers: {
  [Kind in JobKind]: (services: Services, payload: JobPayload<Kind>) => Promise<void>;
} = {
  deletePhotoFiles: ({ mediaStorage }, { key }) => deletePhotoFiles(mediaStorage, key),
  expireUpload: (services, { key }) => expireUpload(services, key),
};
