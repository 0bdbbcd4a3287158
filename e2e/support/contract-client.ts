import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { sendRequest } from './server-api';

/** Makes every object schema reject the fields that it does not list. */
function forbidUndocumentedFields(_key: string, value) {
  return value?.type === 'object' ? { ...value, additionalProperties: false } : value;
}

const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'), forbidUndocumentedFields);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, 'openapi');

const operations = new Map(
  Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, responses }]) => [
      operationId,
      { path, method: method.toUpperCase(), responses },
    ]),
  ),
);

/** Checks the status, media type and body of `response` against `responses`, and returns the body. */
async function readValidatedBody(operationId: string, responses, response: Response) {
  const label = `${operationId} ${response.status}`;
  const documented = response.ok ? responses[response.status] : responses.default;
  expect(documented, `${label} is documented`).toBeDefined();
  const text = await response.text();
  if (!documented.content) return expect(text, `${label} has no body`).toBe('');

  const mediaType = response.headers.get('Content-Type')?.split(';')[0];
  expect(Object.keys(documented.content), `${label} media type`).toContain(mediaType);
  if (mediaType.startsWith('image/')) return;

  const body = JSON.parse(text);
  const { schema } = documented.content[mediaType];
  ajv.validate(schema.$ref ? { $ref: `openapi${schema.$ref}` } : schema, body);
  expect(ajv.errors, `${label} matches its schema`).toBeNull();
  return body;
}

/** Calls operations by their id in server/openapi.json, and validates every response against it. */
export function createContractClient(baseUrl: string) {
  const uncalledOperationIds = new Set(operations.keys());

  /** Expects success, or the problem `errorCode` when given. */
  async function callOperation(operationId: string, options = {}) {
    const { session, params, query, body, errorCode } = options;
    const { path, method, responses } = operations.get(operationId);
    const url = new URL(
      path.replace(/{(\w+)}/g, (_match, name) => params[name]),
      baseUrl,
    );
    url.search = String(new URLSearchParams(query));

    const response = await sendRequest(url.href, { method, token: session?.token, body });
    const responseBody = await readValidatedBody(operationId, responses, response);
    expect(response.ok ? undefined : responseBody.code, `${operationId} error code`).toBe(
      errorCode,
    );
    const hasSuccessResponse = Object.keys(responses).some((status) => status.startsWith('2'));
    if (response.ok || !hasSuccessResponse) uncalledOperationIds.delete(operationId);
    return responseBody;
  }

  return { callOperation, uncalledOperationIds };
}
