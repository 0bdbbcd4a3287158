import { expect } from 'vitest';
import { listCounterMismatches } from '../../dev/counter-mismatches.js';
import { insertPhoto } from './photos.js';
import { createUser, createUsers } from './users.js';

export async function getCurrentChallenge(user) {
  return (await user.api.get('/challenges/current').expect(200)).body;
}

/** Stores a photo and posts a valid submission, with `fields` replacing its defaults. */
export async function postSubmission(user, fields = {}) {
  return user.api.post('/submissions').send({
    challengeId: fields.challengeId ?? (await getOpenChallengeRow(user.server)).id,
    photoKeys: fields.photoKeys ?? [(await insertPhoto(user.server, user)).key],
    ingredients: 'Tomato, mozzarella, basil',
    ovenType: 'homeOven',
    ...fields,
  });
}

export async function createSubmission(user, fields = {}) {
  const response = await postSubmission(user, fields);
  expect(response.status, response.text).toBe(201);
  return response.body;
}

export function postVote(voter, submission) {
  return voter.api.post(`/submissions/${submission.id}/votes`);
}

export async function addVotes(server, submission, count) {
  const voters = await createUsers(server, count);
  await Promise.all(voters.map((voter) => postVote(voter, submission).expect(201)));
}

/** One submission per element, a second apart, each by a new user who is its `user` property. */
export async function createSubmissionsWithVotes(server, voteCounts) {
  const submissions = [];
  for (const voteCount of voteCounts) {
    const user = await createUser(server);
    const submission = await createSubmission(user);
    await addVotes(server, submission, voteCount);
    submissions.push({ ...submission, user });
    server.clock.advance(1000);
  }
  return submissions;
}

export function listChallengeRows(server) {
  return server.database.selectFrom('challenges').selectAll().orderBy('weekNumber').execute();
}

async function getOpenChallengeRow(server) {
  return (await listChallengeRows(server)).find(({ status }) => status === 'open');
}

/** Moves the clock to `offsetMs` after the open challenge's last millisecond. */
export async function moveClockToClose(server, offsetMs = 1) {
  const open = await getOpenChallengeRow(server);
  server.clock.setTime(open.closesAt.getTime() + offsetMs);
}

export async function closeWeek(server) {
  await moveClockToClose(server);
  await server.runScheduler();
}

export async function getLeaderboard(user, query = {}) {
  return (await user.api.get('/leaderboard').query(query).expect(200)).body;
}

export async function listAllPages(user, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function setHiddenColumn(server, submission, hidden) {
  await server.database
    .updateTable('submissions')
    .set({ hidden })
    .where('id', '=', submission.id)
    .execute();
  server.services.rankingCache.clear();
}

export async function expectCountersToMatchRows(server) {
  expect(await listCounterMismatches(server.database)).toEqual([]);
}

export async function getSubmission(user, submission) {
  return (await user.api.get(`/submissions/${submission.id}`).expect(200)).body;
}
