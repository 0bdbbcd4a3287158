import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.js';
import { countRows, countStatuses, expectProblem } from '../support/assertions.js';
import { listStoredFiles, uploadPhoto } from '../support/photos.js';
import { createClient, useTestServer } from '../support/test-server.js';
import { createUser, createUsers, PASSWORD, signIn, signUp } from '../support/users.js';

const server = useTestServer();

describe('email sign-up', () => {
  test('returns a session for an account without a handle', async () => {
    const { body } = await signUp(server, 'ana@example.com').expect(200);

    const account = await createClient(server.url, body.token).get('/me').expect(200);
    expect(account.body).toEqual(body.user);
    expect(body.user).toMatchObject({ handle: null, isEmailVerified: false, totalPoints: 0 });
  });

  test('stores the password as argon2id and the token as a hash', async () => {
    const { body } = await signUp(server, 'ana@example.com');

    const row = await server.database
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .selectAll()
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(body.token);
  });

  test.each([
    'abc',
    'Abcdef1',
    'abcdefg1',
    'ABCDEFG1',
    'Abcdefgh',
    'Abcd efg1',
    `Aa1${'x'.repeat(126)}`,
  ])('refuses the password %s', async (password) => {
    expectProblem(
      await signUp(server, 'ana@example.com', password),
      400,
      'validation_failed',
      'password',
    );
    expect(await countRows(server, 'users')).toBe(0);
  });

  test.each([
    '',
    'ana',
    'ana@example',
    'a\ud800@example.com',
    'a\0@example.com',
    '"ana"@gmail.com',
    '"a\r\nb"@example.com',
    'ana@example.com/x',
    42,
  ])('refuses the email %j', async (email) => {
    expectProblem(await signUp(server, email), 400, 'validation_failed', 'email');
  });

  test('treats aliases of one mailbox as one account', async () => {
    await signUp(server, 'ana.bakes@gmail.com').expect(200);

    expectProblem(await signUp(server, 'anabakes+2@gmail.com'), 409, 'email_taken');
  });

  test.each(['ana@gmaⓘl.com', 'ana@gm\u00adail.com', 'ana@googlemail.com'])(
    'treats %s as ana@gmail.com, where its mail arrives',
    async (email) => {
      await signUp(server, 'ana@gmail.com').expect(200);

      expectProblem(await signUp(server, email), 409, 'email_taken');
    },
  );

  test.each(['a\u200bna@example.com', '\u202aana@example.com\u202c'])(
    'drops the invisible characters of the pasted address %j',
    async (email) => {
      const { body } = await signUp(server, email).expect(200);

      expect(body.user.email).toBe('ana@example.com');
    },
  );

  test('keeps an internationalized domain readable', async () => {
    const { body } = await signUp(server, 'ana@müller.example').expect(200);

    expect(body.user.email).toBe('ana@müller.example');
  });

  test('creates one account from concurrent requests', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => signUp(server, 'ana@example.com')));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  });
});

describe('email sign-in', () => {
  test('ignores case and surrounding whitespace in the email', async () => {
    const { body } = await signUp(server, 'ana@example.com');

    const response = await signIn(server, ' Ana@Example.com ').expect(200);
    expect(response.body.user.id).toBe(body.user.id);
  });

  test('accepts a password with Unicode letters in either normalization form', async () => {
    await signUp(server, 'ana@example.com', 'Äpfelmus1'.normalize('NFC')).expect(200);

    await signIn(server, 'ana@example.com', 'Äpfelmus1'.normalize('NFD')).expect(200);
  });

  test('answers an incorrect password and an unknown email alike', async () => {
    await signUp(server, 'ana@example.com');

    const incorrectPassword = await signIn(server, 'ana@example.com', 'wrong');
    expectProblem(incorrectPassword, 401, 'invalid_credentials');
    expect((await signIn(server, 'nobody@example.com', PASSWORD)).body).toEqual(
      incorrectPassword.body,
    );
  });

  test('refuses a suspended account', async () => {
    await signUp(server, 'ana@example.com');
    await server.database.updateTable('users').set({ suspendedAt: server.clock.now() }).execute();

    expectProblem(await signIn(server, 'ana@example.com'), 403, 'account_suspended');
  });
});

describe('sessions', () => {
  test('sign-out revokes that session only', async () => {
    const first = createClient(server.url, (await signUp(server, 'ana@example.com')).body.token);
    const second = createClient(server.url, (await signIn(server, 'ana@example.com')).body.token);

    await first.delete('/auth/session').expect(204);

    expectProblem(await first.get('/me'), 401, 'session_invalid');
    await second.get('/me').expect(200);
  });

  test('expire 90 days after their last use', async () => {
    const [activeUser, idleUser] = await createUsers(server, 2);
    server.clock.advance(89 * DAY_MS);
    await activeUser.api.get('/me').expect(200);

    server.clock.advance(DAY_MS);

    await activeUser.api.get('/me').expect(200);
    expectProblem(await idleUser.api.get('/me'), 401, 'session_invalid');
  });

  test('are not rewritten within a day of their last extension', async () => {
    const user = await createUser(server);
    const listSessions = () => server.database.selectFrom('sessions').selectAll().execute();
    const expectedSessions = await listSessions();

    server.clock.advance(23 * HOUR_MS);
    await user.api.get('/me').expect(200);

    expect(await listSessions()).toEqual(expectedSessions);
  });

  test.each(['suspendedAt', 'deletedAt'])(
    'that survived the revocation are refused once %s is set',
    async (column) => {
      const user = await createUser(server);

      await server.database
        .updateTable('users')
        .set({ [column]: server.clock.now() })
        .execute();

      expectProblem(await user.api.get('/me'), 401, 'session_invalid');
    },
  );

  test('reach the contest only once a handle is set', async () => {
    const user = await createUser(server, { handle: null });
    expectProblem(await user.api.get('/submissions'), 403, 'profile_incomplete');

    await user.api.patch('/me').send({ handle: 'ana' }).expect(200);

    await user.api.get('/submissions').expect(200);
  });
});

describe('handles', () => {
  const checkHandle = async (user, h) =>
    (await user.api.get('/handles/check').query({ h }).expect(200)).body.status;

  test('acceptance check 2: Dough_Ray is taken when dough_ray exists', async () => {
    await createUser(server, { handle: 'dough_ray' });
    const user = await createUser(server, { handle: null });

    expect(await checkHandle(user, 'Dough_Ray')).toBe('taken');
    expectProblem(await user.api.patch('/me').send({ handle: 'Dough_Ray' }), 409, 'handle_taken');
  });

  test('are trimmed, lose a leading @ and are lowercased', async () => {
    const user = await createUser(server);

    const { body } = await user.api.patch('/me').send({ handle: '@Dough_Ray ' }).expect(200);
    expect(body.handle).toBe('dough_ray');
  });

  test.each(['', 'ab', 'a'.repeat(21), 'josé', 'a b c', 'ab%'])('%j is invalid', async (handle) => {
    const user = await createUser(server);

    expect(await checkHandle(user, handle)).toBe('invalid');
    expectProblem(await user.api.patch('/me').send({ handle }), 400, 'validation_failed', 'handle');
  });

  test('a reserved handle counts as taken', async () => {
    const user = await createUser(server);

    expect(await checkHandle(user, 'Admin')).toBe('taken');
    expectProblem(await user.api.patch('/me').send({ handle: 'admin' }), 409, 'handle_taken');
  });

  test("the viewer's own handle is available", async () => {
    const user = await createUser(server);

    expect(await checkHandle(user, user.handle)).toBe('available');
  });
});

describe('avatars', () => {
  test('replacing an avatar deletes the previous files', async () => {
    const user = await createUser(server);
    const [previous, next] = [await uploadPhoto(user), await uploadPhoto(user)];
    await user.api.patch('/me').send({ avatarKey: previous.key }).expect(200);

    await user.api.patch('/me').send({ avatarKey: next.key }).expect(200);
    await server.runJobs();

    expect(listStoredFiles(server)).toEqual(Array(3).fill(expect.stringContaining(next.key)));
  });

  test('a refused handle leaves the upload attachable', async () => {
    const [user, other] = await createUsers(server, 2);
    const { key } = await uploadPhoto(user);
    await user.api.patch('/me').send({ handle: other.handle, avatarKey: key }).expect(409);

    const { body } = await user.api.patch('/me').send({ avatarKey: key }).expect(200);
    expect(body.avatarKey).toBe(key);
  });

  test("another user's upload cannot be attached", async () => {
    const [user, other] = await createUsers(server, 2);
    const { key } = await uploadPhoto(other);

    expectProblem(await user.api.patch('/me').send({ avatarKey: key }), 400, 'media_not_found');
  });
});
