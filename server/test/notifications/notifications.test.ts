import { beforeEach, describe, expect, test } from 'vitest';
import { createComment, listNotifications } from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import {
  addVotes,
  createSubmission,
  getCurrentChallenge,
  listAllPages,
  postVote,
  setHiddenColumn,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers, insertBlock } from '../support/users.js';

const server = useTestServer();
let baker, other, submission;

beforeEach(async () => {
  [baker, other] = await createUsers(server, 2);
  submission = await createSubmission(baker);
});

const markRead = (user, ids?) => user.api.post('/notifications/read').send({ ids }).expect(204);
const listItems = async () => (await listNotifications(baker)).items;

describe('votes', () => {
  test('gather in one unread row that names no voter', async () => {
    await addVotes(server, submission, 12);

    expect(await listNotifications(baker)).toEqual({
      items: [
        {
          id: expect.any(String),
          type: 'vote',
          targetId: submission.id,
          voteCount: 12,
          photo: submission.photos[0],
          read: false,
          createdAt: server.clock.now().toISOString(),
        },
      ],
      nextCursor: null,
      unreadCount: 1,
    });
  });

  test('start a new row once the previous one is read', async () => {
    await addVotes(server, submission, 5);
    await markRead(baker);
    server.clock.advance(1);

    await addVotes(server, submission, 3);

    expect(await listItems()).toMatchObject([
      { voteCount: 3, read: false },
      { voteCount: 5, read: true },
    ]);
  });

  test('are all counted while the baker keeps marking them read', async () => {
    const markRepeatedly = async () => {
      for (let count = 0; count < 20; count++) await markRead(baker);
    };

    await Promise.all([addVotes(server, submission, 30), markRepeatedly()]);

    expect((await listItems()).reduce((sum, { voteCount }) => sum + voteCount, 0)).toBe(30);
  });

  test('move their row to the top', async () => {
    await addVotes(server, submission, 1);
    server.clock.advance(1);
    await createComment(other, submission);
    server.clock.advance(1);

    await addVotes(server, submission, 1);

    expect(await listItems()).toMatchObject([{ type: 'vote' }, { type: 'comment' }]);
  });

  test('stay in their row after a block, which would otherwise reveal the voter', async () => {
    await postVote(other, submission);

    await insertBlock(server, baker, other);

    expect(await listItems()).toMatchObject([{ voteCount: 1 }]);
  });

  test.each([
    ['hidden', () => setHiddenColumn(server, submission, true)],
    ['deleted', () => baker.api.delete(`/submissions/${submission.id}`).expect(204)],
  ])('on a %s submission keep their row without the photo', async (_name, removeSubmission) => {
    await postVote(other, submission);

    await removeSubmission();

    expect(await listItems()).toMatchObject([{ targetId: submission.id, photo: null }]);
  });
});

describe('a comment', () => {
  test('notifies the baker with its author and text', async () => {
    await createComment(other, submission, 'Which cheese?');

    expect(await listItems()).toMatchObject([
      {
        type: 'comment',
        targetId: submission.id,
        author: { handle: other.handle },
        body: 'Which cheese?',
      },
    ]);
  });

  test('by the baker notifies nobody', async () => {
    await createComment(baker, submission);

    expect(await listItems()).toEqual([]);
  });

  test.each([
    ['deleted', ({ id }) => other.api.delete(`/comments/${id}`).expect(204)],
    ['hidden', () => server.database.updateTable('comments').set({ hidden: true }).execute()],
    ['across a block', () => insertBlock(server, other, baker)],
  ])('that is %s is neither listed nor counted', async (_name, makeInvisible) => {
    await makeInvisible(await createComment(other, submission));

    expect(await listNotifications(baker)).toMatchObject({ items: [], unreadCount: 0 });
    expect((await getCurrentChallenge(baker)).viewer.unreadNotificationCount).toBe(0);
  });
});

describe('marking as read', () => {
  beforeEach(async () => {
    await createComment(other, submission);
    await createComment(other, submission);
  });

  test.each([
    [0, 2],
    [1, 1],
  ])('%i of two ids leaves %i unread', async (idCount, expected) => {
    await markRead(
      baker,
      (await listItems()).slice(0, idCount).map(({ id }) => id),
    );

    expect((await listNotifications(baker)).unreadCount).toBe(expected);
  });

  test("does not reach another user's notifications", async () => {
    await markRead(
      other,
      (await listItems()).map(({ id }) => id),
    );
    await markRead(other);

    expect((await listNotifications(baker)).unreadCount).toBe(2);
  });
});

test('paging lists each notification once, also with equal times', async () => {
  for (let index = 0; index < 35; index++) {
    await createComment(other, submission);
    if (index % 10 === 9) server.clock.advance(1);
  }

  const ids = (await listAllPages(baker, '/notifications')).map(({ id }) => id);

  expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
});

describe('preferences', () => {
  const patchPrefs = (update) => baker.api.patch('/me/notification-prefs').send(update);
  const ALL_ON = { votes: true, comments: true, challenges: true, results: true };

  test.each([{}, { results: false }])(
    'the update %j changes only its own toggles',
    async (update) => {
      await patchPrefs(update).expect(200, { ...ALL_ON, ...update });

      await other.api.get('/me/notification-prefs').expect(200, ALL_ON);
    },
  );

  test('a toggle that is not a boolean is refused by name', async () => {
    expectProblem(await patchPrefs({ votes: 'off' }), 400, 'validation_failed', 'votes');
  });
});
