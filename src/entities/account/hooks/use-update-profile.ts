import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { getSession, markProfileComplete } from '@/shared/session/session-store';
import { updateAccount } from '../api/account-api';
import { accountQuery } from './use-account';

const KEYS_WITH_AUTHORS = [
  queryKeys.profile,
  queryKeys.feed,
  queryKeys.submission,
  queryKeys.comments,
  queryKeys.leaderboard,
  queryKeys.currentChallenge,
];

/** Saves the handle and the avatar. The first save completes Profile Setup. */
export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: (update: Omit<Schemas['AccountUpdate'], 'locale'>) => updateAccount(update),
    onSuccess: (account) => {
      if (getSession()?.userId !== account.id) return;
      queryClient.setQueryData(accountQuery.queryKey, account);
      invalidateKeys(queryClient, ...KEYS_WITH_AUTHORS);
      markProfileComplete();
    },
    onError: (error, { handle }) => {
      if (!hasErrorCode(error, 'handle_taken')) return;
      const handleCheck: Schemas['HandleCheck'] = { status: 'taken' };
      queryClient.setQueryData([...queryKeys.handleCheck, handle], handleCheck);
    },
  });
}
