import { useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { markNotificationsRead } from '../api/notification-api';
import { markCachedNotificationsRead } from '../model/notification-cache';

/** Optimistically marks `{ ids }` as read, or every notification for `{}`. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: markNotificationsRead,
    onMutate: async ({ ids }) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.notifications });
      return { rollBack: markCachedNotificationsRead(queryClient, ids) };
    },
    onError: (_error, _selection, context) => context?.rollBack(),
    onSettled: () =>
      invalidateKeys(queryClient, queryKeys.notifications, queryKeys.currentChallenge),
  });
}
