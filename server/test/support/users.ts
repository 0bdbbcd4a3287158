import { randomBytes } from 'node:crypto';
import { startSession } from '../../src/features/auth/sessions.js';
import { createUser as insertUser } from '../../src/features/users/accounts.js';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import { createClient } from './test-server.js';

export const PASSWORD = 'Abcdefg1';

async function insertSignedInUser(server, transaction, columns) {
  const name = `user_${randomBytes(5).toString('hex')}`;
  const email = `${name}@example.com`;
  const id = await insertUser(transaction, {
    authProvider: 'email',
    authSubject: email,
    email,
    emailVerifiedAt: server.clock.now(),
    handle: name,
    locale: 'en',
    createdAt: server.clock.now(),
    ...columns,
  });
  const body = await startSession({ ...server.services, database: transaction }, id);
  return toSignedInUser(server, { body });
}

/** Uses one transaction, because a commit costs more than all the statements of a user. */
export function createUsers(server, count, columns = {}) {
  return runTransaction(server.database, (transaction) =>
    Promise.all(
      Array.from({ length: count }, () => insertSignedInUser(server, transaction, columns)),
    ),
  );
}

/** A signed-in, verified user with a handle. `user.api` sends requests with their token. */
export async function createUser(server, columns = {}) {
  const [user] = await createUsers(server, 1, columns);
  return user;
}

export function signUp(server, email, password = PASSWORD) {
  return server.guest.post('/auth/email').send({ authMode: 'signUp', email, password });
}

export function signIn(server, email, password = PASSWORD) {
  return server.guest.post('/auth/email').send({ authMode: 'signIn', email, password });
}

export async function signInWithProvider(server, identity, claimOverrides?) {
  const body = await server.local.issuer.createSignInBody(identity, claimOverrides);
  return server.guest.post(`/auth/${identity.provider}`).send(body);
}

/** Turns the response of a sign-in into a user like that of createUser. */
export function toSignedInUser(server, { body }) {
  return { ...body.user, token: body.token, server, api: createClient(server.url, body.token) };
}

export async function getProfile(user) {
  return (await user.api.get(`/users/${user.id}`).expect(200)).body;
}

export async function getBadge(user, code) {
  return (await getProfile(user)).badges.find((badge) => badge.code === code);
}

export async function insertBlock(server, blocker, blocked) {
  await server.database
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now() })
    .execute();
}
