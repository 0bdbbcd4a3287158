import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { fetchNotificationPrefs, updateNotificationPrefs } from '../api/notification-api';

const UPDATE_KEY = ['update-notification-prefs'];

/** `prefs` is the stored preferences with each pending update applied, so a failure rolls back. */
export function useNotificationPrefs() {
  const query = useQuery({
    queryKey: queryKeys.notificationPrefs,
    queryFn: fetchNotificationPrefs,
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey: UPDATE_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const prefs: Schemas['NotificationPrefs'] | undefined =
    query.data && Object.assign({}, query.data, ...pendingUpdates);
  return { query, prefs };
}

export function useUpdateNotificationPrefs(onError: (error: Error) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPDATE_KEY,
    // One scope sends the updates in order, so the last press wins.
    scope: { id: 'notification-prefs' },
    mutationFn: updateNotificationPrefs,
    onSuccess: (prefs) => queryClient.setQueryData(queryKeys.notificationPrefs, prefs),
    onError: (error) => {
      onError(error);
      // The update may have been stored although its response was lost.
      invalidateKeys(queryClient, queryKeys.notificationPrefs);
    },
  });
}
