import { describe, expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from '../../src/infrastructure/push/apns-sender.js';
import type { ApnsOptions } from '../../src/infrastructure/push/apns-sender.js';
import { startApnsMock } from './mocks/apns-mock.js';
import { OVERSIZED_TEXT, buildPushMessage } from './push-fixtures.js';

async function setUpSender(overrides: Partial<ApnsOptions> = {}) {
  const mock = await startApnsMock();
  const sender = createApnsSender({ ...mock.senderOptions, ...overrides });
  onTestFinished(async () => {
    sender.close?.();
    await mock.stop();
  });
  return { mock, sender };
}

const message = buildPushMessage();

describe('APNs payload', () => {
  it('has the text in aps and the tap data in a top-level body object', async () => {
    const { mock, sender } = await setUpSender();

    expect(await sender.send(message)).toEqual({ status: 'sent' });
    expect(mock.deliveries[0]?.payload).toEqual({
      aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
      body: message.data,
    });
  });

  it('is addressed to the device as an alert with the collapse id', async () => {
    const { mock, sender } = await setUpSender();

    await sender.send(message);

    expect(mock.deliveries).toMatchObject([
      {
        token: message.token,
        headers: { 'apns-push-type': 'alert', 'apns-collapse-id': message.collapseId },
      },
    ]);
  });

  it('is passive and has no sound when silent', async () => {
    const { mock, sender } = await setUpSender();

    await sender.send(buildPushMessage({ silent: true }));

    expect(mock.deliveries[0]?.payload).toHaveProperty('aps', {
      alert: { title: message.title, body: message.body },
      'interruption-level': 'passive',
    });
  });

  it.each([
    ['300 emoji', '🍕'.repeat(300)],
    ['markup', `<script>"%_'{{name}}\\`],
  ])('carries a body of %s unchanged', async (_name, body) => {
    const { mock, sender } = await setUpSender();

    await sender.send(buildPushMessage({ body }));

    expect(mock.deliveries[0]?.payload).toHaveProperty('aps.alert.body', body);
  });

  it('stays within the size limit for oversized text', async () => {
    const { sender } = await setUpSender();

    const result = await sender.send({ ...message, title: OVERSIZED_TEXT, body: OVERSIZED_TEXT });

    expect(result).toEqual({ status: 'sent' });
  });
});

describe('APNs failures', () => {
  it.each([
    { status: 410, reason: 'Unregistered', expected: 'invalidToken' },
    { status: 400, reason: 'BadDeviceToken', expected: 'rejected' },
    { status: 413, reason: 'PayloadTooLarge', expected: 'rejected' },
    { status: 403, reason: 'ExpiredProviderToken', expected: 'retry' },
    { status: 500, reason: 'InternalServerError', expected: 'retry' },
    { status: 503, reason: 'ServiceUnavailable', expected: 'retry' },
  ])('reports $status $reason as $expected', async ({ expected, ...failure }) => {
    const { mock, sender } = await setUpSender();
    mock.failNextRequest(failure);

    expect((await sender.send(message)).status).toBe(expected);
  });

  it('reports 429 as retry after a fixed minute, regardless of Retry-After', async () => {
    const { mock, sender } = await setUpSender();
    mock.failNextRequest({ status: 429, reason: 'TooManyRequests', retryAfter: '30' });

    expect(await sender.send(message)).toEqual({
      status: 'retry',
      reason: 'APNs status 429: TooManyRequests',
      retryAfterMs: 60_000,
    });
  });

  it('reports a token that is not hexadecimal as invalid', async () => {
    const { sender } = await setUpSender();

    expect(await sender.send({ ...message, token: 'not/hex' })).toEqual({ status: 'invalidToken' });
  });

  it('reports refused credentials as retry', async () => {
    const { sender } = await setUpSender({ keyId: 'OTHERKEY01' });

    expect(await sender.send(message)).toEqual({
      status: 'retry',
      reason: 'APNs status 403: InvalidProviderToken',
    });
  });

  it('sends again after a 500 response closed the connection', async () => {
    const { mock, sender } = await setUpSender();
    mock.failNextRequest({ status: 500, reason: 'InternalServerError' });
    await sender.send(message);

    expect(await sender.send(message)).toEqual({ status: 'sent' });
  });

  it('reports retry during an outage and reconnects after it', async () => {
    const { mock, sender } = await setUpSender();
    await sender.send(message);

    await mock.stop();
    expect((await sender.send(message)).status).toBe('retry');
    expect((await sender.send(message)).status).toBe('retry');

    await mock.restart();
    expect(await sender.send(message)).toEqual({ status: 'sent' });
    expect(mock.deliveries).toHaveLength(2);
  });
});
