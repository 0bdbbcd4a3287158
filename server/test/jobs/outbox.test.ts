import { expect, test, vi } from 'vitest';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import { jobHandlers } from '../../src/jobs/handlers.js';
import { drainQueue, LEASE_MS } from '../../src/jobs/outbox-worker.js';
import { enqueueJob, RetryJobError } from '../../src/jobs/outbox.js';
import { countRows } from '../support/assertions.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const mockHandler = () => vi.spyOn(jobHandlers, 'deletePhotoFiles').mockResolvedValue();
const enqueue = (key = 'key', database = server.database) =>
  enqueueJob(database, 'deletePhotoFiles', { key }, server.clock.now());

async function getRetryDelay() {
  const { runAt } = await server.database.selectFrom('outbox_jobs').selectAll().executeTakeFirst();
  return runAt - server.clock.now();
}

/** Starts a bulk job whose handler does not return until the returned function is called. */
async function startBlockedJob(handler) {
  let release;
  handler.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  await enqueue('stalled');
  const draining = drainQueue(server.services, 'bulk');
  await vi.waitFor(() => expect(handler).toHaveBeenCalledOnce(), { timeout: 10_000 });
  return () => {
    release();
    return draining;
  };
}

test('a job is discarded with the transaction that enqueued it', async () => {
  const transaction = runTransaction(server.database, async (database) => {
    await enqueue('key', database);
    throw new Error('Rolled back');
  });

  await expect(transaction).rejects.toThrow('Rolled back');
  expect(await countRows(server, 'outbox_jobs')).toBe(0);
});

test('concurrent workers run each job once', async () => {
  const handler = mockHandler();
  const keys = Array.from({ length: 40 }, (_, index) => `key${index}`);
  for (const key of keys) await enqueue(key);

  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

  expect(handler.mock.calls.map(([, { key }]) => key).sort()).toEqual(keys.sort());
  expect(await countRows(server, 'outbox_jobs')).toBe(0);
});

test('a failing job is retried with a doubling delay of at most ten minutes', async () => {
  mockHandler().mockRejectedValue(new Error('Unavailable'));
  await enqueue();

  const delaysInSeconds = [];
  while (delaysInSeconds.length < 11) {
    await server.runJobs();
    const delayMs = await getRetryDelay();
    delaysInSeconds.push(delayMs / 1000);
    server.clock.advance(delayMs);
  }

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]);
});

test('a failed job stays while the others of its batch are deleted', async () => {
  mockHandler().mockImplementation(async (_services, { key }) => {
    if (key === 'failing') throw new Error('Unavailable');
  });
  for (const key of ['first', 'failing', 'last']) await enqueue(key);

  await server.runJobs();

  const jobs = await server.database.selectFrom('outbox_jobs').select('payload').execute();
  expect(jobs).toEqual([{ payload: '{"key":"failing"}' }]);
});

test('a handler can set its retry delay', async () => {
  mockHandler().mockRejectedValue(new RetryJobError(90_000));
  await enqueue();

  await server.runJobs();

  expect(await getRetryDelay()).toBe(90_000);
});

test("a stalled worker's job runs again when its lease ends", async () => {
  const handler = mockHandler();
  const finishBlockedJob = await startBlockedJob(handler);
  server.clock.advance(LEASE_MS - 1);
  await server.runJobs();
  expect(handler).toHaveBeenCalledTimes(1);

  server.clock.advance(1);
  await server.runJobs();

  expect(handler).toHaveBeenCalledTimes(2);
  await finishBlockedJob();
});

test('a stalled bulk queue does not delay an urgent job', async () => {
  const handler = mockHandler();
  const finishBlockedJob = await startBlockedJob(handler);
  await enqueue('waiting');
  await server.database
    .insertInto('outbox_jobs')
    .values({
      kind: 'deletePhotoFiles',
      payload: '{"key":"urgent"}',
      queue: 'urgent',
      runAt: server.clock.now(),
    })
    .execute();

  await drainQueue(server.services, 'urgent');

  expect(handler.mock.calls.map(([, { key }]) => key)).toEqual(['stalled', 'urgent']);
  await finishBlockedJob();
});
