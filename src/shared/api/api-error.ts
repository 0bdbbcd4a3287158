import type { AxiosError } from 'axios';
import type { Schemas } from './schemas';

/** `offline` stands for every request that got no response, including a timeout. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'offline';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** From the response's `Retry-After` header, or 0 without one. */
    readonly retryAfterSeconds = 0,
  ) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
  }
}

// The axios error is not kept as `cause`: it holds the token and the request body.
export function toApiError({ response }: AxiosError<Partial<Schemas['Problem']> | null>): ApiError {
  if (!response) return new ApiError('offline');
  // A proxy in front of the server responds without a problem code.
  const code = response.data?.code ?? 'internal_error';
  return new ApiError(code, Number(response.headers['retry-after']) || 0);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** For the `catch` of a deletion: a 404 is the response to a retry after a lost response. */
export function ignoreNotFound(error: unknown) {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
