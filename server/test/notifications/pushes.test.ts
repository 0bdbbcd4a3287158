import { beforeEach, describe, expect, test, vi } from 'vitest';
import { startSession } from '../../src/features/auth/sessions.js';
import { SECOND_MS } from '../../src/infrastructure/clock.js';
import {
  createComment,
  getPushes,
  listNotifications,
  registerPushToken,
} from '../support/activity.js';
import { countRows, expectProblem } from '../support/assertions.js';
import { addVotes, createSubmission, postVote, setHiddenColumn } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers, insertBlock, toSignedInUser } from '../support/users.js';

const server = useTestServer();
let baker, other, submission, token;

beforeEach(async () => {
  [baker, other] = await createUsers(server, 2);
  submission = await createSubmission(baker);
  token = await registerPushToken(baker);
});

async function deliverPushes(delayMs = 0) {
  server.clock.advance(delayMs);
  await server.runJobs();
  return getPushes(server, baker);
}

async function getStoredToken() {
  const query = server.database.selectFrom('notification_prefs').select('pushToken');
  return (await query.where('userId', '=', baker.id).executeTakeFirst()).pushToken;
}

describe('votes', () => {
  test('acceptance check 10: a vote pushes at once, and its notification opens the entry', async () => {
    await postVote(other, submission);

    const pushes = await deliverPushes();

    const [notification] = (await listNotifications(baker)).items;
    expect(pushes).toEqual([
      {
        token,
        platform: 'ios',
        title: 'New vote',
        body: 'Your pizza got a new vote',
        data: {
          notificationId: notification.id,
          userId: baker.id,
          type: 'vote',
          targetId: submission.id,
        },
        collapseId: `vote-${submission.id}`,
        silent: false,
      },
    ]);
    await baker.api.get(`/submissions/${notification.targetId}`).expect(200);
  });

  test('100 votes in a minute give three pushes, and the last counts them all', async () => {
    for (const voter of await createUsers(server, 100)) {
      await postVote(voter, submission).expect(201);
      await server.runJobs();
      server.clock.advance(600);
    }
    await deliverPushes();

    const pushes = await deliverPushes(60 * SECOND_MS);

    expect(pushes).toHaveLength(3);
    expect(pushes[2].body).toBe('Your pizza got 100 new votes');
  });

  test('a burst of votes enqueues one job', async () => {
    const jobCount = await countRows(server, 'outbox_jobs');

    await addVotes(server, submission, 20);

    expect(await countRows(server, 'outbox_jobs')).toBe(jobCount + 1);
  });

  test('the 30 seconds also hold after the baker has read the notification', async () => {
    await addVotes(server, submission, 1);
    await deliverPushes();
    await baker.api.post('/notifications/read').send({});

    await addVotes(server, submission, 1);

    expect(await deliverPushes(30 * SECOND_MS - 1)).toHaveLength(1);
    expect(await deliverPushes(1)).toHaveLength(2);
  });

  test('the pending push of a read notification does not double the next one', async () => {
    await addVotes(server, submission, 1);
    await baker.api.post('/notifications/read').send({});

    await addVotes(server, submission, 2);

    expect(await deliverPushes()).toMatchObject([{ body: 'Your pizza got 2 new votes' }]);
  });

  test('a vote that arrives during a send is pushed later', async () => {
    vi.spyOn(server.local.pushSender, 'send').mockImplementationOnce(async () => {
      await postVote(other, submission);
      return { status: 'sent' };
    });
    await addVotes(server, submission, 1);
    await deliverPushes();

    expect(await deliverPushes(30 * SECOND_MS)).toMatchObject([
      { body: 'Your pizza got 2 new votes' },
    ]);
  });
});

test('a comment is pushed as typed', async () => {
  const body = `<script> % _ ' {{name}} $& 🍕`;
  await createComment(other, submission, body);

  expect(await deliverPushes()).toMatchObject([
    { title: `@${other.handle} commented on your pizza`, body },
  ]);
});

test('a block before the push is sent stops row, count and push, and keeps the earlier vote', async () => {
  await postVote(other, submission);
  await baker.api.post('/notifications/read').send({});
  await createComment(other, submission);

  await insertBlock(server, baker, other);

  expect(await deliverPushes()).toEqual([]);
  expect(await listNotifications(baker)).toMatchObject({
    items: [{ type: 'vote' }],
    unreadCount: 0,
  });
  expect((await baker.api.get(`/submissions/${submission.id}`)).body.voteCount).toBe(1);
});

test.each([
  ['hidden', () => setHiddenColumn(server, submission, true)],
  ['deleted', () => baker.api.delete(`/submissions/${submission.id}`).expect(204)],
])('queued pushes about a %s submission are dropped', async (_name, removeSubmission) => {
  await postVote(other, submission);
  await createComment(other, submission);

  await removeSubmission();

  expect(await deliverPushes()).toEqual([]);
});

test.each([
  ['votes', 'comment'],
  ['comments', 'vote'],
])('with %s off only the %s is pushed, and both rows appear', async (pref, pushedType) => {
  await baker.api.patch('/me/notification-prefs').send({ [pref]: false });
  await postVote(other, submission);
  await createComment(other, submission);

  expect(await deliverPushes()).toMatchObject([{ data: { type: pushedType } }]);
  expect((await listNotifications(baker)).unreadCount).toBe(2);
});

describe('the push token', () => {
  test("moves to the phone's next user, even before profile setup", async () => {
    await registerPushToken(await createUser(server, { handle: null }), token);

    await postVote(other, submission);

    expect(await deliverPushes()).toEqual([]);
  });

  test('has one owner after concurrent registrations', async () => {
    const users = await createUsers(server, 8);

    await Promise.all(users.map((user) => registerPushToken(user, token)));

    const query = server.database.selectFrom('notification_prefs').selectAll();
    expect(await query.where('pushToken', '=', token).execute()).toHaveLength(1);
  });

  test('is cleared at sign-out', async () => {
    await baker.api.delete('/auth/session').expect(204);

    expect(await getStoredToken()).toBeNull();
  });

  test('stays when another session signs out', async () => {
    const session = toSignedInUser(server, { body: await startSession(server.services, baker.id) });

    await session.api.delete('/auth/session').expect(204);

    expect(await getStoredToken()).toBe(token);
  });

  test('gets no push once its session has expired', async () => {
    await createComment(other, submission);
    await server.database.updateTable('sessions').set({ expiresAt: server.clock.now() }).execute();

    expect(await deliverPushes()).toEqual([]);
  });

  test.each([
    ['empty', ''],
    ['spaced', 'two words'],
    ['overlong', 'a'.repeat(513)],
  ])('is refused by name when %s', async (_name, value) => {
    const response = await baker.api.put('/me/push-token').send({ token: value, platform: 'ios' });

    expectProblem(response, 400, 'validation_failed', 'token');
  });
});
