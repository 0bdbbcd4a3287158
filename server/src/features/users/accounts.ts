import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import {
  runTransaction,
  type Database,
  type Tables,
  type Transaction,
} from '../../infrastructure/database/database.js';
import { mapDuplicateKeyError } from '../../infrastructure/database/errors.js';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import type { Services } from '../../services.js';
import { attachAvatar, deletePhotos } from '../media/photos.js';
import { lockActiveUser } from '../safety/user-locks.js';
import { isHandleForbidden } from './handles.js';
import type { Account, AccountUpdate } from './schemas.js';

const createHandleTakenError = () => createFieldError('handle_taken', 'handle', 'Already in use');

/** Returns the id of the new user. */
export async function createUser(
  transaction: Transaction,
  values: Omit<Insertable<Tables['users']>, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await transaction
    .insertInto('users')
    .values({ ...values, id })
    .execute();
  await transaction.insertInto('notification_prefs').values({ userId: id }).execute();
  return id;
}

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const { emailVerifiedAt, createdAt, ...user } = await database
    .selectFrom('users')
    .select(['id', 'handle', 'avatarKey', 'email', 'authProvider', 'locale', 'totalPoints'])
    .select(['emailVerifiedAt', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, isEmailVerified: emailVerifiedAt !== null, createdAt: createdAt.toISOString() };
}

export async function updateAccount(
  { database, clock }: Services,
  userId: string,
  update: AccountUpdate,
) {
  await runTransaction(database, async (transaction) => {
    const current = await lockActiveUser(transaction, userId, 'exclusive');
    const { handle, locale, avatarKey = current.avatarKey } = update;
    if (handle && (await isHandleForbidden(transaction, userId, handle)))
      throw createHandleTakenError();
    if (avatarKey !== current.avatarKey) {
      if (avatarKey) await attachAvatar(transaction, userId, avatarKey);
      if (current.avatarKey) await deletePhotos(transaction, [current.avatarKey], clock.now());
    }
    await transaction
      .updateTable('users')
      .set({ handle, locale, avatarKey })
      .where('id', '=', userId)
      .execute()
      .catch(mapDuplicateKeyError(createHandleTakenError));
  });
  return getAccount(database, userId);
}
