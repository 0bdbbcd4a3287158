import { beforeEach, describe, expect, test } from 'vitest';
import { createComment, registerPushToken } from '../support/activity.js';
import { countRows, expectProblem, repeatRequest } from '../support/assertions.js';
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
  listChallengeRows,
  postVote,
} from '../support/contest.js';
import { setAvatar, uploadPhoto } from '../support/photos.js';
import { createReport, listReportRows } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import {
  createUsers,
  getBadge,
  getProfile,
  signIn,
  signUp,
  toSignedInUser,
} from '../support/users.js';

const server = useTestServer();
let moderator, baker, other;

beforeEach(async () => {
  moderator = await createModerator(server);
  [baker, other] = await createUsers(server, 2);
});

/** The moderator's session does not outlast a week. */
async function finishWeek() {
  await closeWeek(server);
  moderator = await createModerator(server);
}

describe('hiding', () => {
  test('an entry withdraws its points and resolves its reports', async () => {
    const submission = await createSubmission(baker);
    await createReport(other, 'submission', submission);

    await moderator.runAction(`/entries/${submission.id}/hide`);

    expect((await getProfile(baker)).totalPoints).toBe(0);
    expect(await listReportRows(server)).toMatchObject([{ status: 'actioned' }]);
  });

  test.each(['entries', 'comments'])(
    '%s several times at once counts and is logged once',
    async (section) => {
      const submission = await createSubmission(baker);
      const { id } = section === 'entries' ? submission : await createComment(other, submission);

      await repeatRequest(4, () => moderator.runAction(`/${section}/${id}/hide`));

      await expectCountersToMatchRows(server);
      expect(await countRows(server, 'audit_events')).toBe(1);
    },
  );

  test('a comment is undone by restoring it', async () => {
    const submission = await createSubmission(baker);
    const comment = await createComment(other, submission);
    await moderator.runAction(`/comments/${comment.id}/hide`);

    await moderator.runAction(`/comments/${comment.id}/restore`);

    expect(await listAllPages(baker, `/submissions/${submission.id}/comments`)).toEqual([comment]);
    await expectCountersToMatchRows(server);
  });
});

describe('the winner of a finished week', () => {
  let submissions;

  beforeEach(async () => {
    submissions = await createSubmissionsWithVotes(server, [3, 2, 1, 0]);
    await finishWeek();
    await moderator.runAction(`/entries/${submissions[0].id}/hide`);
  });

  async function getResult({ user }) {
    const { bestRank, totalPoints, badges } = await getProfile(user);
    const weeklyBadges = badges.filter(({ threshold, awardCount }) => !threshold && awardCount);
    return [bestRank, totalPoints, ...weeklyBadges.map(({ code }) => code)];
  }

  test('passes ranks, points and weekly badges on when hidden', async () => {
    expect(await Promise.all(submissions.map(getResult))).toEqual([
      [null, 0],
      [1, 110, 'weeklyWinner', 'podium'],
      [2, 70, 'podium'],
      [3, 40, 'podium'],
    ]);
  });

  test('takes them back when restored', async () => {
    await moderator.runAction(`/entries/${submissions[0].id}/restore`);

    expect(await Promise.all(submissions.map(getResult))).toEqual([
      [1, 110, 'weeklyWinner', 'podium'],
      [2, 70, 'podium'],
      [3, 40, 'podium'],
      [4, 10],
    ]);
  });
});

test('restoring an entry awards the badge that it completes', async () => {
  const { id } = await createSubmission(baker, { ovenType: 'grill' });
  await moderator.runAction(`/entries/${id}/hide`);
  for (const ovenType of ['homeOven', 'woodFired']) {
    await finishWeek();
    await createSubmission(baker, { ovenType });
  }

  await moderator.runAction(`/entries/${id}/restore`);

  expect((await getBadge(baker, 'ovenExplorer')).awardCount).toBe(1);
});

describe('suspension', () => {
  const suspendUser = (user, fields?) => moderator.runAction(`/bakers/${user.id}/suspend`, fields);

  test('revokes sessions and refuses sign-in', async () => {
    const account = toSignedInUser(server, await signUp(server, 'ana@example.com'));

    await suspendUser(account);

    expectProblem(await account.api.get('/me'), 401, 'session_invalid');
    expectProblem(await signIn(server, 'ana@example.com'), 403, 'account_suspended');
  });

  test('clears the push token', async () => {
    await registerPushToken(baker);

    await suspendUser(baker);

    const prefs = await server.database
      .selectFrom('notification_prefs')
      .select('pushToken')
      .execute();
    expect(prefs).toEqual([{ pushToken: null }, { pushToken: null }]);
  });

  test('ends with reinstatement, which revives no old session', async () => {
    const account = toSignedInUser(server, await signUp(server, 'ana@example.com'));
    await suspendUser(account);

    await moderator.runAction(`/bakers/${account.id}/reinstate`);

    await signIn(server, 'ana@example.com').expect(200);
    await account.api.get('/me').expect(401);
  });

  test('hides the open entry only', async () => {
    const pastSubmission = await createSubmission(baker);
    await finishWeek();
    await createSubmission(baker);

    await suspendUser(baker);

    expect(await listAllPages(other, `/users/${baker.id}/submissions`)).toMatchObject([
      { submissionId: pastSubmission.id },
    ]);
  });

  test.each([
    [{}, 1],
    [{ isVoteFraud: 'on' }, 0],
  ])('with %j leaves %i votes in the open week, and the past ones', async (fields, voteCount) => {
    const pastSubmission = await createSubmission(other);
    await postVote(baker, pastSubmission).expect(201);
    await finishWeek();
    await postVote(baker, await createSubmission(other)).expect(201);

    await suspendUser(baker, fields);

    expect((await getLeaderboard(other)).items).toMatchObject([{ voteCount }]);
    expect((await getSubmission(other, pastSubmission)).voteCount).toBe(1);
  });

  test('of selected voters removes their votes only', async () => {
    const submission = await createSubmission(baker);
    const voters = await createUsers(server, 2);
    for (const voter of [other, ...voters]) await postVote(voter, submission).expect(201);

    await moderator.runAction('/vote-fraud', { userIds: voters.map(({ id }) => id) });

    expect(await getSubmission(other, submission)).toMatchObject({ voteCount: 1, hasVoted: true });
  });
});

test('a reset handle is neutral and leaves the baker able to enter', async () => {
  await moderator.runAction(`/bakers/${baker.id}/reset-handle`);

  expect((await createSubmission(baker)).author.handle).toMatch(/^baker_[0-9a-f]{10}$/);
});

test('a user cannot take their reset handle again', async () => {
  const { handle } = baker;

  await moderator.runAction(`/bakers/${baker.id}/reset-handle`);

  await baker.api.get('/handles/check').query({ h: handle }).expect(200, { status: 'taken' });
  expectProblem(await baker.api.patch('/me').send({ handle }), 409, 'handle_taken');
});

test('another user can take a reset handle', async () => {
  const { handle } = baker;

  await moderator.runAction(`/bakers/${baker.id}/reset-handle`);

  expect((await other.api.patch('/me').send({ handle }).expect(200)).body.handle).toBe(handle);
});

test('a reset avatar leaves the profile and its URL answers 404', async () => {
  const { key } = await setAvatar(baker, await uploadPhoto(baker));

  await moderator.runAction(`/bakers/${baker.id}/reset-avatar`);

  expect((await getProfile(baker)).avatarKey).toBeNull();
  await server.guest.get(`/media/${key}/thumbnail`).expect(404);
});

describe('deleting an account', () => {
  test("is refused with another account's handle", async () => {
    await moderator
      .postForm(`/bakers/${baker.id}/delete`, { confirmation: other.handle })
      .expect(400);

    await baker.api.get('/me').expect(200);
  });

  test('accepts its handle as people type it', async () => {
    const confirmation = ` @${baker.handle.toUpperCase()} `;

    await moderator.runAction(`/bakers/${baker.id}/delete`, { confirmation });

    await baker.api.get('/me').expect(401);
  });
});

describe('editing a week', () => {
  const texts = { title: 'Summer Special', theme: 'Tomatoes at their best.' };

  test('shows the new texts once it opens', async () => {
    const [, next] = await listChallengeRows(server);

    await moderator.runAction(`/weeks/${next.id}`, texts);
    await closeWeek(server);

    expect((await getCurrentChallenge(baker)).challenge).toMatchObject(texts);
  });

  test("stores neither an empty text nor the catalogue's own", async () => {
    const [, next] = await listChallengeRows(server);
    await moderator.runAction(`/weeks/${next.id}`, texts);

    await moderator.runAction(`/weeks/${next.id}`, { title: 'From the Garden', theme: ' ' });

    expect((await listChallengeRows(server))[1]).toMatchObject({
      customTitle: null,
      customTheme: null,
    });
  });

  test('joins the lines of a theme', async () => {
    const [, next] = await listChallengeRows(server);

    await moderator.runAction(`/weeks/${next.id}`, { title: '', theme: 'Red\r\nand green\r\n' });

    expect((await listChallengeRows(server))[1].customTheme).toBe('Red and green');
  });

  test('is refused once it has started', async () => {
    const [open] = await listChallengeRows(server);

    await moderator.postForm(`/weeks/${open.id}`, texts).expect(403);
  });
});

test('the audit log records every action, latest first', async () => {
  const submission = await createSubmission(baker);
  await setAvatar(baker, await uploadPhoto(baker));
  await postVote(baker, await createSubmission(other)).expect(201);
  await createReport(other, 'submission', submission);
  const [, next] = await listChallengeRows(server);

  await moderator.runAction(`/reports/submission/${submission.id}/dismiss`);
  await moderator.runAction(`/bakers/${baker.id}/suspend`, { isVoteFraud: 'on' });
  await moderator.runAction(`/bakers/${baker.id}/reinstate`);
  await moderator.runAction(`/entries/${submission.id}/restore`);
  await moderator.runAction(`/bakers/${baker.id}/reset-handle`);
  await moderator.runAction(`/bakers/${baker.id}/reset-avatar`);
  await moderator.runAction(`/weeks/${next.id}`, { title: 'Summer', theme: '' });
  await moderator.runAction(`/bakers/${baker.id}/delete`, { confirmation: baker.email });

  const text = await moderator.getText('/audit');
  const labels = [
    'Deleted the account',
    'Edited',
    'Removed the profile photo',
    'Reset the handle',
    'Restored',
    'Reinstated',
    'Removed the votes',
    'Hid',
    'Suspended',
    'Dismissed',
  ];
  expect(text).toMatch(new RegExp(labels.join('.*moderator@example.com.*')));
});
