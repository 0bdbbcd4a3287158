import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MODERATOR_SESSION_LIFETIME_MS } from '../../src/features/moderation/moderators.js';
import { DAY_MS } from '../../src/infrastructure/clock.js';
import { enqueueJob } from '../../src/jobs/outbox.js';
import {
  CODE_RETENTION_MS,
  MAX_JOB_ATTEMPTS,
  NOTIFICATION_RETENTION_MS,
  PRUNE_BATCH_SIZE,
  pruneRows,
} from '../../src/jobs/pruning.js';
import { registerPushToken } from '../support/activity.js';
import { countRows } from '../support/assertions.js';
import { createModerator } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, signUp } from '../support/users.js';

const server = useTestServer();

async function countRowsAfterPruning(table, elapsedMs = 0) {
  server.clock.advance(elapsedMs);
  await pruneRows(server.services);
  return countRows(server, table);
}

async function insertNotifications(count) {
  const user = await createUser(server);
  const rows = Array.from({ length: count }, () => ({
    id: randomUUID(),
    userId: user.id,
    type: 'challenge',
    targetId: randomUUID(),
    createdAt: server.clock.now(),
  }));
  await server.database.insertInto('notifications').values(rows).execute();
}

async function insertJob(kind, payload, attemptCount) {
  await enqueueJob(server.database, kind, payload, server.clock.now());
  await server.database.updateTable('outbox_jobs').set({ attemptCount }).execute();
}

test('a session is kept until it expires', async () => {
  await createUser(server);

  expect(await countRowsAfterPruning('sessions', 90 * DAY_MS - 1)).toBe(1);
  expect(await countRowsAfterPruning('sessions', 1)).toBe(0);
});

test('a push token is cleared with its expired session', async () => {
  await registerPushToken(await createUser(server));
  server.clock.advance(90 * DAY_MS);

  await pruneRows(server.services);

  const rows = await server.database.selectFrom('notification_prefs').select('pushToken').execute();
  expect(rows).toEqual([{ pushToken: null }]);
});

test('a moderator session is kept until it expires', async () => {
  await createModerator(server);

  expect(await countRowsAfterPruning('moderator_sessions', MODERATOR_SESSION_LIFETIME_MS - 1)).toBe(
    1,
  );
  expect(await countRowsAfterPruning('moderator_sessions', 1)).toBe(0);
});

test('a code is kept for its retention after it expires', async () => {
  await signUp(server, 'ana@example.com').expect(200);

  expect(await countRowsAfterPruning('email_codes', CODE_RETENTION_MS)).toBe(1);
  expect(await countRowsAfterPruning('email_codes', DAY_MS)).toBe(0);
});

test('a rate limit counter is kept until its window ends', async () => {
  await server.services.rateLimiter.consume('signUpPerAddress', '192.0.2.1');
  expect(await countRowsAfterPruning('rate_limits')).toBe(1);

  await sql`UPDATE rate_limits SET expire = ${Date.now() - 1}`.execute(server.database);

  expect(await countRowsAfterPruning('rate_limits')).toBe(0);
});

test('a notification is kept for its retention', async () => {
  await insertNotifications(1);

  expect(await countRowsAfterPruning('notifications', NOTIFICATION_RETENTION_MS)).toBe(1);
  expect(await countRowsAfterPruning('notifications', 1)).toBe(0);
});

test.each([
  [MAX_JOB_ATTEMPTS - 1, 1],
  [MAX_JOB_ATTEMPTS, 0],
])('a job with %i attempts leaves %i rows', async (attemptCount, expectedRowCount) => {
  await insertJob('revokeAppleToken', { encryptedRefreshToken: 'token' }, attemptCount);

  expect(await countRowsAfterPruning('outbox_jobs')).toBe(expectedRowCount);
});

test('a file deletion is never dropped', async () => {
  await insertJob('deletePhotoFiles', { key: 'key' }, MAX_JOB_ATTEMPTS);

  expect(await countRowsAfterPruning('outbox_jobs')).toBe(1);
});

test('concurrent runs prune several batches', async () => {
  await insertNotifications(3 * PRUNE_BATCH_SIZE + 1);
  server.clock.advance(NOTIFICATION_RETENTION_MS + 1);

  await Promise.all([pruneRows(server.services), pruneRows(server.services)]);

  expect(await countRows(server, 'notifications')).toBe(0);
});
