import { defineRoute, getClientAddress } from '../../api/define-route.js';
import { DEFAULT_LOCALE } from '../../locales/locale.js';
import { getCanonicalEmail, signInWithEmail, signUpWithEmail } from './email-accounts.js';
import { authenticateWithApple, authenticateWithGoogle } from './provider-accounts.js';
import {
  appleAuthRequestSchema,
  emailAuthRequestSchema,
  googleAuthRequestSchema,
  sessionSchema,
} from './schemas.js';
import { revokeSession, startSession } from './sessions.js';
import { consumeSignInAttempt } from './sign-in-limits.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email',
    operationId: 'authenticateWithEmail',
    summary: 'Sign up or sign in with an email address and a password',
    access: 'public',
    rateLimit: 'authenticationPerAddress',
    body: emailAuthRequestSchema,
    response: sessionSchema,
    async handle({ body, request }, services) {
      const { rateLimiter } = services;
      const clientAddress = getClientAddress(request);
      if (body.authMode === 'signIn') {
        await consumeSignInAttempt(rateLimiter, getCanonicalEmail(body.email), clientAddress);
        return signInWithEmail(services, body);
      }
      await rateLimiter.consume('signUpPerAddress', clientAddress);
      const userId = await signUpWithEmail(services, body, body.locale ?? DEFAULT_LOCALE);
      return startSession(services, userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'authenticateWithApple',
    summary: 'Sign up or sign in with an Apple identity token',
    access: 'public',
    rateLimit: 'authenticationPerAddress',
    body: appleAuthRequestSchema,
    response: sessionSchema,
    async handle({ body }, services) {
      return startSession(services, await authenticateWithApple(services, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/google',
    operationId: 'authenticateWithGoogle',
    summary: 'Sign up or sign in with a Google identity token',
    access: 'public',
    rateLimit: 'authenticationPerAddress',
    body: googleAuthRequestSchema,
    response: sessionSchema,
    async handle({ body }, services) {
      return startSession(services, await authenticateWithGoogle(services, body));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: 'Revoke the current session',
    access: 'session',
    handle: ({ viewer }, { database }) => revokeSession(database, viewer.tokenHash),
  }),
];
