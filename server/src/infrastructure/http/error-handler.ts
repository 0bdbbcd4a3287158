import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailableError } from '../database/errors.js';
import type { Logger } from '../logger.js';
import { ApiError, createFieldError } from './api-error.js';

export const MAX_JSON_BYTES = 64 * 1024;

export function toApiError(error: unknown) {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (error instanceof URIError) {
    return createFieldError('validation_failed', 'path', 'Invalid percent-encoding');
  }
  // Express's body parsers set `status`. Their messages quote the body, so none is passed on.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return createFieldError('payload_too_large', 'body', `Exceeds ${MAX_JSON_BYTES} bytes`);
  }
  if (status < 500) return createFieldError('validation_failed', 'body', 'Expected UTF-8 JSON');
  return new ApiError('internal_error', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }

    const { status, code, message, fields, headers } = toApiError(error);
    const context = { method: request.method, path: request.path, status, code };
    if (status >= 500) logger.error({ ...context, error }, 'Request failed');
    else logger.info(context, 'Request refused');

    response
      .status(status)
      .set(headers)
      .type('application/problem+json')
      .json({ status, title: STATUS_CODES[status], code, detail: message, fields });
  };
}
