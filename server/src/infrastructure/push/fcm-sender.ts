import { z } from 'zod';
import { createAccessTokenCache } from './fcm-access-token.js';
import type { ServiceAccountOptions } from './fcm-access-token.js';
import { DEFAULT_RATE_LIMIT_DELAY_MS } from './push-sender.js';
import type { PushMessage, PushResult, PushSender } from './push-sender.js';
import { truncatePushText } from './push-text.js';

const REQUEST_TIMEOUT_MS = 10_000;

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

export type FcmOptions = ServiceAccountOptions & { projectId: string; baseUrl?: string };

export function createFcmSender(options: FcmOptions): PushSender {
  const { projectId, baseUrl = 'https://fcm.googleapis.com' } = options;
  const sendUrl = new URL(`/v1/projects/${projectId}/messages:send`, baseUrl);
  const { getAccessToken, clearAccessToken } = createAccessTokenCache(options);

  async function postMessage(message: PushMessage): Promise<PushResult> {
    const accessToken = await getAccessToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: buildFcmMessage(message) }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A gateway error has an HTML body.
    const body: unknown = await response.json().catch(() => null);
    if (response.status === 401) clearAccessToken();
    return response.ok ? { status: 'sent' } : classifyFailure(response, body);
  }

  return {
    send: (message) =>
      postMessage(message).catch((error: unknown) => ({
        status: 'retry',
        reason: `FCM request failed: ${String(error)}`,
      })),
  };
}

function buildFcmMessage(message: PushMessage) {
  const tag = message.collapseId;
  return {
    token: message.token,
    notification: truncatePushText(message),
    // expo-notifications parses `body` into the notification's data, and uses `tag` as its id.
    data: { body: JSON.stringify(message.data), tag },
    android: {
      priority: message.silent ? 'NORMAL' : 'HIGH',
      notification: { channel_id: message.silent ? 'contest' : 'activity', tag },
    },
  };
}

function classifyFailure({ status, headers }: Response, body: unknown): PushResult {
  const details = errorResponseSchema.safeParse(body).data?.error.details;
  const errorCode = details?.find((detail) => detail.errorCode)?.errorCode;
  if (errorCode === 'UNREGISTERED') return { status: 'invalidToken' };

  const reason = `FCM status ${status}: ${errorCode ?? 'no error code'}`;
  // The payload or the configured project can cause these, so they do not invalidate the token.
  if (status === 400 || errorCode === 'SENDER_ID_MISMATCH') return { status: 'rejected', reason };

  const defaultDelayMs = status === 429 ? DEFAULT_RATE_LIMIT_DELAY_MS : undefined;
  const retryAfterMs = parseRetryAfter(headers.get('retry-after')) ?? defaultDelayMs;
  return { status: 'retry', reason, ...(retryAfterMs !== undefined && { retryAfterMs }) };
}

/** Converts a Retry-After value, which is either seconds or an HTTP date, to milliseconds. */
function parseRetryAfter(value: string | null): number | undefined {
  if (value === null) return undefined;
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}
