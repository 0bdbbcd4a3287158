import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { pickItem } from '../bench/data-set.js';
import { waitUntil } from '../bench/deployment.js';
import { listCounterMismatches } from '../dev/counter-mismatches.js';
import { PHOTO_SIZES } from '../src/features/media/schemas.js';
import { PODIUM_REASONS } from '../src/features/points/points.js';
import { SECOND_MS } from '../src/infrastructure/clock.js';
import { USER_COUNT, type Cluster } from './cluster.js';
import type { Workload } from './workload.js';

/** The default DATABASE_TIMEOUT_MS, one connection attempt, and a margin. */
const MAX_REFUSAL_MS = 9 * SECOND_MS;

export async function assertQuickRefusal(sendRequest: () => Promise<number>, requestCount: number) {
  const startedAt = Date.now();
  const statuses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  const durationMs = Date.now() - startedAt;

  assert.deepEqual([...new Set(statuses)], [503]);
  assert.ok(durationMs <= MAX_REFUSAL_MS, `The 503 responses took ${durationMs} ms`);
  return `${requestCount} requests answered 503 within ${durationMs} ms`;
}

export async function assertRecovery({ servers }: Cluster, workload: Workload) {
  for (const { url } of servers) {
    await waitUntil(`${url} is ready`, async () => (await fetch(`${url}/health/ready`)).ok);
  }
  assert.equal(await workload.submitPhoto(), 201, 'A submission failed after the fault');
}

export async function assertNoLostWrite({ database, users }: Cluster, workload: Workload) {
  const { votes, submissions, photoKeys } = workload.acknowledged;

  const voteRows = await database.selectFrom('votes').select(['submissionId', 'voterId']).execute();
  const storedVotes = new Set(voteRows.map((row) => row.submissionId + row.voterId));
  const lostVotes = votes.filter((vote) => !storedVotes.has(vote.submissionId + vote.voterId));
  assert.deepEqual(lostVotes, [], 'Acknowledged votes are missing');

  const paths = [
    ...submissions.map(({ id }) => `/submissions/${id}`),
    ...photoKeys.flatMap((key) => PHOTO_SIZES.map((size) => `/media/${key}/${size}`)),
  ];
  for (const path of paths) {
    const { status } = await workload.sendRequest(pickItem(users, 0), 'GET', path);
    assert.equal(status, 200, `GET ${path} answered ${status}`);
  }
  assert.deepEqual(await listCounterMismatches(database), [], 'Counters differ from their rows');
}

export async function assertSingleAwards({ database }: Cluster) {
  const points = await database
    .selectFrom('point_events')
    .select('reason')
    .where('reason', 'in', PODIUM_REASONS)
    .execute();
  assert.deepEqual(points.map(({ reason }) => reason).sort(), PODIUM_REASONS);

  const badges = await database
    .selectFrom('user_badges')
    .select('badgeCode')
    .where('badgeCode', 'in', ['podium', 'weeklyWinner'])
    .execute();
  const expectedCodes = ['podium', 'podium', 'podium', 'weeklyWinner'];
  assert.deepEqual(badges.map(({ badgeCode }) => badgeCode).sort(), expectedCodes);

  const results = database.selectFrom('notifications').select('id').where('type', '=', 'result');
  await waitUntil(
    'each user has one result notification',
    async () => (await results.execute()).length === USER_COUNT,
  );
}

/** Makes all jobs due, which expires the unattached uploads and the leases of killed servers. */
export async function assertNoOrphanedFile({ database, mediaDirectory }: Cluster) {
  await database.updateTable('outbox_jobs').set({ runAt: new Date() }).execute();
  const bulkJobs = database.selectFrom('outbox_jobs').select('id').where('queue', '=', 'bulk');
  await waitUntil('the bulk queue is empty', async () => (await bulkJobs.execute()).length === 0);

  const photos = await database
    .selectFrom('photos')
    .select('key')
    .where('isAttached', '=', true)
    .execute();
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const storedKeys = entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name.split('-')[0]);
  const expectedKeys = photos.flatMap(({ key }) => PHOTO_SIZES.map(() => key));
  assert.deepEqual(storedKeys.sort(), expectedKeys.sort(), 'Files differ from the attached photos');
}
