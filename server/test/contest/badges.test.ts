import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addVotes,
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  getCurrentChallenge,
  postVote,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, getBadge, getProfile } from '../support/users.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

/** Plays one week per element: an oven type to enter with, or null to skip the week. */
async function playWeeks(ovenTypes) {
  for (const ovenType of ovenTypes) {
    if (ovenType) await createSubmission(user, { ovenType });
    await closeWeek(server);
  }
}

const listNewBadges = async () => (await getCurrentChallenge(user)).viewer.newBadges;

test('a new user has nine locked badges', async () => {
  const { badges } = await getProfile(user);

  expect(badges).toEqual(
    Array(9).fill(expect.objectContaining({ awardCount: 0, progress: 0, weekNumber: null })),
  );
});

test('First Slice stays after the submission is deleted', async () => {
  await user.api.delete(`/submissions/${(await createSubmission(user)).id}`).expect(204);

  expect(await getBadge(user, 'firstSlice')).toMatchObject({ awardCount: 1, progress: 1 });
});

test('Pizza Enthusiast comes with the fifth submission', async () => {
  await playWeeks(Array(4).fill('grill'));
  expect(await getBadge(user, 'pizzaEnthusiast')).toMatchObject({ awardCount: 0, progress: 4 });

  await createSubmission(user);

  expect(await getBadge(user, 'pizzaEnthusiast')).toMatchObject({ awardCount: 1, weekNumber: 5 });
});

test('Streak 4 comes with four weeks in a row across New Year', async () => {
  await server.reset('2026-12-16T12:00:00Z');
  user = await createUser(server);

  await playWeeks(Array(4).fill('grill'));

  expect(await getBadge(user, 'streak4')).toMatchObject({ awardCount: 1, weekNumber: 4 });
});

test('a skipped week restarts the streak', async () => {
  await playWeeks(['grill', 'grill', 'grill', null, 'grill']);

  expect(await getBadge(user, 'streak4')).toMatchObject({ awardCount: 0, progress: 1 });
});

test('Oven Explorer comes with the third oven type, also through an edit', async () => {
  await playWeeks(['grill', 'woodFired']);
  const { id } = await createSubmission(user, { ovenType: 'grill' });
  expect(await getBadge(user, 'ovenExplorer')).toMatchObject({ awardCount: 0, progress: 2 });

  await user.api.patch(`/submissions/${id}`).send({ ovenType: 'homeOven' }).expect(200);

  expect((await getBadge(user, 'ovenExplorer')).awardCount).toBe(1);
});

test('Crowd Favorite comes with the 25th vote, once', async () => {
  const submission = await createSubmission(user);
  await addVotes(server, submission, 24);
  expect(await getBadge(user, 'crowdFavorite')).toMatchObject({ awardCount: 0, progress: 24 });

  await addVotes(server, submission, 3);

  expect((await getBadge(user, 'crowdFavorite')).awardCount).toBe(1);
});

test('Taste Tester comes with the 50th vote cast, also when it coincides with the 49th', async () => {
  const submissions = await createSubmissionsWithVotes(server, Array(50).fill(0));
  const voteForAll = (list) => Promise.all(list.map((item) => postVote(user, item).expect(201)));
  await voteForAll(submissions.slice(0, 48));

  await voteForAll(submissions.slice(48));

  expect((await getBadge(user, 'tasteTester')).awardCount).toBe(1);
});

test('Taste Tester does not come with the 49th vote cast', async () => {
  const submissions = await createSubmissionsWithVotes(server, Array(49).fill(0));

  await Promise.all(submissions.map((submission) => postVote(user, submission).expect(201)));

  expect(await getBadge(user, 'tasteTester')).toMatchObject({ awardCount: 0, progress: 49 });
});

test("Comment Crust's progress counts comments that are not hidden", async () => {
  const { id: submissionId } = await createSubmission(user);
  const comment = { submissionId, authorId: user.id, body: 'Yum', createdAt: server.clock.now() };
  const rows = [false, false, true].map((hidden) => ({ ...comment, id: randomUUID(), hidden }));
  await server.database.insertInto('comments').values(rows).execute();

  expect(await getBadge(user, 'commentCrust')).toMatchObject({ progress: 2, threshold: 20 });
});

test('Weekly Winner is awarded once per challenge', async () => {
  await playWeeks(['grill', 'grill']);

  expect(await getBadge(user, 'weeklyWinner')).toMatchObject({ awardCount: 2, weekNumber: 2 });
});

describe('new badges', () => {
  test('carry their points and submission', async () => {
    const { id: submissionId } = await createSubmission(user);
    await closeWeek(server);

    expect(await listNewBadges()).toMatchObject([
      { code: 'firstSlice', points: 10, submissionId },
      { code: 'weeklyWinner', points: 100, submissionId },
      { code: 'podium', points: 100, submissionId },
    ]);
  });

  test('are listed until acknowledged', async () => {
    await playWeeks(['grill']);
    const [shown, ...others] = await listNewBadges();

    await user.api
      .post('/me/badge-acknowledgements')
      .send({ ids: [shown.id] })
      .expect(204);

    expect(await listNewBadges()).toEqual(others);
  });

  test('cannot be acknowledged by another user', async () => {
    await createSubmission(user);
    const [badge] = await listNewBadges();
    const other = await createUser(server);

    await other.api
      .post('/me/badge-acknowledgements')
      .send({ ids: [badge.id] })
      .expect(204);

    expect(await listNewBadges()).toEqual([badge]);
  });
});
