import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/infrastructure/clock.js';
import { createComment } from '../support/activity.js';
import {
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  getCurrentChallenge,
  listAllPages,
  moveClockToClose,
  postVote,
} from '../support/contest.js';
import { START_TIME, useTestServer } from '../support/test-server.js';
import { createUser, createUsers, insertBlock } from '../support/users.js';

const server = useTestServer();

describe('the current challenge', () => {
  test('comes with its catalogue texts and the server time', async () => {
    expect(await getCurrentChallenge(await createUser(server))).toMatchObject({
      challenge: { weekNumber: 1, title: 'The Classics', status: 'open', submissionCount: 0 },
      serverTime: START_TIME,
      nextChallenge: null,
      lastResults: null,
    });
  });

  test("prefers a moderator's texts", async () => {
    const texts = { customTitle: 'Pi Day', customTheme: 'Perfectly round.' };
    await server.database.updateTable('challenges').set(texts).execute();

    const { challenge } = await getCurrentChallenge(await createUser(server));

    expect(challenge).toMatchObject({ title: 'Pi Day', theme: 'Perfectly round.' });
  });

  test('announces the next one in its last 72 hours', async () => {
    const user = await createUser(server);
    await moveClockToClose(server, -72 * HOUR_MS);
    expect((await getCurrentChallenge(user)).nextChallenge).toBeNull();

    server.clock.advance(1);

    expect((await getCurrentChallenge(user)).nextChallenge).toMatchObject({
      weekNumber: 2,
      status: 'scheduled',
    });
  });

  test("shows last week's top three in its first 48 hours", async () => {
    const [{ user }] = await createSubmissionsWithVotes(server, [0, 1, 2, 3]);
    await closeWeek(server);
    server.clock.advance(48 * HOUR_MS - 1);
    const { podium } = (await getCurrentChallenge(user)).lastResults;
    expect(podium.map(({ rank, voteCount }) => [rank, voteCount])).toEqual([
      [1, 3],
      [2, 2],
      [3, 1],
    ]);

    server.clock.advance(1);

    expect((await getCurrentChallenge(user)).lastResults).toBeNull();
  });

  test('is null from the close until the scheduler runs, without showing older results', async () => {
    await closeWeek(server);
    await moveClockToClose(server);

    expect(await getCurrentChallenge(await createUser(server))).toMatchObject({
      challenge: null,
      nextChallenge: { weekNumber: 3 },
      lastResults: null,
    });
  });

  test('counts unread notifications, except those about a comment across a block', async () => {
    const [user, commenter] = await createUsers(server, 2);
    const submission = await createSubmission(user);
    await postVote(commenter, submission);
    await createComment(commenter, submission);
    expect((await getCurrentChallenge(user)).viewer.unreadNotificationCount).toBe(2);

    await insertBlock(server, user, commenter);

    expect((await getCurrentChallenge(user)).viewer.unreadNotificationCount).toBe(1);
  });
});

test.each([
  ['finished challenges', () => '/challenges'],
  ["a user's history", (user) => `/users/${user.id}/submissions`],
])('the list of %s pages from the latest week to the first', async (_name, getPath) => {
  const user = await createUser(server);
  for (let count = 0; count < 27; count++) {
    await createSubmission(user);
    await closeWeek(server);
  }

  const items = await listAllPages(user, getPath(user));

  expect(items.map((item) => item.weekNumber)).toEqual(
    Array.from({ length: 27 }, (_, index) => 27 - index),
  );
});
