import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { transformPages } from '@/shared/api/pagination';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { blockUser, unblockUser } from '../api/block-api';
import { BLOCK_DEPENDENT_KEYS, removeUserContent } from '../model/block-cache';

export function useBlockUser() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: blockUser,
    onSuccess: async (_, userId) => {
      await removeUserContent(queryClient, userId);
      invalidateKeys(queryClient, ...BLOCK_DEPENDENT_KEYS);
    },
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: unblockUser,
    onSuccess: (_, userId) => {
      queryClient.setQueryData<InfiniteData<Schemas['BlockedUserList']>>(
        queryKeys.blockedUsers,
        (data) => transformPages(data, (users) => users.filter(({ id }) => id !== userId)),
      );
      invalidateKeys(queryClient, ...BLOCK_DEPENDENT_KEYS);
    },
  });
}
