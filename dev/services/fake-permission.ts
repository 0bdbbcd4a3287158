import type { PermissionService, PermissionStatus } from '@/shared/services/types';

type StatusStore = { get: () => PermissionStatus; set: (status: PermissionStatus) => void };

export function createMemoryStatusStore(initialStatus: PermissionStatus): StatusStore {
  let currentStatus = initialStatus;
  return {
    get: () => currentStatus,
    set: (status) => {
      currentStatus = status;
    },
  };
}

/** A user who accepts the prompt, unless the permission is already denied. */
export function createFakePermission(
  store = createMemoryStatusStore('undetermined'),
): PermissionService {
  return {
    getPermission: async () => store.get(),
    async requestPermission() {
      if (store.get() === 'undetermined') store.set('granted');
      return store.get();
    },
  };
}
