import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { actions } from '../../src/console/actions.js';
import { pages } from '../../src/console/router.js';
import {
  MODERATOR_SESSION_LIFETIME_MS,
  saveModerator,
} from '../../src/features/moderation/moderators.js';
import { RATE_LIMITS } from '../../src/infrastructure/http/rate-limiter.js';
import { countRows } from '../support/assertions.js';
import { createModerator, MODERATOR, postSignIn } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, PASSWORD, signUp } from '../support/users.js';

const server = useTestServer({ rateLimitMultiplier: 1 });

const toUrl = ({ path }) => `/console${path.replace(/:\w+/g, randomUUID())}`;
const expectSignInRedirect = (request) =>
  request.expect(303).expect('Location', '/console/sign-in');

test("a baker's token opens no console page and runs no action", async () => {
  const baker = await createUser(server);
  const client = baker.api.set('Cookie', `__Host-fornada_console=${baker.token}`);

  for (const page of pages) await expectSignInRedirect(client.get(toUrl(page)));
  for (const action of actions) await expectSignInRedirect(client.post(toUrl(action)));
});

test("a baker's password does not sign in to the console", async () => {
  await signUp(server, 'ana@example.com').expect(200);

  await postSignIn(server, { email: 'ana@example.com', password: PASSWORD }).expect(401);
});

test('an incorrect password sets no cookie and keeps the typed email', async () => {
  await saveModerator(server.database, MODERATOR, server.clock.now());

  const response = await postSignIn(server, { ...MODERATOR, password: 'incorrect' }).expect(401);

  expect(response.headers['set-cookie']).toBeUndefined();
  expect(response.text).toContain(`value="${MODERATOR.email}"`);
});

test('the session cookie is HttpOnly, Secure and SameSite', async () => {
  await saveModerator(server.database, MODERATOR, server.clock.now());

  const { headers } = await postSignIn(server, { ...MODERATOR, email: ' Moderator@Example.com ' });

  expect(headers['set-cookie'][0].split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Lax']),
  );
});

test('past the rate limit the correct password is refused too', async () => {
  await saveModerator(server.database, MODERATOR, server.clock.now());
  for (let attempt = 0; attempt < RATE_LIMITS.consoleSignIn.maxRequests; attempt++) {
    await postSignIn(server, { ...MODERATOR, password: 'incorrect' }).expect(401);
  }

  await postSignIn(server).expect(429).expect('Retry-After', /^\d+$/);
});

test.each([
  ['sign-out', (moderator) => moderator.postForm('/sign-out').expect(303)],
  ['expiry', () => server.clock.advance(MODERATOR_SESSION_LIFETIME_MS)],
  ['a password reset', () => saveModerator(server.database, MODERATOR, server.clock.now())],
])('a session ends with %s', async (_name, endSession) => {
  const moderator = await createModerator(server);

  await endSession(moderator);

  await expectSignInRedirect(moderator.client.get('/console'));
});

test.each([undefined, 'short', 'a'.repeat(64)])(
  'every action refuses the CSRF token %s',
  async (csrfToken) => {
    const { client } = await createModerator(server);

    for (const action of actions)
      await client.post(toUrl(action)).type('form').send({ csrfToken }).expect(403);
  },
);

test('a sign-in form from another site is refused', async () => {
  await saveModerator(server.database, MODERATOR, server.clock.now());

  await postSignIn(server).set('Sec-Fetch-Site', 'cross-site').expect(403);
});

test.each([
  ['/console/bakers?page=2', '/console/bakers?page=2&notice=reinstated'],
  ['https://example.com/console', '/console?notice=reinstated'],
  ['/console/..//example.com', '/console?notice=reinstated'],
])('returnTo %s redirects to %s', async (returnTo, location) => {
  const [moderator, { id }] = [await createModerator(server), await createUser(server)];

  await moderator.postForm(`/bakers/${id}/reinstate`, { returnTo }).expect('Location', location);
});

test('pages allow no script and no inline style, and are not cached', async () => {
  const { headers } = await (await createModerator(server)).client.get('/console');

  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(/script|unsafe/);
  expect(headers['cache-control']).toBe('no-store');
});

describe('the create-moderator command', () => {
  function runCommand(password) {
    const env = { ...process.env, DATABASE_URL: server.services.config.DATABASE_URL };
    const commandArguments = ['--import', 'tsx', 'src/create-moderator.ts', MODERATOR.email];
    const result = promisify(execFile)(process.execPath, commandArguments, { env });
    result.child.stdin.end(`${password}\n`);
    return result;
  }

  test('reads the password from stdin and replaces an earlier one', async () => {
    await saveModerator(server.database, MODERATOR, server.clock.now());

    await runCommand('another long password');

    await postSignIn(server).expect(401);
    await postSignIn(server, { ...MODERATOR, password: 'another long password' }).expect(303);
  });

  test('refuses a short password', async () => {
    await expect(runCommand('short')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('12 to 128'),
    });

    expect(await countRows(server, 'moderators')).toBe(0);
  });
});
