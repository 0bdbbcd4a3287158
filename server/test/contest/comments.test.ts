import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setCommentHidden } from '../../src/features/comments/comment-writes.js';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import { RATE_LIMITS } from '../../src/infrastructure/http/rate-limiter.js';
import { createComment, listNotifications, postComment } from '../support/activity.js';
import { countStatuses, expectProblem } from '../support/assertions.js';
import {
  closeWeek,
  createSubmission,
  expectCountersToMatchRows,
  setHiddenColumn,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers, getBadge, insertBlock } from '../support/users.js';

const server = useTestServer({ rateLimitMultiplier: 1 });
let baker, commenter, submission;

beforeEach(async () => {
  [baker, commenter] = await createUsers(server, 2);
  submission = await createSubmission(baker);
});

const getComments = (user, query = {}) =>
  user.api.get(`/submissions/${submission.id}/comments`).query(query);
const listBodies = async (user) => (await getComments(user)).body.items.map(({ body }) => body);
const getCommentCount = async () =>
  (await baker.api.get(`/submissions/${submission.id}`)).body.commentCount;
const setHidden = (comment, hidden) =>
  runTransaction(server.database, (transaction) =>
    setCommentHidden(transaction, comment.id, hidden),
  );
const postComments = (count, fields = {}) =>
  Promise.all(
    Array.from({ length: count }, () =>
      postComment(commenter, submission, { body: 'Yum', ...fields }),
    ),
  );

test('a comment is listed with its author, and counted', async () => {
  const comment = await createComment(commenter, submission, '  Lovely crust\n');

  expect((await getComments(baker)).body).toEqual({
    items: [
      {
        id: comment.id,
        submissionId: submission.id,
        author: { id: commenter.id, handle: commenter.handle, avatarKey: null },
        body: 'Lovely crust',
        createdAt: server.clock.now().toISOString(),
      },
    ],
    nextCursor: null,
  });
  expect(await getCommentCount()).toBe(1);
});

test('the first page holds the latest comments, and each page is oldest first', async () => {
  const bodies = Array.from({ length: 32 }, (_, index) => `Comment ${index}`);
  for (const [index, body] of bodies.entries()) {
    await createComment(index % 2 ? baker : commenter, submission, body);
  }

  const latest = (await getComments(baker)).body;
  const earlier = (await getComments(baker, { cursor: latest.nextCursor })).body;

  expect(earlier).toMatchObject({ items: { length: 2 }, nextCursor: null });
  expect([...earlier.items, ...latest.items].map(({ body }) => body)).toEqual(bodies);
});

test.each([
  ['300 pizza emoji', '🍕'.repeat(300)],
  ['emoji with a joiner and a variation selector', '👩‍🍳❤️'],
  ['markup and wildcards', `<script>alert(1)</script> % _ ' {{name}} ?`],
])('a comment of %s is stored intact', async (_name, body) => {
  await createComment(commenter, submission, body);

  expect(await listBodies(baker)).toEqual([body]);
});

test.each([
  ['301 pizza emoji', '🍕'.repeat(301)],
  ['whitespace', ' \n '],
  ['invisible characters', '\u200b \u2060\u3164\u0085'],
])('a comment of %s is refused', async (_name, body) => {
  expectProblem(
    await postComment(commenter, submission, { body }),
    400,
    'validation_failed',
    'body',
  );
});

test('comments stay open after the close', async () => {
  await closeWeek(server);

  await postComment(commenter, submission, { body: 'Well deserved' }).expect(201);
});

test('comments are rate-limited per user', async () => {
  const limit = RATE_LIMITS.commentPerUser.maxRequests;

  expect(countStatuses(await postComments(limit + 1))).toEqual({ 201: limit, 429: 1 });
  await expectCountersToMatchRows(server);
});

test('the twentieth comment earns Comment Crust', async () => {
  await postComments(19);
  expect(await getBadge(commenter, 'commentCrust')).toMatchObject({ awardCount: 0, progress: 19 });

  await postComments(1);

  expect((await getBadge(commenter, 'commentCrust')).awardCount).toBe(1);
});

describe('a client id', () => {
  test('sent several times stores one comment and one notification', async () => {
    expect(countStatuses(await postComments(4, { id: randomUUID() }))).toEqual({ 201: 4 });

    expect(await getCommentCount()).toBe(1);
    expect((await listNotifications(baker)).items).toHaveLength(1);
  });

  test("of another user's comment neither returns nor changes it", async () => {
    const { id } = await createComment(baker, submission, 'Original');

    const response = await postComment(commenter, submission, { id, body: 'Replaced' });

    expectProblem(response, 400, 'validation_failed', 'id');
    expect(await listBodies(baker)).toEqual(['Original']);
    expect(await getCommentCount()).toBe(1);
  });

  test('of a comment on another submission is refused', async () => {
    const { id } = await createComment(commenter, await createSubmission(commenter));

    expectProblem(
      await postComment(commenter, submission, { id, body: 'Yum' }),
      400,
      'validation_failed',
      'id',
    );
  });
});

describe('deletion', () => {
  test('by the author lowers the count once', async () => {
    const { id } = await createComment(commenter, submission);

    const responses = await Promise.all(
      [1, 2, 3].map(() => commenter.api.delete(`/comments/${id}`)),
    );

    expect(countStatuses(responses)).toEqual({ 204: 1, 404: 2 });
    expect(await getCommentCount()).toBe(0);
  });

  test('by anyone else answers 404', async () => {
    const { id } = await createComment(commenter, submission);

    expectProblem(await baker.api.delete(`/comments/${id}`), 404, 'not_found');
  });

  test('of a hidden comment does not lower the count again', async () => {
    const comment = await createComment(commenter, submission);
    await setHidden(comment, true);

    await commenter.api.delete(`/comments/${comment.id}`).expect(204);

    expect(await getCommentCount()).toBe(0);
  });
});

describe('visibility', () => {
  test.each([
    [[true, true], []],
    [[true, false, false], ['Lovely crust']],
  ])('setting hidden to %j in turn lists and counts %j', async (states, expected) => {
    const comment = await createComment(commenter, submission);

    for (const hidden of states) await setHidden(comment, hidden);

    expect(await listBodies(baker)).toEqual(expected);
    expect(await getCommentCount()).toBe(expected.length);
  });

  test('a block hides comments both ways', async () => {
    const other = await createUser(server);
    await createComment(commenter, submission, 'By the blocker');
    await createComment(other, submission, 'By the blocked');

    await insertBlock(server, commenter, other);

    expect(await listBodies(commenter)).toEqual(['By the blocker']);
    expect(await listBodies(other)).toEqual(['By the blocked']);
  });

  test.each([
    ['hidden', () => setHiddenColumn(server, submission, true)],
    ['blocked', () => insertBlock(server, baker, commenter)],
  ])('the comments of a %s submission answer 404', async (_name, makeInvisible) => {
    await makeInvisible();

    await getComments(commenter).expect(404);
    await postComment(commenter, submission, { body: 'Yum' }).expect(404);
    const rows = await server.database.selectFrom('submissions').select('commentCount').execute();
    expect(rows).toEqual([{ commentCount: 0 }]);
  });
});
