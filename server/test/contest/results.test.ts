import { describe, expect, test } from 'vitest';
import { lockChallenge } from '../../src/features/challenges/challenges.js';
import { awardResults } from '../../src/features/challenges/results.js';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import {
  addVotes,
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  getCurrentChallenge,
  listChallengeRows,
  setHiddenColumn,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, getProfile } from '../support/users.js';

const server = useTestServer();

/** Returns [rank, total points, ...weekly badges] for the author of each submission. */
function listOutcomes(submissions) {
  return Promise.all(
    submissions.map(async ({ user }) => {
      const { bestRank, totalPoints, badges } = await getProfile(user);
      const weeklyBadges = badges.filter(
        (badge) => badge.threshold === null && badge.awardCount > 0,
      );
      return [bestRank, totalPoints, ...weeklyBadges.map(({ code }) => code)];
    }),
  );
}

function recomputeResults({ challengeId }) {
  return runTransaction(server.database, async (transaction) => {
    await lockChallenge(transaction, challengeId, 'exclusive');
    await awardResults(transaction, challengeId, server.clock.now());
  });
}

const FIRST = [1, 110, 'weeklyWinner', 'podium'];
const SECOND = [2, 70, 'podium'];
const THIRD = [3, 40, 'podium'];
const FOURTH = [4, 10];

test('acceptance check 8: the close ranks 9, 5, 5 and 1 votes, awards points and opens the next week', async () => {
  const submissions = [];
  for (const [time, voteCount] of [
    ['09:30', 1],
    ['10:00', 5],
    ['12:00', 5],
    ['15:00', 9],
  ]) {
    server.clock.setTime(`2026-03-04T${time}:00Z`);
    const user = await createUser(server);
    await addVotes(server, await createSubmission(user), voteCount);
    submissions.push({ user });
  }

  await closeWeek(server);

  expect(await listOutcomes(submissions)).toEqual([FOURTH, SECOND, THIRD, FIRST]);
  expect((await getCurrentChallenge(submissions[0].user)).challenge).toMatchObject({
    weekNumber: 2,
    opensAt: '2026-03-10T00:00:00.000Z',
  });
});

test.each([
  [0, []],
  [1, [FIRST]],
  [2, [FIRST, SECOND]],
])('a week with %i submissions awards only the ranks that exist', async (count, expected) => {
  const submissions = await createSubmissionsWithVotes(server, Array(count).fill(0));

  await closeWeek(server);

  expect(await listOutcomes(submissions)).toEqual(expected);
  expect((await listChallengeRows(server))[0].status).toBe('resulted');
});

describe('awarding a finished week again', () => {
  async function finishWeek() {
    const submissions = await createSubmissionsWithVotes(server, [3, 2, 1, 0]);
    await closeWeek(server);
    return submissions;
  }

  test('changes nothing when the submissions are the same', async () => {
    const [winner] = await finishWeek();
    const listBadges = () =>
      server.database.selectFrom('user_badges').selectAll().orderBy('id').execute();
    const expectedBadges = await listBadges();

    await recomputeResults(winner);

    expect(await listBadges()).toEqual(expectedBadges);
    expect(await listOutcomes([winner])).toEqual([FIRST]);
  });

  test('moves ranks, points and badges up when the winner is hidden, and back when restored', async () => {
    const submissions = await finishWeek();

    await setHiddenColumn(server, submissions[0], true);
    await recomputeResults(submissions[0]);
    expect(await listOutcomes(submissions)).toEqual([[null, 10], FIRST, SECOND, THIRD]);

    await setHiddenColumn(server, submissions[0], false);
    await recomputeResults(submissions[0]);
    expect(await listOutcomes(submissions)).toEqual([FIRST, SECOND, THIRD, FOURTH]);
  });

  test('gives a deleted user the rank and no award', async () => {
    const [hidden, deleted, ...others] = await finishWeek();
    await server.database
      .updateTable('users')
      .set({ deletedAt: server.clock.now() })
      .where('id', '=', deleted.user.id)
      .execute();

    await setHiddenColumn(server, hidden, true);
    await recomputeResults(hidden);

    expect(await listOutcomes(others)).toEqual([SECOND, THIRD]);
    const winnerAwards = await server.database
      .selectFrom('point_events')
      .selectAll()
      .where('reason', '=', 'place1')
      .execute();
    expect(winnerAwards).toEqual([]);
  });
});
