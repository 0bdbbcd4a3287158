import { timingSafeEqual } from 'node:crypto';
import { parseCookie } from 'cookie';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import {
  findSessionModerator,
  MODERATOR_SESSION_LIFETIME_MS,
} from '../features/moderation/moderators.js';
import { hashSha256 } from '../infrastructure/hash.js';
import type { Services } from '../services.js';

// Browsers accept a __Host- cookie only from this exact host, over HTTPS or on localhost.
const COOKIE_NAME = '__Host-fornada_console';
const COOKIE_OPTIONS = { httpOnly: true, secure: true, sameSite: 'lax', path: '/' } as const;

const csrfFieldSchema = z.object({ csrfToken: z.hash('sha256') });

export type ConsoleSession = {
  moderator: { id: string; email: string };
  token: string;
  csrfToken: string;
};

export class SessionMissingError extends Error {}
export class CsrfError extends Error {}

export function setSessionCookie(response: Response, token: string) {
  response.cookie(COOKIE_NAME, token, { ...COOKIE_OPTIONS, maxAge: MODERATOR_SESSION_LIFETIME_MS });
}

export function clearSessionCookie(response: Response) {
  response.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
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
  const token = parseCookie(request.headers.cookie ?? '')[COOKIE_NAME];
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
