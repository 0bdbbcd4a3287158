import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useServices } from '@/shared/services/services-context';
import type { SecureStorage } from '@/shared/services/types';
import { endSession, getSession } from '@/shared/session/session-store';
import { revokeSession } from '../api/credential-api';
import { DELETED_USER_ID_KEY } from '../model/account-storage';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Signs out without the network, and leaves the token for `useSessionRevocation`. */
export function useSignOut() {
  const { secureStorage, crashReporter } = useServices();
  return useExclusiveMutation({
    mutationFn: async () => {
      const token = getSession()?.token;
      if (token) await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
      // Only the server can confirm a deletion, so a sign-out keeps the user's data.
      await AsyncStorage.removeItem(DELETED_USER_ID_KEY);
    },
    onError: (error) => crashReporter.reportError(error),
    onSettled: endSession,
  });
}

/**
 * Revokes the last signed-out session whenever the app is online. Welcome mounts it: every
 * sign-out leads there, and the next sign-in needs the network and starts there.
 */
export function useSessionRevocation() {
  const { secureStorage } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After a failure the token stays stored, for the next reconnection or launch.
    if (isOnline) revokeStoredToken(secureStorage).catch(() => undefined);
  }, [isOnline, secureStorage]);
}

async function revokeStoredToken(secureStorage: SecureStorage) {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (!token) return;
  await revokeSession(token);
  await secureStorage.deleteItem(UNREVOKED_TOKEN_KEY);
}
