import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { ConfigError, configSchema, databaseConfigSchema, parseConfig } from '../src/config.js';
import { getDatabaseName } from '../src/infrastructure/database/database.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/fornada_dev';

const clockConfigSchema = z.object({
  CLOCK_START: z.iso
    .datetime({ offset: true, error: 'must be an ISO time such as 2030-01-04T12:00:00Z' })
    .optional(),
});

export type DevConfig = ReturnType<typeof loadDevConfig>;

export const EXAMPLE_OPERATOR = {
  OPERATOR_NAME: 'Example Operator',
  OPERATOR_ADDRESS: '1 Example Street, Lisbon',
  CONTACT_EMAIL: 'contact@example.com',
};

/** Also loads server/.env, whose values yield to the variables that are already set. */
export function loadDatabaseUrl() {
  const envFilePath = join(SERVER_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  const environment = { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
  return parseConfig(databaseConfigSchema, environment).DATABASE_URL;
}

export function loadDevConfig() {
  const databaseUrl = loadDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  if (!databaseName.endsWith('_dev')) {
    throw new ConfigError(`The database name in DATABASE_URL must end in _dev: ${databaseName}`);
  }
  const config = parseConfig(configSchema, {
    ...EXAMPLE_OPERATOR,
    // Safari refuses a Secure cookie on http://localhost.
    CONSOLE_COOKIE_SECURE: 'false',
    DATABASE_TIMEOUT_MS: '60000',
    ...process.env,
    // dev:reset deletes every photo, so development never uses a bucket.
    S3_BUCKET: undefined,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY || join(SERVER_DIRECTORY, '.media', databaseName),
  });
  return { ...config, ...parseConfig(clockConfigSchema, process.env) };
}
