import { beforeEach, describe, expect, test } from 'vitest';
import {
  createComment,
  getPushes,
  listNotifications,
  postComment,
  registerPushToken,
} from '../support/activity.js';
import { countRows, expectProblem } from '../support/assertions.js';
import { createModerator } from '../support/console.js';
import {
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  expectCountersToMatchRows,
  getCurrentChallenge,
  getLeaderboard,
  getSubmission,
  listAllPages,
  moveClockToClose,
  postVote,
} from '../support/contest.js';
import { listStoredFiles, setAvatar, uploadPhoto } from '../support/photos.js';
import { createBlock, createReport } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import {
  createUser,
  createUsers,
  getProfile,
  signIn,
  signInWithProvider,
  signUp,
  toSignedInUser,
} from '../support/users.js';

const server = useTestServer();
let user, other;

beforeEach(async () => {
  [user, other] = await createUsers(server, 2);
});

const deleteAccount = (account) => account.api.delete('/me').expect(204);

test.each([
  ['an email', () => signUp(server, 'ana@example.com')],
  ['a Google', () => signInWithProvider(server, { provider: 'google', subject: 'ana' })],
])(
  'acceptance check 12: %s account that is deleted starts again empty',
  async (_name, authenticate) => {
    const first = toSignedInUser(server, await authenticate());
    await first.api.patch('/me').send({ handle: 'ana_bakes' }).expect(200);
    await createSubmission(first);

    await deleteAccount(first);
    const second = toSignedInUser(server, await authenticate());

    expectProblem(await first.api.get('/me'), 401, 'session_invalid');
    expect(second.id).not.toBe(first.id);
    expect(second).toMatchObject({ handle: null, totalPoints: 0 });
    await second.api.patch('/me').send({ handle: 'ana_bakes' }).expect(200);
    expect((await getProfile(second)).submissionCount).toBe(0);
  },
);

test('the password of an account deleted before profile setup is refused', async () => {
  await deleteAccount(toSignedInUser(server, await signUp(server, 'ana@example.com')));

  expectProblem(await signIn(server, 'ana@example.com'), 401, 'invalid_credentials');
});

test('the Apple token is revoked through the outbox, after an outage too', async () => {
  const { appleMock } = server.local;
  const account = toSignedInUser(
    server,
    await signInWithProvider(server, { provider: 'apple', subject: 'ana' }),
  );
  await appleMock.stop();
  await deleteAccount(account);
  await server.runJobs();

  await appleMock.restart();
  server.clock.advance(60_000);
  await server.runJobs();

  expect(appleMock.revokedTokens).toEqual([...appleMock.refreshTokensByCode.values()]);
  expect(appleMock.revokedTokens).toHaveLength(1);
});

describe('a user with an avatar, a past entry, a current entry and an unattached upload', () => {
  let pastSubmission, photos;

  beforeEach(async () => {
    pastSubmission = await createSubmission(user, { description: 'Baked at home' });
    await postVote(other, pastSubmission).expect(201);
    await createComment(other, pastSubmission);
    await closeWeek(server);
    photos = [
      ...pastSubmission.photos,
      ...(await createSubmission(user)).photos,
      await setAvatar(user, await uploadPhoto(user)),
      await uploadPhoto(user),
    ];
    await deleteAccount(user);
  });

  test('leaves no photo URL and no file', async () => {
    for (const { key } of photos) await server.guest.get(`/media/${key}/full`).expect(404);
    await server.runJobs();

    expect(listStoredFiles(server)).toEqual([]);
  });

  test('keeps the past rank as an anonymous row', async () => {
    const { items } = await getLeaderboard(other, { challengeId: pastSubmission.challengeId });

    expect(items).toMatchObject([
      { rank: 1, voteCount: 1, author: { handle: null, avatarKey: null }, photo: null },
    ]);
  });

  test('leaves the open week', async () => {
    expect(await listAllPages(other, '/submissions')).toEqual([]);
    expect((await getCurrentChallenge(other)).challenge.submissionCount).toBe(0);
    await expectCountersToMatchRows(server);
  });

  test.each(['user_badges', 'point_events', 'sessions'])('leaves no row in %s', async (table) => {
    const rows = await server.database.selectFrom(table).select('userId').execute();

    expect(rows).not.toContainEqual({ userId: user.id });
  });

  test('earns nothing when the past entry is hidden and restored', async () => {
    const moderator = await createModerator(server);

    await moderator.runAction(`/entries/${pastSubmission.id}/hide`);
    await moderator.runAction(`/entries/${pastSubmission.id}/restore`);

    expect(await countRows(server, 'point_events')).toBe(0);
    expect(await countRows(server, 'user_badges')).toBe(0);
  });

  test('has no profile and no past entry to open', async () => {
    await other.api.get(`/users/${user.id}`).expect(404);
    await other.api.get(`/submissions/${pastSubmission.id}`).expect(404);
    await postComment(other, pastSubmission, { body: 'Hi' }).expect(404);
  });

  test('leaves none of their text in any table', async () => {
    const tables = await server.database.introspection.getTables();
    const rows = await Promise.all(
      tables.map(({ name }) => server.database.selectFrom(name).selectAll().execute()),
    );

    const dump = JSON.stringify(rows);

    const texts = [user.handle, user.email, pastSubmission.ingredients, pastSubmission.description];
    expect(texts.filter((text) => dump.includes(text))).toEqual([]);
  });
});

test('votes of the open week are deleted and votes of finished weeks stay', async () => {
  const pastSubmission = await createSubmission(other);
  await postVote(user, pastSubmission).expect(201);
  await closeWeek(server);
  const openSubmission = await createSubmission(other);
  await postVote(user, openSubmission).expect(201);

  await deleteAccount(user);

  expect((await getSubmission(other, pastSubmission)).voteCount).toBe(1);
  expect((await getSubmission(other, openSubmission)).voteCount).toBe(0);
});

test('a deletion between the close and the results keeps the rank and earns no award', async () => {
  const [winner, second] = await createSubmissionsWithVotes(server, [1, 0]);
  await moveClockToClose(server);

  await deleteAccount(winner.user);
  await server.runScheduler();

  expect(await getProfile(second.user)).toMatchObject({ bestRank: 2, totalPoints: 70 });
  const awards = await server.database.selectFrom('point_events').select('userId').execute();
  expect(awards).not.toContainEqual({ userId: winner.user.id });
});

test('comments are deleted, with the notifications and pushes that they caused', async () => {
  const submission = await createSubmission(other);
  await registerPushToken(other);
  await createComment(user, submission);
  await createComment(user, submission);

  await deleteAccount(user);
  await server.runJobs();

  expect((await getSubmission(other, submission)).commentCount).toBe(0);
  expect((await listNotifications(other)).items).toEqual([]);
  expect(getPushes(server, other)).toEqual([]);
});

test('a hidden comment whose author deletes the account lowers commentCount once', async () => {
  const submission = await createSubmission(other);
  await createComment(other, submission);
  const comment = await createComment(user, submission);
  await (await createModerator(server)).runAction(`/comments/${comment.id}/hide`);

  await deleteAccount(user);

  expect((await getSubmission(other, submission)).commentCount).toBe(1);
  await expectCountersToMatchRows(server);
});

test('notifications and the push token are deleted, and a queued push is dropped', async () => {
  await registerPushToken(user);
  await postVote(other, await createSubmission(user)).expect(201);

  await deleteAccount(user);
  await server.runJobs();

  expect(getPushes(server, user)).toEqual([]);
  expect(await countRows(server, 'notifications')).toBe(0);
  const prefs = await server.database.selectFrom('notification_prefs').select('userId').execute();
  expect(prefs).toEqual([{ userId: other.id }]);
});

test('blocks and reports are deleted in both directions, and those between others stay', async () => {
  const third = await createUser(server);
  for (const [source, target] of [
    [user, other],
    [other, user],
    [other, third],
  ]) {
    await createBlock(source, target);
    await createReport(source, 'user', target);
  }

  await deleteAccount(user);

  expect(await countRows(server, 'blocks')).toBe(1);
  expect(await countRows(server, 'reports')).toBe(1);
});

test('the audit log keeps its events without the former handle', async () => {
  const moderator = await createModerator(server);
  await moderator.runAction(`/bakers/${user.id}/reset-handle`);

  await deleteAccount(user);

  const text = await moderator.getText('/audit');
  expect(text).toContain('Reset the handle of deleted baker');
  expect(text).not.toContain(user.handle);
});
