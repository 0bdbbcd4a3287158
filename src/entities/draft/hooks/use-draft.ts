import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/api/query-keys';
import { useServices } from '@/shared/services/services-context';
import type { AppServices } from '@/shared/services/types';
import { useViewerId } from '@/shared/session/session-store';
import { loadDraft } from '../api/draft-storage';
import { hasContent } from '../model/draft';

/** Reads the device once per session. From then on the cached draft is the source of truth. */
export function createDraftQuery(services: AppServices, userId: string | undefined) {
  return queryOptions({
    queryKey: [...queryKeys.draft, userId],
    queryFn: userId ? () => loadDraft(services, userId) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** The signed-in user's draft, which is empty until they start one. */
export function useDraft() {
  return useQuery(createDraftQuery(useServices(), useViewerId()));
}

export function useHasDraft(): boolean {
  const query = createDraftQuery(useServices(), useViewerId());
  return useQuery({ ...query, select: hasContent }).data ?? false;
}
