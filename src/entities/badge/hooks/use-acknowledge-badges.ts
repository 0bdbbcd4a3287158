import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { acknowledgeBadges } from '../api/badge-api';

/** Marks new badges as shown. The request is idempotent. */
export function useAcknowledgeBadges() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: acknowledgeBadges,
    onSuccess: (_, ids) => {
      queryClient.setQueryData<Schemas['CurrentChallenge']>(queryKeys.currentChallenge, (data) => {
        if (!data) return undefined;
        const newBadges = data.viewer.newBadges.filter(({ id }) => !ids.includes(id));
        return { ...data, viewer: { ...data.viewer, newBadges } };
      });
      // The award changed the profile's badges, and possibly its points and ranks.
      invalidateKeys(queryClient, queryKeys.profile, queryKeys.history);
    },
  });
}
