import { timingSafeEqual } from 'node:crypto';
import { parseCookie } from 'cookie';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Config } from '../config.js';
import {
  findSessionModerator,
  MODERATOR_SESSION_LIFETIME_MS,
} from '../features/moderation/moderators.js';
import { hashSha256 } from '../infrastructure/hash.js';
import type { Services } from '../services.js';

const csrfFieldSchema = z.object({ csrfToken: z.hash('sha256') });

export type ConsoleSession = {
  moderator: { id: string; email: string };
  token: string;
  csrfToken: string;
};

export class SessionMissingError extends Error {}
export class CsrfError extends Error {}

/** Browsers accept a __Host- cookie only if it is Secure, and only from this exact host. */
function getCookieSettings({ CONSOLE_COOKIE_SECURE: secure }: Config) {
  const options = { httpOnly: true, secure, sameSite: 'lax', path: '/' } as const;
  return { name: secure ? '__Host-fornada_console' : 'fornada_console', options };
}

export function setSessionCookie(response: Response, config: Config, token: string) {
  const { name, options } = getCookieSettings(config);
  response.cookie(name, token, { ...options, maxAge: MODERATOR_SESSION_LIFETIME_MS });
}

export function clearSessionCookie(response: Response, config: Config) {
  const { name, options } = getCookieSettings(config);
  response.clearCookie(name, options);
}

function hasCsrfToken(request: Request, expectedToken: string) {
  const { data } = csrfFieldSchema.safeParse(request.body);
  return (
    data !== undefined && timingSafeEqual(Buffer.from(data.csrfToken), Buffer.from(expectedToken))
  );
}

/** A POST must also carry the CSRF token, which only the holder of the cookie can derive. */
export async function requireSession(
  request: Request,
  services: Services,
): Promise<ConsoleSession> {
  const cookies = parseCookie(request.headers.cookie ?? '');
  const token = cookies[getCookieSettings(services.config).name];
  const moderator = token && (await findSessionModerator(services, token));
  if (!moderator) throw new SessionMissingError('The session cookie is missing or expired');

  const csrfToken = hashSha256(`csrf:${token}`);
  if (request.method === 'POST' && !hasCsrfToken(request, csrfToken)) {
    throw new CsrfError('csrfToken does not match the session');
  }
  return { moderator, token, csrfToken };
}

/** Also covers the sign-in form, which has no session to derive a token from. */
export const rejectCrossOriginPost: RequestHandler = (request, _response, next) => {
  const site = request.get('Sec-Fetch-Site') ?? 'same-origin';
  if (request.method === 'POST' && site !== 'same-origin') {
    throw new CsrfError(`Sec-Fetch-Site is ${site}`);
  }
  next();
};
