import { randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.js';
import {
  runTransaction,
  type Database,
  type Transaction,
} from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { enqueueJob, enqueueJobs } from '../../jobs/outbox.js';
import type { Services } from '../../services.js';
import { lockActiveUser } from '../safety/user-locks.js';
import { writePhotoFiles } from './photo-files.js';
import type { ProcessedPhoto } from './photo-processing.js';
import type { Photo } from './schemas.js';

const UNATTACHED_LIFETIME_MS = DAY_MS;

export async function storePhoto(
  { database, mediaStorage, clock }: Services,
  ownerId: string,
  { files, ...properties }: ProcessedPhoto,
): Promise<Photo> {
  const photo = { key: randomBytes(16).toString('hex'), ...properties };
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, UNATTACHED_LIFETIME_MS);

  // The row and its expiry come first, so a failure while writing leaves no orphaned file.
  await runTransaction(database, async (transaction) => {
    await lockActiveUser(transaction, ownerId);
    await transaction
      .insertInto('photos')
      .values({ ...photo, ownerId, createdAt })
      .execute();
    await enqueueJob(transaction, 'expireUpload', { key: photo.key }, expiresAt);
  });
  await writePhotoFiles(mediaStorage, photo.key, files);
  return photo;
}

/** Returns the owner's unattached photos in the order of `keys`, or throws for `fieldName`. */
export async function lockUnattachedPhotos(
  transaction: Transaction,
  ownerId: string,
  keys: string[],
  fieldName: string,
): Promise<Photo[]> {
  const photos = await transaction
    .selectFrom('photos')
    .select(['key', 'width', 'height', 'thumbhash'])
    .where('key', 'in', keys)
    .where('ownerId', '=', ownerId)
    .where('isAttached', '=', false)
    .forUpdate()
    .execute();

  return keys.map((key) => {
    const photo = photos.find((candidate) => candidate.key === key);
    if (photo) return photo;
    throw createFieldError('media_not_found', fieldName, `No unattached upload has the key ${key}`);
  });
}

export async function markPhotosAttached(
  transaction: Transaction,
  keys: string[],
  submissionId: string | null,
) {
  await transaction
    .updateTable('photos')
    .set({ isAttached: true, submissionId })
    .where('key', 'in', keys)
    .execute();
}

export async function attachAvatar(transaction: Transaction, ownerId: string, key: string) {
  await lockUnattachedPhotos(transaction, ownerId, [key], 'avatarKey');
  await markPhotosAttached(transaction, [key], null);
}

/** The URLs answer 404 from the commit on; the files follow through the outbox. */
export async function deletePhotos(transaction: Transaction, keys: string[], now: Date) {
  if (keys.length === 0) return;
  await transaction.deleteFrom('photos').where('key', 'in', keys).execute();
  const payloads = keys.map((key) => ({ key }));
  await enqueueJobs(transaction, 'deletePhotoFiles', payloads, now);
}

export async function expireUpload({ database, clock }: Services, key: string) {
  await runTransaction(database, async (transaction) => {
    const photo = await transaction
      .selectFrom('photos')
      .select('isAttached')
      .where('key', '=', key)
      .forUpdate()
      .executeTakeFirst();
    // Without a row the files may still exist: an account deletion can precede their writing.
    if (!photo?.isAttached) await deletePhotos(transaction, [key], clock.now());
  });
}

const selectPhotoState = prepareQuery((database, bind: Bind<{ key: string }>) =>
  database
    .selectFrom('photos')
    .leftJoin('submissions', 'submissions.id', 'photos.submissionId')
    .select('submissions.hidden')
    .where('key', '=', bind('key')),
);

/** False for an unknown key and for a photo of a hidden submission. */
export async function isPhotoPublic(database: Database, key: string) {
  const [photo] = (await selectPhotoState(database, { key })).rows;
  return photo !== undefined && !photo.hidden;
}
