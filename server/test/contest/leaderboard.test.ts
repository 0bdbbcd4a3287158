import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../support/assertions.js';
import {
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  getLeaderboard,
  listAllPages,
  moveClockToClose,
  postVote,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers, insertBlock } from '../support/users.js';

const server = useTestServer();

const getIds = (rows) => rows.map((row) => row.submissionId);

test('ranks by votes, then by earlier creation', async () => {
  const [first, second, third] = await createSubmissionsWithVotes(server, [1, 2, 1]);

  const { items } = await getLeaderboard(first.user);

  expect(getIds(items)).toEqual([second.id, first.id, third.id]);
  expect(items[0]).toEqual({
    rank: 1,
    submissionId: second.id,
    voteCount: 2,
    author: second.author,
    photo: second.photos[0],
  });
});

test("a tie to the millisecond falls to the id, in the list and in the viewer's row", async () => {
  const users = await createUsers(server, 4);
  const submissions = await Promise.all(users.map((user) => createSubmission(user)));

  for (const user of users) {
    const { items, viewerRow } = await getLeaderboard(user);
    expect(getIds(items)).toEqual(submissions.map(({ id }) => id).sort());
    expect(items).toContainEqual(viewerRow);
  }
});

test("pages through all ranks and pins a viewer's row from a later page", async () => {
  const submissions = await createSubmissionsWithVotes(server, Array(52).fill(0));
  const { user } = submissions.at(-1);

  const firstPage = await getLeaderboard(user);
  const rows = await listAllPages(user, '/leaderboard');

  expect([firstPage.items.length, firstPage.viewerRow.rank]).toEqual([50, 52]);
  expect(rows.map((row) => row.rank)).toEqual(submissions.map((_, index) => index + 1));
});

test('a finished week is read by its challengeId', async () => {
  const [loser, winner] = await createSubmissionsWithVotes(server, [0, 1]);
  await closeWeek(server);

  const { items, challenge } = await getLeaderboard(loser.user, { challengeId: loser.challengeId });

  expect(challenge).toMatchObject({ weekNumber: 1, status: 'resulted', submissionCount: 2 });
  expect(getIds(items)).toEqual([winner.id, loser.id]);
});

test('is empty between weeks', async () => {
  const [{ user }] = await createSubmissionsWithVotes(server, [0]);
  await moveClockToClose(server);

  expect(await getLeaderboard(user)).toEqual({
    items: [],
    nextCursor: null,
    challenge: null,
    viewerRow: null,
  });
});

test('an unknown challengeId answers 404', async () => {
  const user = await createUser(server);

  expectProblem(await user.api.get(`/leaderboard?challengeId=${randomUUID()}`), 404, 'not_found');
});

describe('while the ranking is cached', () => {
  async function voteAfterCaching() {
    const [leader, runnerUp] = await createSubmissionsWithVotes(server, [0, 0]);
    const voter = await createUser(server);
    await getLeaderboard(voter);
    await postVote(voter, runnerUp).expect(201);
    return { leader, runnerUp, voter };
  }

  test('a voter sees their vote at once', async () => {
    const { runnerUp, voter } = await voteAfterCaching();

    expect((await getLeaderboard(voter)).items[0].submissionId).toBe(runnerUp.id);
  });

  test('other viewers see a vote within one second', async () => {
    const { leader, runnerUp } = await voteAfterCaching();
    expect((await getLeaderboard(leader.user)).items[0].submissionId).toBe(leader.id);

    server.clock.advance(1000);

    expect((await getLeaderboard(leader.user)).items[0].submissionId).toBe(runnerUp.id);
  });

  test("the viewer's own row is current", async () => {
    const { runnerUp } = await voteAfterCaching();

    expect((await getLeaderboard(runnerUp.user)).viewerRow).toMatchObject({
      rank: 1,
      voteCount: 1,
    });
  });

  test('a block applies at once and leaves the ranks true', async () => {
    const { leader, runnerUp } = await voteAfterCaching();

    await insertBlock(server, leader.user, runnerUp.user);

    expect((await getLeaderboard(runnerUp.user)).items).toMatchObject([
      { submissionId: runnerUp.id, rank: 2 },
    ]);
  });
});
