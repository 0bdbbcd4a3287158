import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { SECOND_MS } from '../../src/infrastructure/clock.js';
import { createApnsSender } from '../../src/infrastructure/push/apns-sender.js';
import { createFcmSender } from '../../src/infrastructure/push/fcm-sender.js';
import { createPushDispatcher } from '../../src/infrastructure/push/push-dispatcher.js';
import { drainQueue } from '../../src/jobs/outbox-worker.js';
import { createServices } from '../../src/services.js';
import { startApnsMock } from '../providers/mocks/apns-mock.js';
import { startFcmMock } from '../providers/mocks/fcm-mock.js';
import { createComment, registerPushToken } from '../support/activity.js';
import { createSubmission, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers } from '../support/users.js';

const server = useTestServer();

describe.each([
  {
    platform: 'ios',
    startMock: startApnsMock,
    createSender: createApnsSender,
    invalidTokenFailure: { status: 410, reason: 'Unregistered' },
    getTapData: (delivery) => delivery.payload.body,
  },
  {
    platform: 'android',
    startMock: startFcmMock,
    createSender: createFcmSender,
    invalidTokenFailure: { status: 404, errorCode: 'UNREGISTERED' },
    getTapData: (delivery) => JSON.parse(delivery.data.body),
  },
])('the real $platform sender behind the outbox', (options) => {
  const { platform, startMock, createSender, invalidTokenFailure, getTapData } = options;
  let mock, baker, voter, submission, token;

  beforeEach(async () => {
    mock = await startMock();
    [baker, voter] = await createUsers(server, 2);
    submission = await createSubmission(baker);
    token = await registerPushToken(baker, undefined, platform);
    await postVote(voter, submission);
  });

  afterEach(() => mock.stop());

  /** Each call has new services, as after a restart: only the database carries state. */
  async function runWorker(delayMs = 0) {
    server.clock.advance(delayMs);
    const pushSender = createPushDispatcher({ [platform]: createSender(mock.senderOptions) });
    const services = createServices({ ...server.services, pushSender });
    await drainQueue(services, 'urgent');
    pushSender.close();
    await services.database.destroy();
    return mock.deliveries;
  }

  const listTokenRows = () =>
    server.database
      .selectFrom('notification_prefs')
      .selectAll()
      .where('pushToken', '=', token)
      .execute();

  test('delivers the tap data to the registered token', async () => {
    const [delivery] = await runWorker();

    expect(delivery.token).toBe(token);
    expect(getTapData(delivery)).toMatchObject({
      userId: baker.id,
      type: 'vote',
      targetId: submission.id,
    });
  });

  test('clears an invalid token', async () => {
    mock.failNextRequest(invalidTokenFailure);

    await runWorker();

    expect(await listTokenRows()).toEqual([]);
  });

  test('drops a rejected push and keeps the token', async () => {
    mock.failNextRequest({ status: 400, reason: 'BadDeviceToken', errorCode: 'INVALID_ARGUMENT' });
    await runWorker();

    expect(await runWorker(60 * SECOND_MS)).toEqual([]);
    expect(await listTokenRows()).toHaveLength(1);
  });

  test('waits after a 429 with Retry-After', async () => {
    mock.failNextRequest({ status: 429, reason: 'TooManyRequests', retryAfter: '60' });
    await runWorker();

    expect(await runWorker(59 * SECOND_MS)).toHaveLength(0);
    expect(await runWorker(SECOND_MS)).toHaveLength(1);
  });

  test('retries after a 503', async () => {
    mock.failNextRequest({ status: 503, reason: 'ServiceUnavailable' });

    expect(await runWorker()).toHaveLength(0);
    expect(await runWorker(2 * SECOND_MS)).toHaveLength(1);
  });

  test('loses nothing in an outage with a restart', async () => {
    await createComment(voter, submission);
    await mock.stop();
    await runWorker();
    await mock.restart();

    const deliveries = await runWorker(60 * SECOND_MS);

    expect(deliveries.map((delivery) => getTapData(delivery).type).sort()).toEqual([
      'comment',
      'vote',
    ]);
    expect(server.logLines.join()).not.toContain(token);
  });
});
