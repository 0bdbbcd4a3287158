import { randomBytes, randomInt } from 'node:crypto';
import { buildUser } from '../fixtures/builders';
import { ProblemError } from '../problem';
import type { Router } from '../router';
import { toAccount } from '../serializers';
import type { FakeState, FakeUser, Identity, Schemas } from '../state';

export type EmailCodeListener = (user: FakeUser) => void;

export function createSession(state: FakeState, user: FakeUser): Schemas['Session'] {
  if (user.isSuspended) throw new ProblemError('account_suspended');
  const token = randomBytes(16).toString('hex');
  state.sessions[token] = user.id;
  return { token, user: toAccount(user) };
}

function createUser(state: FakeState, fields: Partial<FakeUser>): FakeUser {
  const user = buildUser({ handle: null, ...fields });
  state.users.push(user);
  return user;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function findEmailUser(state: FakeState, email: string): FakeUser | undefined {
  return state.users.find(
    (user) => user.authProvider === 'email' && user.email === normalizeEmail(email),
  );
}

function redeemEmailCode(user: FakeUser | undefined, code: string): FakeUser {
  if (user?.emailCode !== code) throw new ProblemError('code_invalid');
  return Object.assign(user, { emailCode: null, isEmailVerified: true });
}

function signInWithProvider(
  state: FakeState,
  authProvider: Identity['provider'],
  { identityToken, locale = 'en' }: Schemas['GoogleAuthRequest'],
): Schemas['Session'] {
  const identity = state.identityTokens[identityToken];
  if (identity?.provider !== authProvider) throw new ProblemError('identity_token_invalid');
  const { subject, email = null } = identity;
  const user =
    state.users.find((other) => other.authProvider === authProvider && other.subject === subject) ??
    createUser(state, { authProvider, subject, email, locale, password: null });
  return createSession(state, user);
}

export function addAuthRoutes(router: Router, state: FakeState, onEmailCode?: EmailCodeListener) {
  function issueEmailCode(user: FakeUser) {
    user.emailCode = String(randomInt(1_000_000)).padStart(6, '0');
    onEmailCode?.(user);
  }

  router.addPublicRoute('post', '/auth/email', ({ body }) => {
    const { authMode, password, locale = 'en' } = body;
    const existingUser = findEmailUser(state, body.email);
    if (authMode === 'signIn') {
      if (existingUser?.password !== password) throw new ProblemError('invalid_credentials');
      return createSession(state, existingUser);
    }
    if (existingUser) throw new ProblemError('email_taken');
    const email = normalizeEmail(body.email);
    const user = createUser(state, { email, password, locale, isEmailVerified: false });
    issueEmailCode(user);
    return createSession(state, user);
  });

  router.addPublicRoute('post', '/auth/apple', ({ body }) =>
    signInWithProvider(state, 'apple', body),
  );

  router.addPublicRoute('post', '/auth/google', ({ body }) =>
    signInWithProvider(state, 'google', body),
  );

  router.addRoute('post', '/auth/verification-codes', ({ viewer }) => issueEmailCode(viewer));

  router.addRoute('post', '/auth/verification', ({ viewer, body }) => {
    redeemEmailCode(viewer, body.code);
  });

  router.addPublicRoute('post', '/auth/password-reset-codes', ({ body }) => {
    const user = findEmailUser(state, body.email);
    if (user) issueEmailCode(user);
  });

  router.addPublicRoute('post', '/auth/password-reset', ({ body }) => {
    const user = redeemEmailCode(findEmailUser(state, body.email), body.code);
    user.password = body.password;
    state.sessions = Object.fromEntries(
      Object.entries(state.sessions).filter(([, userId]) => userId !== user.id),
    );
    return createSession(state, user);
  });

  router.addSessionRoute('delete', '/auth/session', ({ viewer, token }) => {
    delete state.sessions[token];
    viewer.pushToken = null;
  });
}
