import express, { type Request, type Response } from 'express';
import helmet from 'helmet';
import { routes } from './api/routes.js';
import { createConsoleRouter } from './console/router.js';
import { createLegalRouter } from './features/legal/pages.js';
import { createStaticRouter } from './infrastructure/html/static-files.js';
import { ApiError } from './infrastructure/http/api-error.js';
import { createErrorHandler, MAX_JSON_BYTES } from './infrastructure/http/error-handler.js';
import type { Services } from './services.js';

export function createApp(services: Services) {
  const app = express();
  app.disable('etag').disable('x-powered-by');
  app.set('trust proxy', services.config.TRUSTED_PROXIES);
  // The rest of helmet's headers concern documents, so API responses go without them.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());

  const parseJson = express.json({ limit: MAX_JSON_BYTES });
  for (const route of routes) {
    app[route.method](
      route.path,
      route.body ? parseJson : [],
      (request: Request, response: Response) => route.serve(request, response, services),
    );
  }

  app.use(helmet());
  app.use('/console', createConsoleRouter(services));
  app.use(createStaticRouter());
  app.use(createLegalRouter(services.config));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
