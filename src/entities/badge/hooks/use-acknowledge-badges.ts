import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { acknowledgeBadges } from '../api/badge-api';

/** Marks new badges as shown. The request is idempotent. */
export function useAcknowledgeBadges() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: acknowledgeBadges,
    // The award changed the profile's badges, and possibly its points and ranks.
    onSuccess: () => invalidateKeys(queryClient, queryKeys.profile, queryKeys.history),
  });
}
