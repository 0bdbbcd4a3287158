import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useLocale } from '@/shared/i18n/language-store';
import type { Locale } from '@/shared/i18n/locales';
import { getSession, useViewerId } from '@/shared/session/session-store';
import { updateAccount } from '../api/account-api';
import { getAccountStorageKeys } from '../model/account-storage';

const SERVER_TRANSLATED_KEYS = [
  queryKeys.currentChallenge,
  queryKeys.finishedChallenges,
  queryKeys.leaderboard,
  queryKeys.notifications,
];

/**
 * Keeps the account's locale, in which the server writes themes, pushes and mail, equal to the
 * interface's. A failed update is repeated at the next reconnection or launch.
 */
export function useLocaleSync() {
  const queryClient = useQueryClient();
  const userId = useViewerId();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    // A scope runs updates in order, so the last choice is the one that the server keeps.
    scope: { id: 'locale-sync' },
    mutationFn: (nextLocale: Locale) => syncLocale(queryClient, nextLocale),
  });

  useEffect(() => {
    if (isOnline) mutate(locale);
  }, [userId, locale, isOnline, mutate]);
}

async function syncLocale(queryClient: QueryClient, locale: Locale) {
  const userId = getSession()?.userId;
  if (!userId) return;
  const storageKey = getAccountStorageKeys(userId).syncedLocale;
  if ((await AsyncStorage.getItem(storageKey)) === locale) return;

  // If the response is lost, the server may hold either locale.
  await AsyncStorage.removeItem(storageKey);
  await updateAccount({ locale });
  await AsyncStorage.setItem(storageKey, locale);
  invalidateKeys(queryClient, queryKeys.account, ...SERVER_TRANSLATED_KEYS);
}
