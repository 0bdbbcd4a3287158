import { useEffect } from 'react';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useServices } from '@/shared/services/services-context';
import type { AppServices, SecureStorage } from '@/shared/services/types';
import { endSession, getSession } from '@/shared/session/session-store';
import { deleteAccount } from '../api/account-api';
import { revokeSession } from '../api/auth-api';
import { eraseAccountStorage } from '../model/account-storage';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Signs out without the network, and leaves the token for `useSessionRevocation`. */
export function useSignOut() {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: async () => {
      const token = getSession()?.token;
      if (token) await services.secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
    },
    onError: (error) => services.crashReporter.reportError(error),
    onSettled: () => closeSession(services),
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

/** `onDeleted` runs before the session ends, to erase what other entities keep on the device. */
export function useDeleteAccount(onDeleted: (userId: string) => Promise<unknown>) {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: async (userId: string) => {
      await deleteAccount();
      await Promise.all([eraseAccountStorage(userId), onDeleted(userId)]).catch(
        services.crashReporter.reportError,
      );
      closeSession(services);
    },
  });
}

async function revokeStoredToken(secureStorage: SecureStorage) {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (!token) return;
  await revokeSession(token);
  await secureStorage.deleteItem(UNREVOKED_TOKEN_KEY);
}

function closeSession({ identity, crashReporter }: AppServices) {
  endSession();
  identity.signOut().catch(crashReporter.reportError);
}
