import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/infrastructure/clock.js';
import { createComment, receiveCode, registerPushToken } from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import { closeWeek, createSubmission, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import {
  createUser,
  createUsers,
  PASSWORD,
  signIn,
  signUp,
  toSignedInUser,
} from '../support/users.js';

const server = useTestServer();

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({
    method,
    path,
    isPublic: security.length === 0,
  })),
);
const privateOperations = operations.filter(({ isPublic }) => !isPublic);

test('only the listed routes are public', () => {
  const publicPaths = operations.filter(({ isPublic }) => isPublic).map(({ path }) => path);

  expect(publicPaths.sort()).toEqual([
    '/auth/apple',
    '/auth/email',
    '/auth/google',
    '/auth/password-reset',
    '/auth/password-reset-codes',
    '/health/live',
    '/health/ready',
    '/legal',
    '/media/{key}/{size}',
  ]);
});

test.each(privateOperations)(
  '$method $path answers 401 without a session',
  async ({ method, path }) => {
    const response = await server.guest[method](path.replace('{id}', randomUUID()));

    expectProblem(response, 401, 'session_invalid');
  },
);

test('a session without a handle reaches only profile setup, sign-out and deletion', async () => {
  const reachable = [];

  for (const { method, path } of privateOperations) {
    const user = await createUser(server, { handle: null });
    const { body } = await user.api[method](path.replace('{id}', randomUUID()));
    if (body.code !== 'profile_incomplete') reachable.push(`${method} ${path}`);
  }

  expect(reachable.sort()).toEqual([
    'delete /auth/session',
    'delete /me',
    'get /handles/check',
    'get /me',
    'patch /me',
    'post /media',
    // Takes the device from the phone's previous user.
    'put /me/push-token',
  ]);
});

test("a vote does not change the voter's profile as others see it", async () => {
  const [baker, voter] = await createUsers(server, 2);
  const submission = await createSubmission(baker);
  const { body: expectedProfile } = await baker.api.get(`/users/${voter.id}`).expect(200);

  await postVote(voter, submission).expect(201);

  await baker.api.get(`/users/${voter.id}`).expect(200, expectedProfile);
});

test("no response carries another user's email", async () => {
  const [viewer, other, blocked] = await createUsers(server, 3);
  const ownSubmission = await createSubmission(viewer);
  const otherSubmission = await createSubmission(other);
  await postVote(other, ownSubmission);
  await createComment(other, ownSubmission);
  await createComment(other, otherSubmission);
  await viewer.api.post('/blocks').send({ blockedId: blocked.id }).expect(204);
  await closeWeek(server);
  await server.runJobs();

  const responses = [];
  for (const { path } of privateOperations.filter(({ method }) => method === 'get')) {
    const id = path.startsWith('/users') ? other.id : otherSubmission.id;
    const query = { challengeId: otherSubmission.challengeId, h: other.handle };
    responses.push(await viewer.api.get(path.replace('{id}', id)).query(query).expect(200));
  }

  const text = responses.map((response) => response.text).join();
  expect(text).toContain(other.handle);
  expect(new Set(text.match(/user_\w+@example\.com/g))).toEqual(new Set([viewer.email]));
});

test('no log line holds a token, code or password', async () => {
  const { smtpSink, appleMock, issuer } = server.local;
  const appleBody = await issuer.createSignInBody({ provider: 'apple', subject: 'ana' });
  await Promise.all([smtpSink.stop(), appleMock.stop()]);
  const user = toSignedInUser(server, await signUp(server, 'ana@example.com'));
  const appleResponse = await server.guest.post('/auth/apple').send(appleBody).expect(200);
  await server.runJobs();
  await Promise.all([smtpSink.restart(), appleMock.restart()]);
  server.clock.advance(MINUTE_MS);

  const code = await receiveCode(server);
  const pushToken = await registerPushToken(user);
  const resetRequest = { email: user.email, code, password: PASSWORD };
  await server.guest.post('/auth/password-reset').send(resetRequest).expect(400);
  await server.guest.post('/auth/google').send(appleBody).expect(401);
  await signIn(server, 'nobody@example.com').expect(401);
  await user.api.get('/notifications').expect(403);

  // The six digits of a code can occur in a timestamp by chance.
  const log = server.logLines.join().replace(/"(time|pid)":\d+/g, '');
  const secrets = [
    PASSWORD,
    code,
    pushToken,
    user.token,
    appleResponse.body.token,
    ...Object.values(appleBody),
  ];
  expect(server.logLines.length).toBeGreaterThanOrEqual(6);
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
