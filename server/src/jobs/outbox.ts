import { z } from 'zod';
import type { Database } from '../infrastructure/database/database.js';
import type { JobQueue } from '../infrastructure/database/tables/infrastructure.js';

/** Each queue has its own worker loop, so a backlog of bulk jobs never delays an urgent one. */
export const JOB_KINDS = {
  deletePhotoFiles: { queue: 'bulk', payloadSchema: z.object({ key: z.string() }) },
  expireUpload: { queue: 'bulk', payloadSchema: z.object({ key: z.string() }) },
} satisfies Record<string, { queue: JobQueue; payloadSchema: z.ZodType }>;

export type JobKind = keyof typeof JOB_KINDS;
export type JobPayload<Kind extends JobKind> = z.output<(typeof JOB_KINDS)[Kind]['payloadSchema']>;

/** Thrown by a handler to set the delay before the next attempt, as from a Retry-After header. */
export class RetryJobError extends Error {
  constructor(
    readonly delayMs: number,
    options?: ErrorOptions,
  ) {
    super(`The handler requested a retry in ${delayMs} ms`, options);
  }
}

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Kind extends JobKind>(
  database: Database,
  kind: Kind,
  payload: JobPayload<Kind>,
  runAt: Date,
) {
  await database
    .insertInto('outbox_jobs')
    .values({ kind, payload: JSON.stringify(payload), queue: JOB_KINDS[kind].queue, runAt })
    .execute();
}
