const UNAVAILABLE_CODES = new Set([
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

export function getErrorCode(error: unknown) {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDeadlockError(error: unknown) {
  return getErrorCode(error) === 'ER_LOCK_DEADLOCK';
}

export function isDuplicateKeyError(error: unknown) {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}

export function isDatabaseUnavailableError(error: unknown) {
  // mysql2 sets `fatal` on every error that ends or prevents a connection.
  const isConnectionError = error instanceof Error && 'fatal' in error && error.fatal === true;
  return isConnectionError || UNAVAILABLE_CODES.has(getErrorCode(error));
}

/** Returns a rejection handler that replaces a unique key violation and rethrows anything else. */
export function mapDuplicateKeyError(createError: () => Error) {
  return (error: unknown): never => {
    throw isDuplicateKeyError(error) ? createError() : error;
  };
}
