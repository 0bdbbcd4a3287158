import type { Request } from 'express';
import { findViewer, type Viewer } from '../features/auth/sessions.js';
import { ApiError } from '../infrastructure/http/api-error.js';
import type { Services } from '../services.js';

/** `session` admits a user without a handle; `profile` requires one. */
export type ViewerByAccess = { public: undefined; session: Viewer; profile: Viewer };
export type Access = keyof ViewerByAccess;

async function requireSession(request: Request, services: Services) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = token === undefined ? undefined : await findViewer(services, token);
  if (!viewer) {
    throw new ApiError('session_invalid', 'The bearer token is missing, expired or revoked', {
      headers: { 'WWW-Authenticate': 'Bearer' },
    });
  }
  return viewer;
}

async function requireProfile(request: Request, services: Services) {
  const viewer = await requireSession(request, services);
  if (viewer.handle === null) {
    throw new ApiError('profile_incomplete', 'Set a handle with PATCH /me first');
  }
  return viewer;
}

export const authorizers: {
  [Level in Access]: (request: Request, services: Services) => Promise<ViewerByAccess[Level]>;
} = {
  public: () => Promise.resolve(undefined),
  session: requireSession,
  profile: requireProfile,
};
