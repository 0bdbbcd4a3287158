import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiError, hasErrorCode, type ApiErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useLocale } from '@/shared/i18n/language-store';
import { useServices } from '@/shared/services/services-context';
import type { IdentityProvider } from '@/shared/services/types';
import { startSession } from '@/shared/session/session-store';
import {
  authenticateWithEmail,
  authenticateWithProvider,
  resetPassword,
  sendPasswordResetCode,
} from '../api/credential-api';
import { getAccountStorageKeys } from '../model/account-storage';
import { accountQuery } from './use-account';

type Credentials = { email: string; password: string };

export function useEmailAuth() {
  const locale = useLocale();
  return useCredentialsMutation(
    (request: Schemas['EmailAuthRequest']) => authenticateWithEmail({ ...request, locale }),
    'email_taken',
  );
}

export function useResetPassword() {
  return useCredentialsMutation(resetPassword, 'code_invalid');
}

export function useSendPasswordResetCode() {
  return useExclusiveMutation({ mutationFn: sendPasswordResetCode });
}

/** A cancelled dialog is a success that starts no session. */
export function useProviderSignIn() {
  const { identity, crashReporter } = useServices();
  const locale = useLocale();
  const openSession = useOpenSession();
  return useExclusiveMutation({
    mutationFn: (provider: IdentityProvider) =>
      authenticateWithProvider(identity, provider, locale),
    onSuccess: (session) => session && openSession(session),
    onError: (error) => {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
    },
  });
}

/**
 * Starts a session with `sendRequest`. A request whose response was lost may have succeeded, and
 * its repeat then fails with `repeatErrorCode`: in that case the credentials sign in instead.
 */
function useCredentialsMutation<Request extends Credentials>(
  sendRequest: (request: Request) => Promise<Schemas['Session']>,
  repeatErrorCode: ApiErrorCode,
) {
  const hasLostResponse = useRef(false);
  const openSession = useOpenSession();

  async function authenticate(request: Request) {
    try {
      return await sendRequest(request);
    } catch (error) {
      if (hasErrorCode(error, 'offline')) hasLostResponse.current = true;
      if (!hasLostResponse.current || !hasErrorCode(error, repeatErrorCode)) throw error;
      const { email, password } = request;
      return authenticateWithEmail({ authMode: 'signIn', email, password }).catch(() => {
        throw error;
      });
    }
  }
  return useExclusiveMutation({ mutationFn: authenticate, onSuccess: openSession });
}

function useOpenSession() {
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();

  return async (session: Schemas['Session']) => {
    const { user } = session;
    await AsyncStorage.setItem(getAccountStorageKeys(user.id).syncedLocale, user.locale).catch(
      crashReporter.reportError,
    );
    startSession(session);
    // After `startSession`, which clears the cache. `setQueryData` would not mark it as persisted.
    await queryClient.query({ ...accountQuery, initialData: user });
  };
}
