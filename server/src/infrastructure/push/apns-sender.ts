import apn from '@parse/node-apn';
import { DEFAULT_RATE_LIMIT_DELAY_MS } from './push-sender.js';
import type { PushMessage, PushResult, PushSender } from './push-sender.js';
import { truncatePushText } from './push-text.js';

const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

// Status 400 includes BadDeviceToken, which a wrong `environment` also causes for valid tokens.
const REJECTED_STATUSES = new Set([400, 404, 405, 413]);

export type ApnsOptions = {
  teamId: string;
  bundleId: string;
  keyId: string;
  /** The PEM content of the APNs `.p8` key. */
  privateKey: string;
  /** Development builds have sandbox tokens; TestFlight and App Store builds production ones. */
  environment: 'production' | 'sandbox';
  /** Replaces Apple's server. `ca` lists the trusted PEM certificates. */
  endpoint?: { address: string; port: number; ca: string[] };
};

export function createApnsSender(options: ApnsOptions): PushSender {
  const provider = new apn.Provider({
    token: { key: options.privateKey, keyId: options.keyId, teamId: options.teamId },
    production: options.environment === 'production',
    // The caller retries with backoff; the library would retry without delay.
    connectionRetryLimit: 0,
    ...options.endpoint,
  });

  return {
    async send(message) {
      // The token comes from a client, and the library puts it in the request path unescaped.
      if (!DEVICE_TOKEN_PATTERN.test(message.token)) return { status: 'invalidToken' };
      const notification = buildNotification(message, options.bundleId);
      const [failure] = (await provider.send(notification, message.token)).failed;
      return failure ? classifyFailure(failure) : { status: 'sent' };
    },
    close: () => void provider.shutdown(),
  };
}

function buildNotification(message: PushMessage, bundleId: string): apn.Notification {
  const interruption = message.silent ? { 'interruption-level': 'passive' } : { sound: 'default' };
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: message.collapseId,
    rawPayload: {
      aps: { alert: truncatePushText(message), ...interruption },
      // expo-notifications exposes the top-level `body` object as the notification's data.
      body: message.data,
    },
  });
}

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  if (status === 410) return { status: 'invalidToken' };
  const reason = `APNs status ${status ?? 'none'}: ${response?.reason ?? String(error)}`;
  // The library exposes no response headers, so Retry-After is not available.
  if (status === 429) return { status: 'retry', reason, retryAfterMs: DEFAULT_RATE_LIMIT_DELAY_MS };
  if (status !== undefined && REJECTED_STATUSES.has(status)) return { status: 'rejected', reason };
  return { status: 'retry', reason };
}
