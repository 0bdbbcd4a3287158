import { Migrator } from 'kysely';
import { migrations } from '../../../migrations/index.js';
import type { Database } from './database.js';

function createMigrator(database: Database) {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  return new Migrator({ db: database, provider });
}

/** Ignores applied migrations that this release lacks, so it can run during a rolling upgrade. */
export async function listPendingMigrations(database: Database) {
  const knownMigrations = await createMigrator(database).getMigrations();
  return knownMigrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database) {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}
