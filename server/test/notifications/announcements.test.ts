import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  startAnnouncement,
  USER_BATCH_SIZE,
} from '../../src/features/notifications/announcements.js';
import { MINUTE_MS } from '../../src/infrastructure/clock.js';
import { drainQueue } from '../../src/jobs/outbox-worker.js';
import { getCatalogue } from '../../src/locales/catalogue.js';
import { getPushes, listNotifications, registerPushToken } from '../support/activity.js';
import { countRows } from '../support/assertions.js';
import {
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  getCurrentChallenge,
  postVote,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

async function createUserWithDevice(columns = {}) {
  const user = await createUser(server, columns);
  await registerPushToken(user);
  return user;
}

async function closeWeekAndAnnounce() {
  await closeWeek(server);
  await server.runJobs();
}

async function insertUsersWithDevices(count) {
  const { database } = server;
  const ids = Array.from({ length: count }, () => randomUUID());
  const createdAt = server.clock.now();
  const users = ids.map((id, index) => ({
    id,
    handle: `user${index}`,
    authProvider: 'google',
    locale: 'en',
    createdAt,
  }));
  const sessions = ids.map((id) => ({
    tokenHash: id,
    userId: id,
    createdAt,
    expiresAt: new Date('2030-01-01'),
  }));
  const prefs = ids.map((id) => ({
    userId: id,
    pushToken: id,
    pushPlatform: 'ios',
    pushSessionTokenHash: id,
  }));
  await database.insertInto('users').values(users).execute();
  await database.insertInto('sessions').values(sessions).execute();
  await database.insertInto('notification_prefs').values(prefs).execute();
}

test('the close tells a baker the result and the new challenge', async () => {
  const [, second] = await createSubmissionsWithVotes(server, [1, 0]);

  await closeWeekAndAnnounce();

  const { challenge } = await getCurrentChallenge(second.user);
  expect((await listNotifications(second.user)).items).toMatchObject([
    { type: 'challenge', targetId: challenge.id, weekNumber: 2, title: 'From the Garden' },
    {
      type: 'result',
      targetId: second.challengeId,
      weekNumber: 1,
      finalRank: 2,
      points: 60,
      photo: second.photos[0],
    },
  ]);
});

test('a user without a submission gets the result without a rank', async () => {
  await createSubmissionsWithVotes(server, [0]);
  const user = await createUser(server);

  await closeWeekAndAnnounce();

  expect((await listNotifications(user)).items[1]).toMatchObject({
    finalRank: null,
    points: 0,
    photo: null,
  });
});

test('a week without submissions announces only the next challenge, silently', async () => {
  const user = await createUserWithDevice();

  await closeWeekAndAnnounce();

  expect(getPushes(server, user)).toMatchObject([
    { title: 'Week 2 is open', body: 'From the Garden', silent: true },
  ]);
});

test.each([
  ['challenges', 'result'],
  ['results', 'challenge'],
])('with %s off only the %s is pushed', async (pref, pushedType) => {
  const user = await createUserWithDevice();
  await createSubmission(user);
  await user.api.patch('/me/notification-prefs').send({ [pref]: false });

  await closeWeekAndAnnounce();

  expect(getPushes(server, user)).toMatchObject([{ data: { type: pushedType }, silent: true }]);
});

test("a push uses the recipient's locale", async () => {
  const user = await createUserWithDevice({ locale: 'it' });
  const { push, themes } = getCatalogue('it');

  await closeWeekAndAnnounce();

  expect(getPushes(server, user)).toMatchObject([push.challenge(2, themes.garden.title)]);
});

test.each([
  [1, 100, 'You finished 1st and earned 100 points!'],
  [12, 0, 'You finished 12th. See who made the podium.'],
  [23, 0, 'You finished 23rd. See who made the podium.'],
])('rank %i with %i points reads "%s"', (rank, points, expected) => {
  expect(getCatalogue('en').push.result(1, rank, points).body).toBe(expected);
});

test('suspended users and users without a handle are left out', async () => {
  await createUser(server);
  await server.database.updateTable('users').set({ suspendedAt: server.clock.now() }).execute();
  await createUser(server, { handle: null });

  await closeWeekAndAnnounce();

  expect(await countRows(server, 'notifications')).toBe(0);
});

test('every user of several batches is notified once, even if the job runs twice', async () => {
  const userCount = USER_BATCH_SIZE + 50;
  await insertUsersWithDevices(userCount);
  await closeWeek(server);
  const { challenge } = await getCurrentChallenge(await createUser(server));
  await startAnnouncement(server.database, 'challenge', challenge.id, server.clock.now());

  await server.runJobs();

  const tokens = server.local.pushSender.messages.map(({ token }) => token);
  expect([tokens.length, new Set(tokens).size]).toEqual([userCount, userCount]);
  expect(await countRows(server, 'notifications')).toBe(userCount);
});

test('a retry sends only the pushes that failed', async () => {
  await insertUsersWithDevices(5);
  const send = vi
    .spyOn(server.local.pushSender, 'send')
    .mockResolvedValueOnce({ status: 'retry', reason: '503' });
  await closeWeekAndAnnounce();

  server.clock.advance(MINUTE_MS);
  await server.runJobs();

  expect(send).toHaveBeenCalledTimes(6);
  expect(send.mock.calls[5]).toEqual(send.mock.calls[0]);
});

test('a vote is pushed while an announcement is still waiting', async () => {
  const baker = await createUserWithDevice();
  await closeWeek(server);
  await postVote(await createUser(server), await createSubmission(baker));

  await drainQueue(server.services, 'urgent');

  expect(getPushes(server, baker)).toMatchObject([{ data: { type: 'vote' } }]);
});
