import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from '../infrastructure/http/api-error.js';
import type { Route } from './define-route.js';
import { routes } from './routes.js';

function describeRoute(route: Route): RouteConfig {
  const { method, operationId, summary, params, query, body, response, openApi } = route;
  const success = {
    description: 'Success',
    content: response && { 'application/json': { schema: response } },
  };
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
      ...openApi?.request,
    },
    responses: {
      ...(openApi?.responses ?? { [route.status]: success }),
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function generateOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Fornada',
      version: '1',
      description: 'Text lengths count Unicode code points after trimming and NFC normalization.',
    },
  });
}
