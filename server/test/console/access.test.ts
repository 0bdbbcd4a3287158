import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { actions } from '../../src/console/actions.js';
import { pages } from '../../src/console/router.js';
import {
  MODERATOR_SESSION_LIFETIME_MS,
  removeModerator,
  saveModerator,
} from '../../src/features/moderation/moderators.js';
import { createModerator, MODERATOR, postSignIn } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, PASSWORD, signUp } from '../support/users.js';

const server = useTestServer();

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

test('with CONSOLE_COOKIE_SECURE off, a session works without a Secure cookie', async () => {
  vi.spyOn(server.services.config, 'CONSOLE_COOKIE_SECURE', 'get').mockReturnValue(false);

  const moderator = await createModerator(server);
  const { headers } = await postSignIn(server);

  expect(headers['set-cookie'][0]).not.toMatch(/Secure|__Host-/);
  await moderator.client.get('/console').expect(200);
});

test.each([
  ['sign-out', (moderator) => moderator.postForm('/sign-out').expect(303)],
  ['expiry', () => server.clock.advance(MODERATOR_SESSION_LIFETIME_MS)],
  ['a password reset', () => saveModerator(server.database, MODERATOR, server.clock.now())],
  ['removal', () => removeModerator(server.database, MODERATOR.email)],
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

test('pages allow no script and no inline style', async () => {
  const { headers } = await (await createModerator(server)).client.get('/console');

  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(/script|unsafe/);
});

test('pages are not cached', async () => {
  const { client } = await createModerator(server);

  await client.get('/console').expect(200).expect('Cache-Control', 'no-store');
});
