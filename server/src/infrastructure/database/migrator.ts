import { Migrator } from 'kysely';
import { migrations } from '../../../migrations/index.js';
import type { Database } from './database.js';

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database) {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}
