import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { getClientNetwork } from '../infrastructure/client-network.js';
import type { RateLimitName } from '../infrastructure/http/rate-limiter.js';
import { parseInput } from '../infrastructure/http/validation.js';
import type { Services } from '../services.js';
import { authorizers, type Access, type ViewerByAccess } from './access.js';

type RouteDescription = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: /submissions/:id */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  /** Counted per user, or per client address on a public route. */
  rateLimit?: RateLimitName;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
  /** Defaults to 200 with a `response` schema and to 204 without. */
  status?: number;
  /** Replaces parts of the generated OpenAPI operation, for content other than JSON. */
  openApi?: Partial<Pick<RouteConfig, 'request' | 'responses'>>;
};

type RouteDefinition<Level extends Access, Params, Query, Body, Result> = RouteDescription & {
  access: Level;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Result>;
  handle: (
    input: {
      viewer: ViewerByAccess[Level];
      params: Params;
      query: Query;
      body: Body;
      request: Request;
      response: Response;
    },
    services: Services,
  ) => Promise<NoInfer<Result>>;
};

export type Route = RouteDescription & {
  status: number;
  serve: (request: Request, response: Response, services: Services) => Promise<void>;
};

export function getClientAddress(request: Request) {
  return getClientNetwork(request.ip ?? 'unknown');
}

function parsePart<Output>(schema: z.ZodType<Output> | undefined, input: unknown, name: string) {
  // Without a schema Output is `unknown`, which the compiler cannot derive here.
  return (schema && parseInput(schema, input, name)) as Output;
}

/** response.json() would also parse the content type and check freshness, on every request. */
function sendJson(response: Response, value: unknown) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(value));
}

/**
 * A request passes the access check, the rate limit and validation, in that order, before `handle`.
 * The result is checked against `response` at compile time and sent as it is, so a handler must
 * return only the fields of the schema.
 */
export function defineRoute<Level extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Level, Params, Query, Body, Result>,
): Route {
  const status = definition.status ?? (definition.response ? 200 : 204);
  const access: Level = definition.access;

  async function serve(request: Request, response: Response, services: Services) {
    const viewer = await authorizers[access](request, services);
    if (definition.rateLimit) {
      const subject = viewer?.id ?? getClientAddress(request);
      await services.rateLimiter.consume(definition.rateLimit, subject);
    }
    const params = parsePart<Params>(definition.params, request.params, 'path');
    const query = parsePart<Query>(definition.query, request.query, 'query');
    const body = parsePart<Body>(definition.body, request.body, 'body');

    const input = { viewer, params, query, body, request, response };
    const result = await definition.handle(input, services);
    if (response.headersSent) return;

    response.status(status).setHeader('Cache-Control', 'no-store');
    if (definition.response) sendJson(response, result);
    else response.end();
  }

  return { ...definition, status, serve };
}
