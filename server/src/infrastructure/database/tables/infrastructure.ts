import type { Generated } from 'kysely';

export type JobQueue = 'urgent' | 'mail' | 'bulk';

export type InfrastructureTables = {
  outbox_jobs: {
    id: Generated<number>;
    kind: string;
    payload: string;
    queue: JobQueue;
    /** The due time, or the end of the lease while a worker runs the job. */
    runAt: Date;
    attemptCount: Generated<number>;
  };
  locks: { name: string };
};
