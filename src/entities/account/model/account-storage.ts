import AsyncStorage from '@react-native-async-storage/async-storage';

/** Holds the id of a user whose deletion succeeded or got no response, until their data is erased. */
export const DELETED_USER_ID_KEY = 'deleted-user-id';

/** The storage keys of what the device remembers about a user across restarts. */
export function getAccountStorageKeys(userId: string) {
  return {
    /** The locale that the server last stored. Absent while that is unknown. */
    syncedLocale: `synced-locale:${userId}`,
    /** When this device last requested a verification code, in epoch milliseconds. */
    codeSentAt: `verification-code-sent-at:${userId}`,
  };
}

export function eraseAccountStorage(userId: string) {
  return AsyncStorage.multiRemove(Object.values(getAccountStorageKeys(userId)));
}
