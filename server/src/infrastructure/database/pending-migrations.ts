import { Migrator } from 'kysely';
import { migrations } from '../../../migrations/index.js';
import type { Database } from './database.js';

/** Ignores applied migrations that this release lacks, so it can run during a rolling upgrade. */
export async function listPendingMigrations(database: Database) {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const known = await new Migrator({ db: database, provider }).getMigrations();
  return known.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}
