import { setTimeout } from 'node:timers/promises';
import cors from 'cors';
import express, { Router } from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.js';
import { ApiError } from '../src/infrastructure/http/api-error.js';
import { createErrorHandler } from '../src/infrastructure/http/error-handler.js';
import { parseInput } from '../src/infrastructure/http/validation.js';
import { runScheduler } from '../src/jobs/scheduler.js';
import type { DevServices } from './dev-services.js';
import { createProviderRouter } from './provider-router.js';
import type { LocalProviders } from './providers/local-providers.js';

const clockSchema = z.object({ now: z.iso.datetime({ offset: true }) });

const faultsSchema = z.object({
  delayMs: z.int().min(0).max(120_000).default(0),
  serverError: z.boolean().default(false),
  offline: z.boolean().default(false),
});

function createClockRouter(services: DevServices) {
  return Router().put('/dev/clock', async (request, response) => {
    services.clock.setTime(new Date(parseInput(clockSchema, request.body, 'body').now));
    await runScheduler(services);
    response.json({ now: services.clock.now() });
  });
}

/** The faults apply to every route that is mounted after this router. */
function createFaultRouter() {
  let faults = faultsSchema.parse({});
  return Router()
    .put('/dev/faults', (request, response) => {
      faults = parseInput(faultsSchema, request.body, 'body');
      response.json(faults);
    })
    .use(async (request, _response, next) => {
      const { delayMs, serverError, offline } = faults;
      if (delayMs > 0) await setTimeout(delayMs);
      if (offline) request.socket.destroy();
      else if (serverError) next(new ApiError('internal_error', 'Set by PUT /dev/faults'));
      else next();
    });
}

export function createDevApp(services: DevServices, local: LocalProviders) {
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use('/dev', express.json())
    .use(createClockRouter(services))
    .use(createProviderRouter(local))
    .use(createFaultRouter())
    .use(createApp(services))
    .use(createErrorHandler(services.logger));
}
