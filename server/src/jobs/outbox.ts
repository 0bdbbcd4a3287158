import { z } from 'zod';
import type { Database } from '../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../infrastructure/database/prepared-query.js';
import type { JobQueue } from '../infrastructure/database/tables/infrastructure.js';

/** Each queue has its own worker loop, so neither a backlog nor slow SMTP delays an urgent job. */
export const JOB_KINDS = {
  deletePhotoFiles: { queue: 'bulk', payloadSchema: z.object({ key: z.string() }) },
  expireUpload: { queue: 'bulk', payloadSchema: z.object({ key: z.string() }) },
  revokeAppleToken: {
    queue: 'bulk',
    payloadSchema: z.object({ encryptedRefreshToken: z.string() }),
  },
  mailCode: { queue: 'mail', payloadSchema: z.object({ codeId: z.int() }) },
  pushVotes: { queue: 'urgent', payloadSchema: z.object({ notificationId: z.string() }) },
  pushComment: { queue: 'urgent', payloadSchema: z.object({ notificationId: z.string() }) },
  announce: {
    queue: 'bulk',
    payloadSchema: z.object({
      type: z.enum(['challenge', 'result']),
      challengeId: z.string(),
      announcedAt: z.iso.datetime(),
      afterUserId: z.string(),
    }),
  },
  pushAnnouncements: {
    queue: 'bulk',
    payloadSchema: z.object({ notificationIds: z.array(z.string()) }),
  },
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

function buildJobRow<Kind extends JobKind>(kind: Kind, payload: JobPayload<Kind>, runAt: Date) {
  return { kind, payload: JSON.stringify(payload), queue: JOB_KINDS[kind].queue, runAt };
}

type JobRow = { kind: JobKind; payload: string; queue: JobQueue; runAt: Date };

const insertJob = prepareQuery((database, bind: Bind<JobRow>) =>
  database.insertInto('outbox_jobs').values({
    kind: bind('kind'),
    payload: bind('payload'),
    queue: bind('queue'),
    runAt: bind('runAt'),
  }),
);

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Kind extends JobKind>(
  database: Database,
  kind: Kind,
  payload: JobPayload<Kind>,
  runAt: Date,
) {
  await insertJob(database, buildJobRow(kind, payload, runAt));
}

/** Enqueues one job per element of `payloads`, in a single statement. */
export async function enqueueJobs<Kind extends JobKind>(
  database: Database,
  kind: Kind,
  payloads: JobPayload<Kind>[],
  runAt: Date,
) {
  if (payloads.length === 0) return;
  const rows = payloads.map((payload) => buildJobRow(kind, payload, runAt));
  await database.insertInto('outbox_jobs').values(rows).execute();
}
