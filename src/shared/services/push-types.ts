import type { PermissionService, Unsubscribe } from './common-types';

/** The body of `PUT /me/push-token`. */
export type PushToken = { token: string; platform: 'ios' | 'android' };

export type PushData = {
  notificationId: string;
  /** The recipient, who may no longer be the signed-in user. */
  userId: string;
  type: 'vote' | 'comment' | 'challenge' | 'result';
  /** A submission id for `vote` and `comment`, otherwise a challenge id. */
  targetId: string;
};

export type PushRegistration = {
  userId: string;
  /** Translated names of the Android channels, which the system settings show. */
  channelNames: { activity: string; contest: string };
  /** Receives the device's token, and again whenever the platform replaces it. */
  onToken: (token: PushToken) => void;
};

export type PushService = PermissionService & {
  /**
   * Replaces any earlier registration. Needs no permission and shows no prompt. Rejects when the
   * platform cannot issue a token, for example offline.
   */
  register: (registration: PushRegistration) => Promise<void>;
  /** Invalidates the device's token without the server, and clears the shown notifications. */
  unregister: () => Promise<void>;
  /** Reports a push for the registered user that arrives in the foreground. */
  onReceive: (listener: (data: PushData) => void) => Unsubscribe;
  /** Reports each tap once. A tap with no listener, as on a cold start, waits for the next one. */
  onOpen: (listener: (data: PushData) => void) => Unsubscribe;
};
