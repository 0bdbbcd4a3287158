import { runTransaction } from '../../infrastructure/database/database.js';
import { isDuplicateKeyError } from '../../infrastructure/database/errors.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { IdentityResult } from '../../infrastructure/identity/identity-verifier.js';
import { DEFAULT_LOCALE, type Locale } from '../../locales/locale.js';
import type { Services } from '../../services.js';
import { createUser } from '../users/accounts.js';
import type { AppleAuthRequest, GoogleAuthRequest } from './schemas.js';

/** Identity is (provider, subject): accounts are never linked by email address. */
async function findOrCreateUser(
  { database, clock }: Services,
  authProvider: 'apple' | 'google',
  result: IdentityResult,
  locale: Locale = DEFAULT_LOCALE,
) {
  if (result.status === 'keySetUnavailable') {
    throw new ApiError('service_unavailable', `The keys of ${authProvider} are unavailable`, {
      cause: result.reason,
    });
  }
  if (result.status === 'invalidToken') {
    throw new ApiError('identity_token_invalid', `identityToken: ${result.reason}`);
  }

  const identity = { authProvider, authSubject: result.subject };
  const userQuery = database
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(identity));
  const existingUser = await userQuery.executeTakeFirst();
  if (existingUser) return existingUser.id;

  const now = clock.now();
  // The provider vouches for the user, so no code is required even without an address.
  const values = { ...identity, email: result.email, emailVerifiedAt: now, locale, createdAt: now };
  try {
    return await runTransaction(database, (transaction) => createUser(transaction, values));
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    return (await userQuery.executeTakeFirstOrThrow()).id;
  }
}

/** The token is needed only to revoke it at account deletion, so a failure does not stop sign-in. */
async function storeAppleRefreshToken(
  { database, logger, apple }: Services,
  userId: string,
  authorizationCode: string,
) {
  if (!apple) return;
  try {
    const refreshToken = await apple.tokenClient.exchangeAuthorizationCode(authorizationCode);
    await database
      .updateTable('users')
      .set({ encryptedAppleRefreshToken: await apple.tokenCipher.encryptToken(refreshToken) })
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .execute();
  } catch (error) {
    logger.warn({ error, userId }, 'Apple refresh token was not stored');
  }
}

/** Returns the id of the new or existing user. */
export async function authenticateWithApple(services: Services, request: AppleAuthRequest) {
  const { identityToken, nonce, authorizationCode, locale } = request;
  const result = await services.identityVerifier.verifyAppleToken(identityToken, nonce);
  const userId = await findOrCreateUser(services, 'apple', result, locale);
  await storeAppleRefreshToken(services, userId, authorizationCode);
  return userId;
}

/** Returns the id of the new or existing user. */
export async function authenticateWithGoogle(services: Services, request: GoogleAuthRequest) {
  const result = await services.identityVerifier.verifyGoogleToken(request.identityToken);
  return findOrCreateUser(services, 'google', result, request.locale);
}

export async function revokeAppleToken({ apple, logger }: Services, encryptedRefreshToken: string) {
  const refreshToken = await apple?.tokenCipher
    .decryptToken(encryptedRefreshToken)
    .catch(() => null);
  if (!apple || !refreshToken) {
    logger.error('Apple token was not revoked: APPLE_TOKEN_ENCRYPTION_KEY is unset or has changed');
    return;
  }
  await apple.tokenClient.revokeRefreshToken(refreshToken);
}
