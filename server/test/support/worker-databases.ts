import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database-admin.js';
import { loadDatabaseUrl } from '../../dev/environment.js';

// Each worker of a run has one database, and a directory of the same name in `runDirectory`.

function getDatabaseUrl(databaseName) {
  const url = new URL(loadDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the config variables of this worker's database and media storage. */
export async function prepareWorkerDatabase(runDirectory) {
  const databaseName = `${basename(runDirectory)}_${process.env.VITEST_POOL_ID}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseUrl);
  mkdirSync(join(runDirectory, databaseName), { recursive: true });
  return { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: join(runDirectory, databaseName, 'media') };
}

export async function dropWorkerDatabases(runDirectory) {
  const databaseNames = existsSync(runDirectory) ? readdirSync(runDirectory) : [];
  await Promise.all(databaseNames.map((name) => dropDatabase(getDatabaseUrl(name))));
}
