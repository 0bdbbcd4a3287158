import { Router } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../api/define-route.js';
import { consumeSignInAttempt } from '../features/auth/sign-in-limits.js';
import { signInModerator, signOutModerator } from '../features/moderation/moderators.js';
import { sendPage } from '../infrastructure/html/document.js';
import { createTextSchema, parseInput } from '../infrastructure/http/validation.js';
import type { Services } from '../services.js';
import { MessageLayout } from './components/layout.js';
import { clearSessionCookie, requireSession, setSessionCookie } from './session.js';
import { CONSOLE_PATH, SIGN_IN_PATH } from './urls.js';

const credentialsSchema = z.object({
  email: createTextSchema({ maxLength: 254 }, z.string().trim().toLowerCase()),
  password: createTextSchema({ maxLength: 128 }, z.string()),
});

function SignInPage({ refusedEmail }: { refusedEmail?: string }) {
  const isRefused = refusedEmail !== undefined;
  return (
    <MessageLayout title="Moderator console" mood={isRefused ? 'worried' : 'happy'}>
      <form method="post" action={SIGN_IN_PATH} class="card stack">
        <label class="field">
          Email
          <input
            type="email"
            name="email"
            value={refusedEmail}
            autocomplete="username"
            required
            autofocus={!isRefused}
          />
        </label>
        <label class="field">
          Password
          <input
            type="password"
            name="password"
            autocomplete="current-password"
            required
            autofocus={isRefused}
          />
        </label>
        {isRefused && (
          <p class="error" role="alert">
            That email and password don’t match.
          </p>
        )}
        <button class="button primary">Sign in</button>
      </form>
    </MessageLayout>
  );
}

export function createSignInRouter(services: Services) {
  return Router()
    .get('/sign-in', (_request, response) => sendPage(response, <SignInPage />))
    .post('/sign-in', async (request, response) => {
      const { rateLimiter, config } = services;
      const clientAddress = getClientAddress(request);
      await rateLimiter.consume('authenticationPerAddress', clientAddress);
      const credentials = parseInput(credentialsSchema, request.body, 'body');
      await consumeSignInAttempt(rateLimiter, `moderator:${credentials.email}`, clientAddress);

      const token = await signInModerator(services, credentials);
      if (token === undefined) {
        sendPage(response.status(401), <SignInPage refusedEmail={credentials.email} />);
        return;
      }
      setSessionCookie(response, config, token);
      response.redirect(303, CONSOLE_PATH);
    })
    .post('/sign-out', async (request, response) => {
      const { token } = await requireSession(request, services);
      await signOutModerator(services.database, token);
      clearSessionCookie(response, services.config);
      response.redirect(303, SIGN_IN_PATH);
    });
}
