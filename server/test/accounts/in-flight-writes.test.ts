import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createComment } from '../../src/features/comments/comment-writes.js';
import { blockUser } from '../../src/features/safety/blocks.js';
import { createReport } from '../../src/features/safety/reports.js';
import { createSubmission as storeSubmission } from '../../src/features/submissions/submission-writes.js';
import { updateAccount } from '../../src/features/users/accounts.js';
import { castVote } from '../../src/features/votes/votes.js';
import { DAY_MS } from '../../src/infrastructure/clock.js';
import { postComment } from '../support/activity.js';
import { countRows } from '../support/assertions.js';
import { createModerator } from '../support/console.js';
import {
  createSubmission,
  createSubmissionsWithVotes,
  expectCountersToMatchRows,
  postVote,
} from '../support/contest.js';
import { insertPhoto, listStoredFiles, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers } from '../support/users.js';

const server = useTestServer();
let user, other, submission, photo;

beforeEach(async () => {
  [user, other] = await createUsers(server, 2);
  submission = await createSubmission(other);
  photo = await insertPhoto(server, user);
});

// Called directly, as by a request that passed the session check just before the account ended.
const WRITES = {
  vote: () => castVote(server.services, user.id, submission.id),
  comment: () => createComment(server.services, user.id, submission.id, { body: 'Hi' }),
  submission: () =>
    storeSubmission(server.services, user.id, {
      challengeId: submission.challengeId,
      photoKeys: [photo.key],
      ingredients: 'Tomato',
      ovenType: 'grill',
    }),
  upload: () => insertPhoto(server, user),
  'handle change': () => updateAccount(server.services, user.id, { handle: 'still_here' }),
  block: () => blockUser(server.services, user.id, other.id),
  report: () =>
    createReport(server.services, user.id, {
      targetType: 'user',
      targetId: other.id,
      reason: 'spam',
    }),
};

describe.each([
  ['deletion', () => user.api.delete('/me').expect(204)],
  [
    'suspension',
    async () => (await createModerator(server)).runAction(`/bakers/${user.id}/suspend`),
  ],
])('after a %s', (_name, endAccount) => {
  test.each(Object.entries(WRITES))('an in-flight %s is refused', async (_write, write) => {
    await endAccount();

    await expect(write()).rejects.toMatchObject({ code: 'session_invalid' });
  });
});

describe('an upload whose files are written after the deletion and its jobs', () => {
  let key;

  beforeEach(async () => {
    const { mediaStorage } = server.services;
    const putFile = mediaStorage.put.bind(mediaStorage);
    let deletion;
    vi.spyOn(mediaStorage, 'put').mockImplementation(async (...parameters) => {
      await (deletion ??= user.api.delete('/me').expect(204).then(server.runJobs));
      await putFile(...parameters);
    });
    ({ key } = await uploadPhoto(user));
  });

  test('is not served', async () => {
    await server.guest.get(`/media/${key}/full`).expect(404);
  });

  test('loses its files when it expires', async () => {
    const listUploadFiles = () => listStoredFiles(server).filter((name) => name.startsWith(key));
    expect(listUploadFiles()).toHaveLength(3);

    server.clock.advance(DAY_MS);
    await server.runJobs();

    expect(listUploadFiles()).toEqual([]);
  });
});

test('votes and comments that race with a deletion leave nothing behind', async () => {
  const submissions = await createSubmissionsWithVotes(server, [0, 0, 0, 0]);
  const sendWrites = (targets) =>
    targets.flatMap((target) => [
      postVote(user, target),
      postComment(user, target, { body: 'Hi' }),
    ]);

  const responses = await Promise.all([
    ...sendWrites(submissions.slice(0, 2)),
    user.api.delete('/me').expect(204),
    ...sendWrites(submissions.slice(2)),
  ]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await countRows(server, 'votes')).toBe(0);
  expect(await countRows(server, 'comments')).toBe(0);
  await expectCountersToMatchRows(server);
});
