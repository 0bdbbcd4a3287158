import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { runScheduler } from '../../src/jobs/scheduler.js';
import { countRows, countStatuses, expectProblem } from '../support/assertions.js';
import {
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
  expectCountersToMatchRows,
  getSubmission,
  postVote,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers } from '../support/users.js';

const server = useTestServer();
let author, voter, submission;

beforeEach(async () => {
  [author, voter] = await createUsers(server, 2);
  submission = await createSubmission(author);
});

test('acceptance check 5: a vote raises the count by 1 and stays cast', async () => {
  await postVote(voter, submission).expect(201, { voteCount: 1 });

  expect(await getSubmission(voter, submission)).toMatchObject({ voteCount: 1, hasVoted: true });
  expect(await getSubmission(author, submission)).toMatchObject({ voteCount: 1, hasVoted: false });
});

test("acceptance check 6: a vote for one's own submission is refused", async () => {
  expectProblem(await postVote(author, submission), 403, 'self_vote_forbidden');
});

test('a second vote is refused and not counted', async () => {
  await postVote(voter, submission).expect(201);

  expectProblem(await postVote(voter, submission), 409, 'already_voted');
  expect((await getSubmission(voter, submission)).voteCount).toBe(1);
});

test('a vote cannot be deleted', async () => {
  await postVote(voter, submission).expect(201);

  expectProblem(
    await voter.api.delete(`/submissions/${submission.id}/votes`),
    405,
    'method_not_allowed',
  );
});

test('a vote for an unknown submission answers 404', async () => {
  expectProblem(await postVote(voter, { id: randomUUID() }), 404, 'not_found');
});

describe('with the scheduler stopped', () => {
  test('a vote on Monday at 23:59:59.999 counts', async () => {
    server.clock.setTime('2026-03-09T23:59:59.999Z');

    await postVote(voter, submission).expect(201);
  });

  test('a vote on Tuesday at 00:00:00.000 is refused', async () => {
    server.clock.setTime('2026-03-10T00:00:00.000Z');

    expectProblem(await postVote(voter, submission), 403, 'challenge_closed');
  });
});

describe('concurrency', () => {
  test('200 votes at once give exactly 200', async () => {
    const voters = await createUsers(server, 200);

    const responses = await Promise.all(voters.map((user) => postVote(user, submission)));

    expect(countStatuses(responses)).toEqual({ 201: 200 });
    expect(new Set(responses.map(({ body }) => body.voteCount)).size).toBe(200);
    expect((await getSubmission(author, submission)).voteCount).toBe(200);
    expect(await countRows(server, 'votes')).toBe(200);
  });

  test('50 voters who each vote twice at once give 50 votes and 50 conflicts', async () => {
    const voters = await createUsers(server, 50);

    const responses = await Promise.all(
      voters.flatMap((user) => [postVote(user, submission), postVote(user, submission)]),
    );

    expect(countStatuses(responses)).toEqual({ 201: 50, 409: 50 });
    await expectCountersToMatchRows(server);
  });

  test('votes that race a deletion leave no vote behind', async () => {
    const votes = (await createUsers(server, 30)).map(async (user) => postVote(user, submission));

    await Promise.race(votes);
    await author.api.delete(`/submissions/${submission.id}`).expect(204);

    expect((await Promise.all(votes)).filter(({ status }) => ![201, 404].includes(status))).toEqual(
      [],
    );
    expect(await countRows(server, 'votes')).toBe(0);
  });

  test('no vote commits after the ranking, even from a process whose clock is behind', async () => {
    server.clock.advance(1);
    const [otherSubmission] = await createSubmissionsWithVotes(server, [0]);
    const voters = await createUsers(server, 60);
    const votes = voters.map(async (user, index) =>
      postVote(user, index % 2 ? submission : otherSubmission),
    );
    const schedulerClock = { now: () => new Date('2026-03-10T00:00:00.000Z') };

    await Promise.race(votes);
    await runScheduler({ ...server.services, clock: schedulerClock });
    const ranked = [
      await getSubmission(voter, submission),
      await getSubmission(voter, otherSubmission),
    ];

    const { 201: acceptedCount, 403: refusedCount = 0 } = countStatuses(await Promise.all(votes));
    expect(acceptedCount + refusedCount).toBe(60);
    expect(ranked[0].voteCount + ranked[1].voteCount).toBe(acceptedCount);
    expect(ranked[0].finalRank).toBe(ranked[0].voteCount >= ranked[1].voteCount ? 1 : 2);
  });
});

test('a vote in a finished week is refused', async () => {
  await closeWeek(server);

  expectProblem(await postVote(await createUser(server), submission), 403, 'challenge_closed');
});
