import type { Selectable } from 'kysely';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../infrastructure/clock.js';
import { runTransaction, type Tables } from '../infrastructure/database/database.js';
import type { JobQueue } from '../infrastructure/database/tables/infrastructure.js';
import type { Services } from '../services.js';
import { jobHandlers } from './handlers.js';
import { JOB_KINDS, RetryJobError, type JobKind, type JobPayload } from './outbox.js';

type Job = Selectable<Tables['outbox_jobs']>;

// The bulk batch is small so that it leaves most of the connection pool to requests.
const BATCH_SIZES: Record<JobQueue, number> = { urgent: 20, mail: 5, bulk: 4 };
const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;
export const LEASE_MS = 2 * MINUTE_MS;

/** A leased job becomes due again when the lease ends, which recovers it from a crashed worker. */
function leaseJobs({ database, clock }: Services, queue: JobQueue) {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const jobs = await transaction
      .selectFrom('outbox_jobs')
      .selectAll()
      .where('queue', '=', queue)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(BATCH_SIZES[queue])
      .forUpdate()
      .skipLocked()
      .execute();
    if (jobs.length === 0) return [];

    const ids = jobs.map((job) => job.id);
    await transaction
      .updateTable('outbox_jobs')
      .set((eb) => ({
        runAt: addMilliseconds(now, LEASE_MS),
        attemptCount: eb('attemptCount', '+', 1),
      }))
      .where('id', 'in', ids)
      .execute();
    return jobs;
  });
}

function isJobKind(kind: string): kind is JobKind {
  return Object.hasOwn(JOB_KINDS, kind);
}

function callHandler<Kind extends JobKind>(
  services: Services,
  kind: Kind,
  payload: JobPayload<Kind>,
) {
  return jobHandlers[kind](services, payload);
}

/** Returns whether the job succeeded. A failed job is rescheduled. */
async function runJob(services: Services, { id, kind, payload, attemptCount }: Job) {
  const { database, clock, logger } = services;
  try {
    if (!isJobKind(kind)) throw new Error(`No handler for job kind ${kind}`);
    await callHandler(services, kind, JOB_KINDS[kind].payloadSchema.parse(JSON.parse(payload)));
    return true;
  } catch (error) {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
    const delayMs = error instanceof RetryJobError ? error.delayMs : backoffMs;
    logger.warn({ error, jobId: id, kind, attempt: attemptCount + 1, delayMs }, 'Job failed');
    await database
      .updateTable('outbox_jobs')
      .set({ runAt: addMilliseconds(clock.now(), delayMs) })
      .where('id', '=', id)
      .execute();
    return false;
  }
}

/** Runs the jobs of `queue` until none is due or `signal` aborts. */
export async function drainQueue(services: Services, queue: JobQueue, signal?: AbortSignal) {
  while (!signal?.aborted) {
    const jobs = await leaseJobs(services, queue);
    if (jobs.length === 0) return;

    const outcomes = await Promise.all(jobs.map((job) => runJob(services, job)));
    const finishedIds = jobs.filter((_job, index) => outcomes[index]).map((job) => job.id);
    if (finishedIds.length === 0) continue;
    await services.database.deleteFrom('outbox_jobs').where('id', 'in', finishedIds).execute();
  }
}
