import { mailCode } from '../features/auth/email-codes.js';
import { revokeAppleToken } from '../features/auth/provider-accounts.js';
import { deletePhotoFiles } from '../features/media/photo-files.js';
import { expireUpload } from '../features/media/photos.js';
import { announceToBatch } from '../features/notifications/announcements.js';
import { sendPushes } from '../features/notifications/pushes.js';
import { pushVotes } from '../features/notifications/vote-pushes.js';
import type { Services } from '../services.js';
import type { JobKind, JobPayload } from './outbox.js';

/**
 * A job runs at least once, so a handler must be idempotent. It is retried for about two
 * weeks: on a permanent failure, log and return.
 */
export const jobHandlers: {
  [Kind in JobKind]: (services: Services, payload: JobPayload<Kind>) => Promise<void>;
} = {
  deletePhotoFiles: ({ mediaStorage }, { key }) => deletePhotoFiles(mediaStorage, key),
  expireUpload: (services, { key }) => expireUpload(services, key),
  revokeAppleToken: (services, payload) =>
    revokeAppleToken(services, payload.encryptedRefreshToken),
  mailCode: (services, { codeId }) => mailCode(services, codeId),
  pushVotes: (services, { notificationId }) => pushVotes(services, notificationId),
  pushComment: (services, { notificationId }) => sendPushes(services, [notificationId]),
  announce: announceToBatch,
  pushAnnouncements: (services, { notificationIds }) => sendPushes(services, notificationIds),
};
