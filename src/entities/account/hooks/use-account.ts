import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { queryKeys } from '@/shared/api/query-keys';
import { useViewerId } from '@/shared/session/session-store';
import { fetchAccount } from '../api/account-api';
import { DELETED_USER_ID_KEY } from '../model/account-storage';

export const accountQuery = queryOptions({
  ...persistedQuery,
  queryKey: queryKeys.account,
  queryFn: async () => {
    const account = await fetchAccount();
    // The account exists, so a deletion request that got no response had no effect.
    await AsyncStorage.removeItem(DELETED_USER_ID_KEY);
    return account;
  },
});

export function useAccount() {
  return useQuery({ ...accountQuery, enabled: useViewerId() !== undefined });
}
