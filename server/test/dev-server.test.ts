import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevApp } from '../dev/dev-app.js';
import { seedDatabase } from '../dev/seed/seed.js';
import { getSeedEmail, SEED_PASSWORD } from '../dev/seed/users.js';
import { expectProblem } from './support/assertions.js';
import { expectCountersToMatchRows, getCurrent, getLeaderboard } from './support/contest.js';
import { createClient, listenOnLoopback, useTestServer } from './support/test-server.js';
import { createUser, getProfile, signIn } from './support/users.js';

const server = useTestServer();

async function signInAs(handle) {
  const { body } = await signIn(server, getSeedEmail(handle), SEED_PASSWORD).expect(200);
  return { ...body.user, api: createClient(server.url, body.token) };
}

async function startDevApp() {
  const { url, close } = await listenOnLoopback(createDevApp(server.services));
  onTestFinished(close);
  return createClient(url);
}

test.each(['2026-03-03T00:00:00.000Z', '2026-03-09T23:59:59.999Z'])(
  'the seed at %s has five finished weeks and an open one',
  async (time) => {
    await server.clear();
    server.clock.setTime(time);

    await seedDatabase(server.services);

    const ana = await signInAs('ana_bakes');
    expect(await getCurrent(ana)).toMatchObject({
      challenge: { weekNumber: 6, title: 'House Special', submissionCount: 12 },
      viewer: { totalPoints: 250, newBadges: [] },
    });
    expect((await getLeaderboard(ana)).viewerRow.rank).toBe(5);
    expect((await getProfile(await signInAs('first_timer'))).submissionCount).toBe(0);
    await expectCountersToMatchRows(server);
  },
);

describe('dev routes', () => {
  test('are absent from the production app', async () => {
    await server.guest.put('/dev/clock').send({ now: '2026-03-10T00:00:00Z' }).expect(404);
  });

  test('PUT /dev/clock answers after the scheduler has run', async () => {
    const client = await startDevApp();

    await client.put('/dev/clock').send({ now: '2026-03-10T00:00:00Z' }).expect(200);

    expect((await getCurrent(await createUser(server))).challenge.weekNumber).toBe(2);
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
