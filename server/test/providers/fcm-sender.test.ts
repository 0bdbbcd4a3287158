import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFcmSender } from '../../src/infrastructure/push/fcm-sender.js';
import type { FcmOptions } from '../../src/infrastructure/push/fcm-sender.js';
import { startFcmMock } from './mocks/fcm-mock.js';
import { OVERSIZED_TEXT, buildPushMessage } from './push-fixtures.js';

async function setUpSender(overrides: Partial<FcmOptions> = {}) {
  const mock = await startFcmMock();
  onTestFinished(mock.stop);
  return { mock, sender: createFcmSender({ ...mock.senderOptions, ...overrides }) };
}

const message = buildPushMessage({ platform: 'android', token: 'device:APA91b-token' });

afterEach(() => {
  vi.useRealTimers();
});

describe('FCM payload', () => {
  it('has the text in notification and the tap data as a JSON string in data.body', async () => {
    const { mock, sender } = await setUpSender();

    expect(await sender.send(message)).toEqual({ status: 'sent' });
    expect(mock.deliveries).toEqual([
      {
        token: message.token,
        notification: { title: message.title, body: message.body },
        data: { body: JSON.stringify(message.data), tag: message.collapseId },
        android: {
          priority: 'HIGH',
          notification: { channel_id: 'activity', tag: message.collapseId },
        },
      },
    ]);
  });

  it('uses the contest channel when silent', async () => {
    const { mock, sender } = await setUpSender();

    await sender.send({ ...message, silent: true });

    expect(mock.deliveries[0]).toHaveProperty('android.notification.channel_id', 'contest');
  });

  it('carries a body of 300 emoji unchanged', async () => {
    const { mock, sender } = await setUpSender();
    const body = '🍕'.repeat(300);

    await sender.send({ ...message, body });

    expect(mock.deliveries[0]).toHaveProperty('notification.body', body);
  });

  it('truncates a longer body between code points', async () => {
    const { mock, sender } = await setUpSender();

    await sender.send({ ...message, body: '🍕'.repeat(401) });

    expect(mock.deliveries[0]).toHaveProperty('notification.body', `${'🍕'.repeat(399)}…`);
  });

  it('stays within the size limit for oversized text', async () => {
    const { sender } = await setUpSender();

    const result = await sender.send({ ...message, title: OVERSIZED_TEXT, body: OVERSIZED_TEXT });

    expect(result).toEqual({ status: 'sent' });
  });
});

describe('FCM access token', () => {
  it('is requested once for concurrent and later pushes', async () => {
    const { mock, sender } = await setUpSender();

    await Promise.all([sender.send(message), sender.send(message)]);
    await sender.send(message);

    expect(mock.validAccessTokens.size).toBe(1);
  });

  it('is renewed shortly before it expires', async () => {
    const { mock, sender } = await setUpSender();
    await sender.send(message);

    vi.setSystemTime(Date.now() + 59 * 60_000);
    await sender.send(message);

    expect(mock.validAccessTokens.size).toBe(2);
  });

  it('is renewed after a 401 response', async () => {
    const { mock, sender } = await setUpSender();
    await sender.send(message);
    mock.validAccessTokens.clear();

    expect((await sender.send(message)).status).toBe('retry');
    expect(await sender.send(message)).toEqual({ status: 'sent' });
  });
});

describe('FCM failures', () => {
  it.each([
    { status: 404, errorCode: 'UNREGISTERED', expected: 'invalidToken' },
    { status: 400, errorCode: 'INVALID_ARGUMENT', expected: 'rejected' },
    { status: 403, errorCode: 'SENDER_ID_MISMATCH', expected: 'rejected' },
    { status: 500, errorCode: 'INTERNAL', expected: 'retry' },
    { status: 503, errorCode: 'UNAVAILABLE', expected: 'retry' },
  ])('reports $status $errorCode as $expected', async ({ expected, ...failure }) => {
    const { mock, sender } = await setUpSender();
    mock.failNextRequest(failure);

    expect((await sender.send(message)).status).toBe(expected);
  });

  it.each([404, 502])('reports %i with an HTML body as retry', async (status) => {
    const { mock, sender } = await setUpSender();
    mock.failNextRequest({ status });

    expect((await sender.send(message)).status).toBe('retry');
  });

  it.each([
    { retryAfter: '120', retryAfterMs: 120_000 },
    { retryAfter: 'Tue, 05 Jan 2027 00:01:30 GMT', retryAfterMs: 90_000 },
    { retryAfter: 'invalid', retryAfterMs: 60_000 },
  ])('delays $retryAfterMs ms after 429 with Retry-After $retryAfter', async (testCase) => {
    vi.setSystemTime('2027-01-05T00:00:00Z');
    const { mock, sender } = await setUpSender();
    const { retryAfter, retryAfterMs } = testCase;
    mock.failNextRequest({ status: 429, errorCode: 'QUOTA_EXCEEDED', retryAfter });

    expect(await sender.send(message)).toMatchObject({ status: 'retry', retryAfterMs });
  });

  it('reports refused credentials as retry', async () => {
    const { sender } = await setUpSender({ clientEmail: 'other@fornada.test' });

    expect(await sender.send(message)).toEqual({
      status: 'retry',
      reason: 'FCM request failed: Error: OAuth token request failed with status 400',
    });
  });

  it('reports retry during an outage and sends after it', async () => {
    const { mock, sender } = await setUpSender();

    await mock.stop();
    expect((await sender.send(message)).status).toBe('retry');

    await mock.restart();
    expect(await sender.send(message)).toEqual({ status: 'sent' });
    expect(mock.deliveries).toHaveLength(1);
  });
});
