import { sql, type RawBuilder } from 'kysely';
import { revokeSession } from '../features/auth/sessions.js';
import { addMilliseconds, DAY_MS } from '../infrastructure/clock.js';
import { runTransaction } from '../infrastructure/database/database.js';
import type { Services } from '../services.js';
import type { JobKind } from './outbox.js';

export const PRUNE_BATCH_SIZE = 500;
export const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
/** Longer than the retries of a code's mail, and than the day over which failures are counted. */
export const CODE_RETENTION_MS = 4 * DAY_MS;
/** About two weeks at the longest backoff. */
export const MAX_JOB_ATTEMPTS = 2000;
/** These are retried without limit, because dropping one would leave a user's photo stored. */
const FILE_DELETION_KINDS: JobKind[] = ['deletePhotoFiles', 'expireUpload'];

/** Deletes at most PRUNE_BATCH_SIZE rows and returns their count. */
type BatchDeleter = () => Promise<number>;

function createBatchDeleters({ database, clock }: Services): Record<string, BatchDeleter> {
  const now = clock.now();

  function createDeleter(table: string, condition: RawBuilder<unknown>): BatchDeleter {
    const statement = sql`
      DELETE FROM ${sql.table(table)} WHERE ${condition} LIMIT ${sql.lit(PRUNE_BATCH_SIZE)}`;
    return async () => {
      const result = await runTransaction(database, (transaction) =>
        statement.execute(transaction),
      );
      return Number(result.numAffectedRows);
    };
  }

  async function deleteSessions() {
    const sessions = await database
      .selectFrom('sessions')
      .select('tokenHash')
      .where('expiresAt', '<=', now)
      .limit(PRUNE_BATCH_SIZE)
      .execute();
    for (const { tokenHash } of sessions) await revokeSession(database, tokenHash);
    return sessions.length;
  }

  const codeCutoff = addMilliseconds(now, -CODE_RETENTION_MS);
  const notificationCutoff = addMilliseconds(now, -NOTIFICATION_RETENTION_MS);
  return {
    // The rate limiter reads the system time, not `clock`.
    rateLimits: createDeleter('rate_limits', sql`expire < ${Date.now()}`),
    sessions: deleteSessions,
    moderatorSessions: createDeleter('moderator_sessions', sql`expiresAt <= ${now}`),
    emailCodes: createDeleter('email_codes', sql`expiresAt < ${codeCutoff}`),
    abandonedJobs: createDeleter(
      'outbox_jobs',
      sql`attemptCount >= ${MAX_JOB_ATTEMPTS} AND kind NOT IN (${sql.join(FILE_DELETION_KINDS)})`,
    ),
    notifications: createDeleter('notifications', sql`createdAt < ${notificationCutoff}`),
  };
}

/** Deletes the rows that are past their retention. Several processes may run it at once. */
export async function pruneRows(services: Services, signal?: AbortSignal) {
  for (const [name, deleteBatch] of Object.entries(createBatchDeleters(services))) {
    let rowCount = 0;
    while (!signal?.aborted) {
      const batchRowCount = await deleteBatch();
      rowCount += batchRowCount;
      if (batchRowCount < PRUNE_BATCH_SIZE) break;
    }
    if (rowCount > 0) services.logger.info({ table: name, rowCount }, 'Rows pruned');
  }
}
