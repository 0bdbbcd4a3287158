import path from 'node:path';
import cors from 'cors';
import express, { type Express } from 'express';
import { injectFaults, type Faults, type RouteFault } from './faults';
import { ProblemError, sendProblem } from './problem';
import { createRouter } from './router';
import { addAccountRoutes } from './routes/account';
import { addAuthRoutes, type EmailCodeListener } from './routes/auth';
import { addChallengeRoutes } from './routes/challenges';
import { addCommentRoutes } from './routes/comments';
import { addDevRoutes } from './routes/dev';
import { addSubmissionRoutes } from './routes/submissions';
import { addUserRoutes } from './routes/users';
import type { FakeState } from './state';

export type RecordedRequest = { method: string; path: string; query: object; body: unknown };

type AppOptions = {
  state: FakeState;
  requests: RecordedRequest[];
  faults: Faults;
  routeFaults: Set<RouteFault>;
  onEmailCode?: EmailCodeListener;
};

const SEED_PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/seed/photos');

export function createApp({
  state,
  requests,
  faults,
  routeFaults,
  onEmailCode,
}: AppOptions): Express {
  const app = express();
  app.use((_request, response, next) => {
    // Without keep-alive, a client never reuses a socket that `reset()` has destroyed.
    response.set('Connection', 'close');
    next();
  });
  app.use(cors({ exposedHeaders: 'Retry-After' }));
  app.use(express.json(), express.raw({ type: 'multipart/form-data', limit: '6mb' }));
  addDevRoutes(app, state, faults);

  app.use((request, _response, next) => {
    const body: unknown = request.is('json') ? request.body : undefined;
    requests.push({
      method: request.method,
      path: request.path,
      query: { ...request.query },
      body,
    });
    next();
  });
  app.use(injectFaults(faults, routeFaults));

  const router = createRouter(app, state);
  addAuthRoutes(router, state, onEmailCode);
  addAccountRoutes(router, state);
  addUserRoutes(router, state);
  addChallengeRoutes(router, state);
  addSubmissionRoutes(router, state);
  addCommentRoutes(router, state);
  router.addPublicRoute('get', '/legal', () => state.legal);
  router.addPublicRoute('get', '/health/live', () => ({ status: 'ok' }));
  router.addPublicRoute('get', '/health/ready', () => ({ status: 'ok' }));

  app.get('/media/:key/:size', (request, response, next) => {
    // A key is a seed photo's name; an upload's key appends "_" and a random suffix.
    const fileName = `${request.params.key.replace(/_.*/, '')}.jpg`;
    response.sendFile(fileName, { root: SEED_PHOTO_DIRECTORY }, (error?: Error) => {
      if (error && !response.headersSent) next();
    });
  });

  app.use(() => {
    throw new ProblemError('not_found');
  });
  app.use(sendProblem);
  return app;
}
