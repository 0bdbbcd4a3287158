import { expect, test } from 'vitest';
import { getShuffleKey, getShuffleStart } from '../../src/features/submissions/shuffle.js';
import { expectProblem } from '../support/assertions.js';
import {
  createSubmission,
  createSubmissionsWithVotes,
  listAllPages,
  moveClockToClose,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers } from '../support/users.js';

const server = useTestServer();

const createSubmissions = (count) => createSubmissionsWithVotes(server, Array(count).fill(0));
const getIds = (items) => items.map(({ id }) => id);

test('newest order pages from the latest submission to the earliest', async () => {
  const submissions = await createSubmissions(23);

  const items = await listAllPages(submissions[0].user, '/submissions', { order: 'newest' });

  expect(getIds(items)).toEqual(getIds(submissions).reverse());
});

test("shuffle order shows the viewer's own first, then the rest upward from their start, wrapping once", async () => {
  const submissions = await createSubmissions(43);

  for (const own of submissions.slice(0, 15)) {
    const start = getShuffleStart(own.user.id, own.challengeId);
    const getDistance = (submission) =>
      (getShuffleKey(submissions.indexOf(submission) + 1) - start) >>> 0;
    const others = submissions
      .filter((submission) => submission !== own)
      .sort((left, right) => getDistance(left) - getDistance(right));

    expect(getIds(await listAllPages(own.user, '/submissions'))).toEqual(getIds([own, ...others]));
  }
});

test.each(['shuffle', 'newest'])(
  'a submission between two %s pages repeats and drops nothing',
  async (order) => {
    const submissions = await createSubmissions(22);
    const [viewer, author] = await createUsers(server, 2);
    const first = (await viewer.api.get('/submissions').query({ order })).body;

    const added = await createSubmission(author);
    const second = (await viewer.api.get('/submissions').query({ order, cursor: first.nextCursor }))
      .body;

    const ids = getIds([...first.items, ...second.items]).filter((id) => id !== added.id);
    expect(ids.sort()).toEqual(getIds(submissions).sort());
  },
);

test('shuffle keys give 500 submissions a nearly equal chance of the first page', () => {
  const keys = Array.from({ length: 500 }, (_, index) => getShuffleKey(index + 1)).sort(
    (a, b) => a - b,
  );

  // A key is on the first page of every viewer who starts within the 20 keys up to it.
  const rangeSizes = keys.map((key, index) => (key - keys.at(index - 20)) >>> 0);

  expect(Math.max(...rangeSizes) / Math.min(...rangeSizes)).toBeLessThan(1.2);
});

test('the feed is empty between weeks', async () => {
  const [{ user }] = await createSubmissions(1);
  await moveClockToClose(server);

  expect((await user.api.get('/submissions')).body).toEqual({ items: [], nextCursor: null });
});

test.each(['', '!', 'LTE', 'e30'])('the cursor %j is refused by name', async (cursor) => {
  const user = await createUser(server);

  expectProblem(
    await user.api.get('/submissions').query({ cursor }),
    400,
    'validation_failed',
    'cursor',
  );
});
