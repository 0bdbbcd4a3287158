import type { ErrorRequestHandler } from 'express';
import type { Schemas } from './state';

const STATUS_BY_CODE: Record<Schemas['ErrorCode'], number> = {
  validation_failed: 400,
  code_invalid: 400,
  media_not_found: 400,
  session_invalid: 401,
  invalid_credentials: 401,
  identity_token_invalid: 401,
  challenge_closed: 403,
  self_vote_forbidden: 403,
  email_unverified: 403,
  profile_incomplete: 403,
  account_suspended: 403,
  not_found: 404,
  method_not_allowed: 405,
  already_voted: 409,
  already_submitted: 409,
  handle_taken: 409,
  email_taken: 409,
  payload_too_large: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};
const RETRY_AFTER_SECONDS = 60;

export class ProblemError extends Error {
  constructor(
    readonly code: Schemas['ErrorCode'],
    readonly fields?: Schemas['Problem']['fields'],
  ) {
    super(`The fake API rejected the request with ${code}`);
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ProblemError('not_found');
  return value;
}

export const sendProblem: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, fields } =
    error instanceof ProblemError ? error : new ProblemError('internal_error');
  const status = STATUS_BY_CODE[code];
  const problem: Schemas['Problem'] = { status, title: code, code, detail: String(error), fields };
  if (code === 'rate_limited') response.set('Retry-After', String(RETRY_AFTER_SECONDS));
  response.status(status).type('application/problem+json').json(problem);
};
