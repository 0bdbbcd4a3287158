import { hash, verify } from '@node-rs/argon2';
import validator from 'validator';
import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { mapDuplicateKeyError } from '../../infrastructure/database/errors.js';
import { LOCK_CLAUSES } from '../../infrastructure/database/locks.js';
import { ApiError, createFieldError } from '../../infrastructure/http/api-error.js';
import type { Locale } from '../../locales/locale.js';
import type { Services } from '../../services.js';
import { createUser } from '../users/accounts.js';
import { issueCode } from './email-codes.js';
import { startSession } from './sessions.js';

type Credentials = { email: string; password: string };

const createCredentialsError = () =>
  new ApiError('invalid_credentials', 'The email or the password is incorrect');

/** Maps the aliases of one mailbox to one value, so that one mailbox is one voter. */
export function getCanonicalEmail(email: string) {
  return validator.normalizeEmail(email) || email;
}

export function findEmailUser(database: Database, email: string) {
  return database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('authProvider', '=', 'email')
    .where('authSubject', '=', getCanonicalEmail(email))
    .executeTakeFirst();
}

/** Mails a verification code, and returns the id of the new user. */
export async function signUpWithEmail(
  { database, clock }: Services,
  { email, password }: Credentials,
  locale: Locale,
) {
  // The library's default algorithm is argon2id.
  const passwordHash = await hash(password);
  return runTransaction(database, async (transaction) => {
    const createdAt = clock.now();
    const userId = await createUser(transaction, {
      authProvider: 'email',
      authSubject: getCanonicalEmail(email),
      email,
      passwordHash,
      locale,
      createdAt,
    });
    await issueCode(transaction, { userId, purpose: 'verification' }, createdAt);
    return userId;
  }).catch(mapDuplicateKeyError(() => createFieldError('email_taken', 'email', 'Already in use')));
}

export async function signInWithEmail(services: Services, { email, password }: Credentials) {
  const user = await findEmailUser(services.database, email);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw createCredentialsError();
  }

  return runTransaction(services.database, async (transaction) => {
    // A password reset during the verification would not have revoked this session.
    await transaction
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ id: user.id, passwordHash: user.passwordHash }))
      .modifyEnd(LOCK_CLAUSES.shared)
      .executeTakeFirstOrThrow(createCredentialsError);
    return startSession({ ...services, database: transaction }, user.id);
  });
}
