import type { PermissionService } from '@/shared/services/types';

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/**
 * Reads `canAskAgain` instead of Expo's `status`, which on Android is `denied` even while a
 * request would still show the system prompt.
 */
export async function getPermissionStatus(readPermission: ReadPermission) {
  const { granted, canAskAgain } = await readPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissionService(
  readPermission: ReadPermission,
  promptForPermission: ReadPermission,
): PermissionService {
  return {
    getPermission: () => getPermissionStatus(readPermission),
    requestPermission: async () => ((await promptForPermission()).granted ? 'granted' : 'denied'),
  };
}
