import { sql } from 'kysely';

// MariaDB rejects FOR SHARE, which Kysely's forShare() emits.
export const LOCK_CLAUSES = { shared: sql`LOCK IN SHARE MODE`, exclusive: sql`FOR UPDATE` };

export type LockMode = keyof typeof LOCK_CLAUSES;
