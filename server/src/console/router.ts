import express, { Router, type Request, type Response } from 'express';
import { getContentType, readPhotoFile } from '../features/media/photo-files.js';
import { photoFileParamsSchema } from '../features/media/schemas.js';
import { createNotFoundError } from '../infrastructure/http/api-error.js';
import { parseInput } from '../infrastructure/http/validation.js';
import type { Services } from '../services.js';
import { actions } from './actions.js';
import { createErrorPageHandler } from './error-page.js';
import { auditPage } from './pages/audit.js';
import { bakerPage } from './pages/baker.js';
import { bakersPage } from './pages/bakers.js';
import { entriesPage } from './pages/entries.js';
import { entryPage } from './pages/entry.js';
import { hiddenPage } from './pages/hidden.js';
import { queuePage } from './pages/queue.js';
import { weeksPage } from './pages/weeks.js';
import { rejectCrossOriginPost, requireSession } from './session.js';
import { createSignInRouter } from './sign-in.js';

/** Unlike GET /media, also serves the photos of hidden submissions. */
async function servePhoto(request: Request, response: Response, services: Services) {
  await requireSession(request, services);
  const { key, size } = parseInput(photoFileParamsSchema, request.params, 'path');
  await services.database
    .selectFrom('photos')
    .select('key')
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => createNotFoundError('Photo', key));

  const file = await readPhotoFile(services.mediaStorage, key, size);
  response.set('Cache-Control', 'private, max-age=600').type(getContentType(size)).send(file);
}

export const pages = [
  queuePage,
  entriesPage,
  entryPage,
  bakersPage,
  bakerPage,
  hiddenPage,
  weeksPage,
  auditPage,
  { path: '/photos/:key/:size', serve: servePhoto },
];

export function createConsoleRouter(services: Services) {
  const router = Router()
    .use((_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(rejectCrossOriginPost, express.urlencoded({ limit: '16kb' }))
    .use(createSignInRouter(services));

  for (const { path, serve } of pages) {
    router.get(path, (request, response) => serve(request, response, services));
  }
  for (const { path, serve } of actions) {
    router.post(path, (request, response) => serve(request, response, services));
  }

  return router
    .use((request) => {
      throw createNotFoundError('Page', request.path);
    })
    .use(createErrorPageHandler(services.logger));
}
