import { expect, test } from 'vitest';
import { findViewer } from '../../src/features/auth/sessions.js';
import { getLeaderboard } from '../../src/features/leaderboard/leaderboard.js';
import { listBlockedUserIds } from '../../src/features/safety/visibility.js';
import { getPushes, registerPushToken } from '../support/activity.js';
import {
  addVotes,
  closeWeek,
  createSubmission,
  createSubmissionsWithVotes,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers, insertBlock } from '../support/users.js';

// These call the features directly: requests on new connections never share a batch.
const server = useTestServer();

/** Returns the id of the viewer's row in each submission's leaderboard, read as its author. */
async function readOwnRowsConcurrently(submissions) {
  const readLeaderboard = ({ author, challengeId }) =>
    getLeaderboard(server.services, { id: author.id, locale: 'en' }, { challengeId });
  // With the rankings cached, the lookups of the own rows start together.
  await Promise.all(submissions.map(readLeaderboard));
  const leaderboards = await Promise.all(submissions.map(readLeaderboard));
  return leaderboards.map(({ viewerRow }) => viewerRow.submissionId);
}

test('each token of a batch resolves to its own user', async () => {
  const [first, second] = await createUsers(server, 2);

  const viewers = await Promise.all(
    [first.token, 'unknown', second.token].map((token) => findViewer(server.services, token)),
  );

  expect(viewers.map((viewer) => viewer?.id)).toEqual([first.id, undefined, second.id]);
});

test('each viewer of a batch gets only their own blocks', async () => {
  const [blocker, blocked, other] = await createUsers(server, 3);
  await insertBlock(server, blocker, blocked);

  const blockedIds = await Promise.all(
    [blocker, blocked, other].map(({ id }) => listBlockedUserIds(server.database, id)),
  );

  expect(blockedIds).toEqual([[blocked.id], [blocker.id], []]);
});

test('each viewer of a batch gets their own leaderboard row', async () => {
  const [first, second] = await createSubmissionsWithVotes(server, [0, 0]);

  expect(await readOwnRowsConcurrently([first, second])).toEqual([first.id, second.id]);
});

test("each challenge of a batch gets the viewer's row in that challenge", async () => {
  const [finished] = await createSubmissionsWithVotes(server, [0]);
  await closeWeek(server);
  const open = await createSubmission(finished.user);

  expect(await readOwnRowsConcurrently([finished, open])).toEqual([finished.id, open.id]);
});

test('each vote group of a batch keeps its own push interval', async () => {
  const [pushed, unpushed] = await createSubmissionsWithVotes(server, [0, 0]);
  await registerPushToken(pushed.user);
  await registerPushToken(unpushed.user);
  await addVotes(server, pushed, 1);
  await server.runJobs();

  await addVotes(server, pushed, 1);
  await addVotes(server, unpushed, 1);
  await server.runJobs();

  expect(getPushes(server, pushed.user)).toHaveLength(1);
  expect(getPushes(server, unpushed.user)).toHaveLength(1);
});
