/** `undetermined`: a request shows the system prompt. `denied`: only system settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type PermissionService = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

export type Unsubscribe = () => void;
