import { defineRoute } from '../../api/define-route.js';
import { runTransaction } from '../../infrastructure/database/database.js';
import { issueCode, redeemCode } from './email-codes.js';
import { resetPassword, sendPasswordResetCode } from './password-reset.js';
import {
  passwordResetCodeRequestSchema,
  passwordResetRequestSchema,
  sessionSchema,
  verificationRequestSchema,
} from './schemas.js';
import { startSession } from './sessions.js';

export const codeRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/verification-codes',
    operationId: 'sendVerificationCode',
    summary: 'Mail a new verification code, unless the address is already verified',
    access: 'profile',
    async handle({ viewer }, { database, clock }) {
      if (viewer.isEmailVerified) return;
      await runTransaction(database, (transaction) =>
        issueCode(transaction, { userId: viewer.id, purpose: 'verification' }, clock.now()),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verification',
    operationId: 'verifyEmail',
    summary: "Verify the viewer's address with the mailed code",
    access: 'profile',
    body: verificationRequestSchema,
    handle: ({ viewer, body }, services) =>
      redeemCode(services, { userId: viewer.id, purpose: 'verification' }, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset-codes',
    operationId: 'sendPasswordResetCode',
    summary: 'Mail a password reset code; the answer is the same for an unknown address',
    access: 'public',
    rateLimit: 'authenticationPerAddress',
    body: passwordResetCodeRequestSchema,
    handle: ({ body }, services) => sendPasswordResetCode(services, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset',
    operationId: 'resetPassword',
    summary: 'Set a new password with the mailed code, revoke all sessions and sign in',
    access: 'public',
    rateLimit: 'authenticationPerAddress',
    body: passwordResetRequestSchema,
    response: sessionSchema,
    async handle({ body }, services) {
      return startSession(services, await resetPassword(services, body));
    },
  }),
];
