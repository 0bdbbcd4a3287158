import { defineRoute, getClientAddress } from '../../api/define-route.js';
import { DEFAULT_LOCALE } from '../../locales/locale.js';
import { signUpWithEmail, verifyCredentials } from './email-accounts.js';
import { authenticateWithApple, authenticateWithGoogle } from './provider-accounts.js';
import {
  appleAuthRequestSchema,
  emailAuthRequestSchema,
  googleAuthRequestSchema,
  sessionSchema,
} from './schemas.js';
import { revokeSession, startSession } from './sessions.js';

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
      if (body.authMode === 'signIn') {
        return startSession(services, await verifyCredentials(services, body));
      }
      await services.rateLimiter.consume('signUpPerAddress', getClientAddress(request));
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
