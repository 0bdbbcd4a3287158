import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasErrorCode } from '@/shared/api/api-error';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useServices } from '@/shared/services/services-context';
import { endSession } from '@/shared/session/session-store';
import { deleteOwnAccount } from '../api/account-api';
import { DELETED_USER_ID_KEY, eraseAccountStorage } from '../model/account-storage';

/** Deletes the account on the server, and leaves the device's data for `useDeletionCleanup`. */
export function useAccountDeletion() {
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();
  const recordDeletion = (userId: string) =>
    AsyncStorage.setItem(DELETED_USER_ID_KEY, userId).catch(crashReporter.reportError);

  return useExclusiveMutation({
    mutationFn: (_userId: string) => deleteOwnAccount(),
    onSuccess: async (_response, userId) => {
      await recordDeletion(userId);
      endSession();
    },
    onError: async (error, userId) => {
      if (!hasErrorCode(error, 'offline')) return;
      // The response may have been lost. The refetch either ends the session or drops the record.
      await recordDeletion(userId);
      invalidateKeys(queryClient, queryKeys.account);
    },
  });
}

/**
 * Erases a deleted user's data from the device. Welcome mounts it, because every session ends
 * there. `onDeleted` erases what other entities have stored.
 */
export function useDeletionCleanup(onDeleted: (userId: string) => Promise<void>) {
  const { crashReporter } = useServices();

  const eraseDeletedUser = useEffectEvent(async () => {
    const userId = await AsyncStorage.getItem(DELETED_USER_ID_KEY);
    if (!userId) return;
    await Promise.all([eraseAccountStorage(userId), onDeleted(userId)]);
    await AsyncStorage.removeItem(DELETED_USER_ID_KEY);
  });

  useEffect(() => void eraseDeletedUser().catch(crashReporter.reportError), [crashReporter]);
}
