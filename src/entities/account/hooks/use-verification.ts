import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { fetchAccount } from '../api/account-api';
import { sendVerificationCode, verifyEmail } from '../api/credential-api';
import { getAccountStorageKeys } from '../model/account-storage';
import { accountQuery } from './use-account';

/** A code lasts 15 minutes. The other 5 are left for finding the mail and typing. */
const MAX_REUSED_CODE_AGE_MS = 10 * 60 * 1000;

/**
 * Mails a code, which invalidates the previous one. `ifStale` sends none while the previous one is
 * fresh. Resolves to the time at which the valid code was sent, on the device's clock.
 * `clockOffsetMs` is the server's time minus the device's.
 */
export function useSendVerificationCode(clockOffsetMs: number) {
  const queryClient = useQueryClient();

  async function sendCode(condition: 'always' | 'ifStale'): Promise<number> {
    const account = queryClient.getQueryData(accountQuery.queryKey) ?? (await fetchAccount());
    const storageKey = getAccountStorageKeys(account.id).codeSentAt;
    const signUpTime = Date.parse(account.createdAt) - clockOffsetMs;
    const lastSentAt = Number((await AsyncStorage.getItem(storageKey)) ?? signUpTime);
    const isFresh = Math.abs(Date.now() - lastSentAt) < MAX_REUSED_CODE_AGE_MS;
    if (condition === 'ifStale' && isFresh) return lastSentAt;

    await sendVerificationCode();
    const sentAt = Date.now();
    await AsyncStorage.setItem(storageKey, String(sentAt));
    return sentAt;
  }
  return useExclusiveMutation({ mutationFn: sendCode });
}

export function useVerifyEmail() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: redeemCode,
    onSuccess: () =>
      queryClient.setQueryData(
        accountQuery.queryKey,
        (account) => account && { ...account, isEmailVerified: true },
      ),
  });
}

async function redeemCode(code: string) {
  try {
    await verifyEmail(code);
  } catch (error) {
    // An attempt whose response was lost has used up the code and verified the address.
    const isVerified =
      hasErrorCode(error, 'code_invalid') && (await fetchAccount()).isEmailVerified;
    if (!isVerified) throw error;
  }
}
