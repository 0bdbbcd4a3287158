import { queryOptions, useQuery } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { queryKeys } from '@/shared/api/query-keys';
import { useViewerId } from '@/shared/session/session-store';
import { fetchAccount } from '../api/account-api';

export const accountQuery = queryOptions({
  ...persistedQuery,
  queryKey: queryKeys.account,
  queryFn: fetchAccount,
});

export function useAccount() {
  return useQuery({ ...accountQuery, enabled: useViewerId() !== undefined });
}
