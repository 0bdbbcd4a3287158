import { z } from 'zod';

const STATUS_BY_CODE = {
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

type ErrorCode = keyof typeof STATUS_BY_CODE;

export const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    code: z.enum(Object.keys(STATUS_BY_CODE)).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

type FieldError = { field: string; message: string };
type ApiErrorOptions = { fields?: FieldError[]; headers?: Record<string, string>; cause?: unknown };

/** An error that the client receives as application/problem+json, with `detail` as written. */
export class ApiError extends Error {
  readonly status: number;
  readonly fields: FieldError[] | undefined;
  readonly headers: Record<string, string>;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    options: ApiErrorOptions = {},
  ) {
    super(detail, { cause: options.cause });
    this.status = STATUS_BY_CODE[code];
    this.fields = options.fields;
    this.headers = options.headers ?? {};
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string) {
  return new ApiError(code, `${field}: ${message}`, { fields: [{ field, message }] });
}

export function createNotFoundError(resourceName: string, id: string) {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}
