import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createComment,
  getPushes,
  listNotifications,
  postComment,
  registerPushToken,
} from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import {
  createSubmission,
  createSubmissionsWithVotes,
  getLeaderboard,
  getSubmission,
  listAllPages,
  postVote,
} from '../support/contest.js';
import { createBlock, postBlock } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers } from '../support/users.js';

const server = useTestServer();
let blocker, blocked;

beforeEach(async () => {
  [blocker, blocked] = await createUsers(server, 2);
});

const deleteBlock = (user, other) =>
  user.api.delete('/blocks').query({ blockedId: other.id }).expect(204);

test("acceptance check 9: a blocked user's entry leaves the feed and their comments do not notify", async () => {
  const ownSubmission = await createSubmission(blocker);
  await createSubmission(blocked);
  await registerPushToken(blocker);

  await createBlock(blocker, blocked);
  await postComment(blocked, ownSubmission, { body: 'Hello' }).expect(404);
  await server.runJobs();

  expect(await listAllPages(blocker, '/submissions')).toMatchObject([{ id: ownSubmission.id }]);
  expect((await listNotifications(blocker)).items).toEqual([]);
  expect(getPushes(server, blocker)).toEqual([]);
});

test('a block before the push is sent gives no row, no unread count and no push', async () => {
  await registerPushToken(blocker);
  await createComment(blocked, await createSubmission(blocker));

  await createBlock(blocker, blocked);
  await server.runJobs();

  expect(await listNotifications(blocker)).toMatchObject({ items: [], unreadCount: 0 });
  expect(getPushes(server, blocker)).toEqual([]);
});

test('a vote from before the block still counts', async () => {
  const submission = await createSubmission(blocker);
  await postVote(blocked, submission).expect(201);

  await createBlock(blocker, blocked);

  expect((await getSubmission(blocker, submission)).voteCount).toBe(1);
});

test("the leaderboard skips a blocked user's rank", async () => {
  const [, second] = await createSubmissionsWithVotes(server, [2, 1, 0]);

  await createBlock(blocker, second.user);

  expect((await getLeaderboard(blocker)).items.map(({ rank }) => rank)).toEqual([1, 3]);
});

test('unblocking restores the content', async () => {
  const submission = await createSubmission(blocked);
  await createBlock(blocker, blocked);

  await deleteBlock(blocker, blocked);

  expect(await listAllPages(blocker, '/submissions')).toMatchObject([{ id: submission.id }]);
});

test('the blocked user does not see the block in their list', async () => {
  await createBlock(blocker, blocked);

  expect(await listAllPages(blocked, '/blocks')).toEqual([]);
});

test('the blocked user cannot delete the block', async () => {
  await createBlock(blocker, blocked);

  await deleteBlock(blocked, blocker);

  await blocked.api.get(`/users/${blocker.id}`).expect(404);
});

test('a repeated block is listed once', async () => {
  await Promise.all([createBlock(blocker, blocked), createBlock(blocker, blocked)]);

  expect(await listAllPages(blocker, '/blocks')).toEqual([
    { id: blocked.id, handle: blocked.handle, avatarKey: null },
  ]);
});

test('the list pages through blocks of the same millisecond, latest first', async () => {
  const earlierUsers = await createUsers(server, 52);
  await Promise.all(earlierUsers.map((user) => createBlock(blocker, user)));
  server.clock.advance(1);
  await createBlock(blocker, blocked);

  const ids = (await listAllPages(blocker, '/blocks')).map(({ id }) => id);

  expect(ids).toEqual([
    blocked.id,
    ...earlierUsers
      .map(({ id }) => id)
      .sort()
      .reverse(),
  ]);
});

test('a user cannot block themselves', async () => {
  expectProblem(await postBlock(blocker, blocker), 400, 'validation_failed', 'blockedId');
});

test('blocking an unknown user answers 404', async () => {
  expectProblem(await postBlock(blocker, { id: randomUUID() }), 404, 'not_found');
});
