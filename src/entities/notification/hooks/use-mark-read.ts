import {
  mutationOptions,
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { markNotificationsRead } from '../api/notification-api';
import { markCachedNotificationsRead } from '../model/notification-cache';

/** Marks `{ ids }` as read. Not exclusive: a second row can be opened while a request is pending. */
export function useMarkRead() {
  return useMutation(createOptimisticOptions(useQueryClient()));
}

/** Call `mutate({})`: a request without `ids` selects every notification. */
export function useMarkAllRead() {
  return useExclusiveMutation(createOptimisticOptions(useQueryClient()));
}

function createOptimisticOptions(queryClient: QueryClient) {
  return mutationOptions({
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
