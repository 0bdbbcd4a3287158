import type { PermissionService } from '@/shared/services/types';

import { createFakePermission } from '../fake-permission';

const PERMISSION_KEYS = [
  'dev.cameraPermission',
  'dev.libraryPermission',
  'dev.pushPermission',
] as const;

/** Keeps the status in localStorage under `key`, where a browser test can set it. */
export function createStoredPermission(key: (typeof PERMISSION_KEYS)[number]): PermissionService {
  return createFakePermission({
    get() {
      const status = localStorage.getItem(key);
      return status === 'granted' || status === 'denied' ? status : 'undetermined';
    },
    set: (status) => localStorage.setItem(key, status),
  });
}

/** Acts as a user who grants every denied permission in Settings and returns to the app. */
export async function openFakeSettings(): Promise<void> {
  for (const key of PERMISSION_KEYS) {
    if (localStorage.getItem(key) === 'denied') localStorage.setItem(key, 'granted');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
