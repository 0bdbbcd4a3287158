import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDevApp } from '../../dev/dev-app.js';
import { loadDevConfig } from '../../dev/environment.js';
import { seedDatabase } from '../../dev/seed/seed.js';
import { getSeedEmail, SEED_PASSWORD } from '../../dev/seed/users.js';
import { createComment, registerPushToken } from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import {
  createSubmission,
  expectCountersToMatchRows,
  getCurrentChallenge,
  getLeaderboard,
} from '../support/contest.js';
import { getProcessedPhoto } from '../support/photos.js';
import { createClient, listenOnLoopback, useTestServer } from '../support/test-server.js';
import { createUser, getProfile, signIn, signUp, toSignedInUser } from '../support/users.js';

const server = useTestServer();

async function signInAs(handle) {
  return toSignedInUser(
    server,
    await signIn(server, getSeedEmail(handle), SEED_PASSWORD).expect(200),
  );
}

async function startDevApp() {
  const { url, close } = await listenOnLoopback(createDevApp(server.services, server.local));
  onTestFinished(close);
  return createClient(url);
}

test.each(['2026-03-03T00:00:00.000Z', '2026-03-09T23:59:59.999Z'])(
  'the seed at %s has five finished weeks and an open one',
  async (time) => {
    await server.clear();
    server.clock.setTime(time);

    await seedDatabase(server.services, getProcessedPhoto);

    const ana = await signInAs('ana_bakes');
    expect(await getCurrentChallenge(ana)).toMatchObject({
      challenge: { weekNumber: 6, title: 'House Special', submissionCount: 12 },
      viewer: { totalPoints: 250, newBadges: [], unreadNotificationCount: 2 },
    });
    expect((await getLeaderboard(ana)).viewerRow.rank).toBe(5);
    expect((await getProfile(await signInAs('first_timer'))).submissionCount).toBe(0);
    await expectCountersToMatchRows(server);
    const pendingJobs = server.database.selectFrom('outbox_jobs').select('kind');
    expect(await pendingJobs.where('kind', '!=', 'expireUpload').execute()).toEqual([]);
  },
);

test('an invalid CLOCK_START is refused by name', () => {
  vi.stubEnv('DATABASE_URL', 'mysql://root@127.0.0.1/fornada_dev');
  vi.stubEnv('CLOCK_START', 'Friday');

  expect(loadDevConfig).toThrow('CLOCK_START: must be an ISO time');
});

describe('dev routes', () => {
  test('are absent from the production app', async () => {
    await server.guest.put('/dev/clock').send({ now: '2026-03-10T00:00:00Z' }).expect(404);
  });

  test('PUT /dev/clock answers after the scheduler has run', async () => {
    const client = await startDevApp();

    await client.put('/dev/clock').send({ now: '2026-03-10T00:00:00Z' }).expect(200);

    expect((await getCurrentChallenge(await createUser(server))).challenge.weekNumber).toBe(2);
  });

  test('GET /dev/mail lists the mail of one recipient', async () => {
    const client = await startDevApp();
    await signUp(server, 'ana@example.com');
    await signUp(server, 'ray@example.com');
    await server.runJobs();

    const { body } = await client.get('/dev/mail?to=ana@example.com').expect(200);

    expect(body.items).toMatchObject([
      { to: 'ana@example.com', text: expect.stringMatching(/\d{6}/) },
    ]);
  });

  test('GET /dev/pushes lists the pushes of one user', async () => {
    const client = await startDevApp();
    const [baker, commenter] = [await createUser(server), await createUser(server)];
    const token = await registerPushToken(baker);
    await createComment(commenter, await createSubmission(baker));
    await server.runJobs();

    const listPushes = async ({ id }) => (await client.get(`/dev/pushes?userId=${id}`)).body.items;

    expect(await listPushes(baker)).toMatchObject([{ token, data: { type: 'comment' } }]);
    expect(await listPushes(commenter)).toEqual([]);
  });

  test('POST /dev/identity-tokens returns a body that signs in', async () => {
    const client = await startDevApp();

    const { body } = await client
      .post('/dev/identity-tokens')
      .send({ provider: 'apple', subject: 'ana' });

    await client.post('/auth/apple').send(body).expect(200);
  });

  test('the serverError fault answers 500 until it is cleared', async () => {
    const client = await startDevApp();

    await client.put('/dev/faults').send({ serverError: true }).expect(200);
    expectProblem(await client.get('/health/live'), 500, 'internal_error');

    await client.put('/dev/faults').send({}).expect(200);
    await client.get('/health/live').expect(200);
  });

  test('the offline fault drops the connection', async () => {
    const client = await startDevApp();

    await client.put('/dev/faults').send({ offline: true }).expect(200);

    await expect(client.get('/health/live')).rejects.toThrow('socket hang up');
  });
});
