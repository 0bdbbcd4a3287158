import { createConnection } from 'mysql2/promise';
import { ConfigError } from '../src/config.js';
import { getConnectionOptions, getDatabaseName } from '../src/infrastructure/database/database.js';
import { getErrorCode, isDatabaseUnavailableError } from '../src/infrastructure/database/errors.js';

function explainFailure(error: unknown, { host, username }: URL) {
  const fix = 'DATABASE_URL in server/.env (see server/.env.example).';
  const code = getErrorCode(error);
  if (code.includes('ACCESS_DENIED')) {
    return new ConfigError(
      `MySQL at ${host} denied access to the user "${username}". Correct ${fix}`,
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new ConfigError(`Cannot connect to MySQL at ${host} (${code}). Start it, or set ${fix}`);
  }
  return error;
}

/** Connects without selecting the database, whose name replaces ?? in `statement`. */
async function runAdminStatement(databaseUrl: string, statement: string) {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    const connection = await createConnection(getConnectionOptions(serverUrl.href));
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
