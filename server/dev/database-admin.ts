import { createConnection } from 'mysql2/promise';
import { ConfigError } from '../src/config.js';
import { getDatabaseName } from '../src/infrastructure/database/database.js';
import { getErrorCode, isDatabaseUnavailableError } from '../src/infrastructure/database/errors.js';

function explainFailure(error: unknown, { host, username }: URL) {
  const fix = 'DATABASE_URL in server/.env (see server/.env.example).';
  if (getErrorCode(error).includes('ACCESS_DENIED')) {
    return new ConfigError(
      `MySQL at ${host} denied access to the user "${username}". Correct ${fix}`,
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new ConfigError(`MySQL is not reachable at ${host}. Start it, or set ${fix}`);
  }
  return error;
}

/** Connects without selecting the database, whose name replaces ?? in `statement`. */
async function runAdminStatement(databaseUrl: string, statement: string) {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    const connection = await createConnection({ uri: serverUrl.href, connectTimeout: 3000 });
    await connection
      .query(statement, [getDatabaseName(databaseUrl)])
      .finally(() => connection.destroy());
  } catch (error) {
    throw explainFailure(error, serverUrl);
  }
}

export function createDatabaseIfMissing(databaseUrl: string) {
  return runAdminStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
}

export function dropDatabase(databaseUrl: string) {
  return runAdminStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
