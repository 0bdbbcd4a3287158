import { callApi } from '@/shared/api/call-api';
import { httpClient } from '@/shared/api/http-client';
import type { Schemas } from '@/shared/api/schemas';
import type { Locale } from '@/shared/i18n/locales';
import type { IdentityProvider, IdentityService } from '@/shared/services/types';

export function authenticateWithEmail(body: Schemas['EmailAuthRequest']) {
  return callApi('post', '/auth/email', { body });
}

/** Resolves to `null` when the user cancels the provider's dialog. */
export async function authenticateWithProvider(
  identity: IdentityService,
  provider: IdentityProvider,
  locale: Locale,
) {
  if (provider === 'apple') {
    const credential = await identity.signInWithApple();
    return credential && callApi('post', '/auth/apple', { body: { ...credential, locale } });
  }
  const credential = await identity.signInWithGoogle();
  return credential && callApi('post', '/auth/google', { body: { ...credential, locale } });
}

export function sendVerificationCode() {
  return callApi('post', '/auth/verification-codes');
}

export function verifyEmail(code: string) {
  return callApi('post', '/auth/verification', { body: { code } });
}

export function sendPasswordResetCode(email: string) {
  return callApi('post', '/auth/password-reset-codes', { body: { email } });
}

export function resetPassword(body: Schemas['PasswordResetRequest']) {
  return callApi('post', '/auth/password-reset', { body });
}

/** Bypasses `callApi`, which sends only the current session's token. A 401 means already revoked. */
export async function revokeSession(token: string) {
  await httpClient.delete('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status === 204 || status === 401,
  });
}
