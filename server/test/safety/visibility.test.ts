import { beforeEach, describe, expect, test } from 'vitest';
import { routes } from '../../src/api/routes.js';
import { createComment, listNotifications, postComment } from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import { createModerator } from '../support/console.js';
import {
  closeWeek,
  createSubmission,
  getCurrentChallenge,
  postSubmission,
  postVote,
} from '../support/contest.js';
import { createBlock, postReport } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers } from '../support/users.js';

const server = useTestServer();
/** `author` owns `submission`, and wrote `comment` on the viewer's `ownSubmission`. */
let viewer, author, submission, ownSubmission, comment;

beforeEach(async () => {
  [viewer, author] = await createUsers(server, 2);
  submission = await createSubmission(author);
  ownSubmission = await createSubmission(viewer);
  comment = await createComment(author, ownSubmission);
});

async function hideContent() {
  const moderator = await createModerator(server);
  await moderator.runAction(`/entries/${submission.id}/hide`);
  await moderator.runAction(`/comments/${comment.id}/hide`);
}

const get = (path) => viewer.api.get(path);

async function getPodium() {
  await closeWeek(server);
  return get('/challenges/current');
}

/** The outcome of a JSON 200 is whether it contains the author's submission or comment. */
function getOutcome({ status, type, text }) {
  if (status !== 200 || type !== 'application/json') return status;
  return [submission.id, comment.id, comment.body].some((part) => text.includes(part))
    ? 'shown'
    : 'omitted';
}

// operationId, variant, request, outcome: while visible, across a block, when hidden
const CASES = [
  ['listSubmissions', 'shuffle', () => get('/submissions'), 'shown', 'omitted', 'omitted'],
  [
    'listSubmissions',
    'newest',
    () => get('/submissions?order=newest'),
    'shown',
    'omitted',
    'omitted',
  ],
  ['getLeaderboard', '', () => get('/leaderboard'), 'shown', 'omitted', 'omitted'],
  ['getSubmission', '', () => get(`/submissions/${submission.id}`), 'shown', 404, 404],
  ['getProfile', '', () => get(`/users/${author.id}`), 'omitted', 404, 'omitted'],
  ['listHistory', '', () => get(`/users/${author.id}/submissions`), 'shown', 404, 'omitted'],
  [
    'listComments',
    'their entry',
    () => get(`/submissions/${submission.id}/comments`),
    'omitted',
    404,
    404,
  ],
  [
    'listComments',
    'own entry',
    () => get(`/submissions/${ownSubmission.id}/comments`),
    'shown',
    'omitted',
    'omitted',
  ],
  ['listNotifications', '', () => get('/notifications'), 'shown', 'omitted', 'omitted'],
  ['getPhotoFile', '', () => get(`/media/${submission.photos[0].key}/feed`), 200, 200, 404],
  ['castVote', '', () => postVote(viewer, submission), 201, 404, 404],
  ['createComment', '', () => postComment(viewer, submission, { body: 'Hi' }), 201, 404, 404],
  [
    'updateSubmission',
    '',
    () => viewer.api.patch(`/submissions/${submission.id}`).send({}),
    404,
    404,
    404,
  ],
  ['deleteSubmission', '', () => viewer.api.delete(`/submissions/${submission.id}`), 404, 404, 404],
  ['deleteComment', '', () => viewer.api.delete(`/comments/${comment.id}`), 404, 404, 404],
  ['deleteVote', '', () => viewer.api.delete(`/submissions/${submission.id}/votes`), 405, 405, 405],
  ['createReport', 'submission', () => postReport(viewer, 'submission', submission), 204, 204, 404],
  ['createReport', 'comment', () => postReport(viewer, 'comment', comment), 204, 204, 404],
  ['createReport', 'user', () => postReport(viewer, 'user', author), 204, 204, 204],
  // Last, because it closes the week.
  ['getCurrentChallenge', 'podium', getPodium, 'shown', 'omitted', 'omitted'],
].map(([operationId, variant, send, visible, blocked, hidden]) => ({
  operationId,
  variant,
  send,
  outcomes: { visible, blocked, hidden },
}));

describe.each([
  ['there is no block and nothing is hidden', 'visible', () => undefined],
  ['the viewer blocks the author', 'blocked', () => createBlock(viewer, author)],
  ['the author blocks the viewer', 'blocked', () => createBlock(author, viewer)],
  ['the content is hidden', 'hidden', hideContent],
])('when %s', (_name, state, applyState) => {
  beforeEach(async () => {
    await applyState();
  });

  test('each read and write route has the outcome of the table', async () => {
    for (const { operationId, variant, send, outcomes } of CASES) {
      expect.soft(getOutcome(await send()), `${operationId} ${variant}`).toBe(outcomes[state]);
    }
  });

  test('the unread count agrees with the notification list', async () => {
    const { items, unreadCount } = await listNotifications(viewer);

    expect(unreadCount).toBe(items.length);
    expect((await getCurrentChallenge(viewer)).viewer.unreadNotificationCount).toBe(items.length);
  });
});

test('the table covers every route with a path parameter', () => {
  const operationIds = routes
    .filter(({ path }) => path.includes(':'))
    .map((route) => route.operationId);

  expect(CASES.map(({ operationId }) => operationId)).toEqual(expect.arrayContaining(operationIds));
});

describe('for its author, a hidden submission', () => {
  beforeEach(hideContent);

  test('still uses the one submission of the week', async () => {
    expect((await getCurrentChallenge(author)).viewer.submission).toEqual({
      id: submission.id,
      isHidden: true,
    });
    expectProblem(await postSubmission(author), 409, 'already_submitted');
  });

  test.each(['get', 'patch', 'delete'])('answers %s with 404', async (method) => {
    expectProblem(
      await author.api[method](`/submissions/${submission.id}`).send({}),
      404,
      'not_found',
    );
  });

  test('is in the history without a photo', async () => {
    const { body } = await author.api.get(`/users/${author.id}/submissions`);

    expect(body.items).toMatchObject([{ isHidden: true, photo: null }]);
  });
});
