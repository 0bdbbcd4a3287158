export type PushPlatform = 'ios' | 'android';

/** What the app receives when the user taps the push. `userId` is the recipient. */
type PushData = {
  notificationId: string;
  userId: string;
  type: 'vote' | 'comment' | 'challenge' | 'result';
  targetId: string;
};

export type PushMessage = {
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: PushData;
  /** A push replaces the displayed one with the same id. At most 64 ASCII characters. */
  collapseId?: string;
  /** The push is displayed without sound. */
  silent: boolean;
};

/** `reason` is for the log, and never contains the device token or a credential. */
export type PushResult =
  | { status: 'sent' }
  /** The device token is permanently invalid: delete it. */
  | { status: 'invalidToken' }
  /** A temporary failure: send again, no sooner than `retryAfterMs` if it is set. */
  | { status: 'retry'; reason: string; retryAfterMs?: number }
  /** This message can never be delivered: drop it, and keep the device token. */
  | { status: 'rejected'; reason: string };

export type PushSender = {
  /** Makes one attempt, and reports network and provider failures in the result. */
  send: (message: PushMessage) => Promise<PushResult>;
  /** Releases open connections so that the process can exit. */
  close?: () => void;
};

/** The delay after a 429 response that specifies none. */
export const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;
