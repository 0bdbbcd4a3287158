import { sql } from 'kysely';
import type { Transaction } from './database.js';

// MariaDB rejects FOR SHARE, which Kysely's forShare() emits.
export const LOCK_CLAUSES = { shared: sql`LOCK IN SHARE MODE`, exclusive: sql`FOR UPDATE` };

export type LockMode = keyof typeof LOCK_CLAUSES;

/** Excludes every other holder of `name`, in any process, until the transaction ends. */
export async function acquireLock(transaction: Transaction, name: string) {
  await transaction.insertInto('locks').values({ name }).onDuplicateKeyUpdate({ name }).execute();
}
