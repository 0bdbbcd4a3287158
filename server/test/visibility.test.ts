import { beforeEach, describe, expect, test } from 'vitest';
import { expectProblem } from './support/assertions.js';
import {
  closeWeek,
  createSubmission,
  getCurrent,
  getLeaderboard,
  postSubmission,
  postVote,
  setHiddenColumn,
} from './support/contest.js';
import { useTestServer } from './support/test-server.js';
import { createUsers, insertBlock } from './support/users.js';

const server = useTestServer();
let viewer, author, submission;

beforeEach(async () => {
  [viewer, author] = await createUsers(server, 2);
  submission = await createSubmission(author);
});

describe.each([
  ['the viewer blocks the author', () => insertBlock(server, viewer, author)],
  ['the author blocks the viewer', () => insertBlock(server, author, viewer)],
  ['the submission is hidden', () => setHiddenColumn(server, submission, true)],
])('when %s', (_name, conceal) => {
  beforeEach(conceal);

  test.each(['/submissions', '/submissions?order=newest', '/leaderboard'])(
    '%s omits it',
    async (path) => {
      expect((await viewer.api.get(path).expect(200)).body.items).toEqual([]);
    },
  );

  test('reading it answers 404', async () => {
    expectProblem(await viewer.api.get(`/submissions/${submission.id}`), 404, 'not_found');
  });

  test('voting for it answers 404', async () => {
    expectProblem(await postVote(viewer, submission), 404, 'not_found');
  });

  test("last week's podium omits it", async () => {
    await closeWeek(server);

    expect((await getCurrent(viewer)).lastResults.podium).toEqual([]);
  });
});

test.each(['', '/submissions'])('/users/:id%s answers 404 across a block', async (suffix) => {
  await insertBlock(server, author, viewer);

  expectProblem(await viewer.api.get(`/users/${author.id}${suffix}`), 404, 'not_found');
  expectProblem(await author.api.get(`/users/${viewer.id}${suffix}`), 404, 'not_found');
});

describe('a hidden submission', () => {
  beforeEach(() => setHiddenColumn(server, submission, true));

  test("still uses its author's one submission of the week", async () => {
    expect((await getCurrent(author)).viewer.submission).toEqual({
      id: submission.id,
      isHidden: true,
    });
    await author.api.delete(`/submissions/${submission.id}`).expect(404);
    expectProblem(await postSubmission(author), 409, 'already_submitted');
  });

  test('is in the history for its author only, without a photo', async () => {
    const path = `/users/${author.id}/submissions`;

    expect((await author.api.get(path)).body.items).toMatchObject([
      { isHidden: true, photo: null },
    ]);
    expect((await viewer.api.get(path)).body.items).toEqual([]);
  });

  test('has photo URLs that answer 404', async () => {
    expectProblem(
      await server.guest.get(`/media/${submission.photos[0].key}/feed`),
      404,
      'not_found',
    );
  });
});

test("a deleted user's submission remains only as an anonymous leaderboard row", async () => {
  await closeWeek(server);
  await server.database
    .updateTable('users')
    .set({ handle: null, deletedAt: server.clock.now() })
    .where('id', '=', author.id)
    .execute();

  const { items } = await getLeaderboard(viewer, { challengeId: submission.challengeId });

  expect(items).toMatchObject([{ rank: 1, author: { handle: null }, photo: null }]);
  await viewer.api.get(`/submissions/${submission.id}`).expect(404);
});
