import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { pickItem } from '../bench/data-set.js';
import { waitUntil } from '../bench/deployment.js';
import { photoSchema } from '../src/features/media/schemas.js';
import { SECOND_MS } from '../src/infrastructure/clock.js';
import type { Database } from '../src/infrastructure/database/database.js';
import { USER_COUNT, type Cluster, type User } from './cluster.js';

const PHOTO_PATH = 'dev/seed/photos/margherita-1.jpg';
const CLIENT_COUNT = 8;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** The status of a request whose server was killed. */
const NO_RESPONSE = 0;

export type Workload = Awaited<ReturnType<typeof createWorkload>>;

async function getOpenChallengeId(database: Database) {
  const query = database.selectFrom('challenges').select('id').where('status', '=', 'open');
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Sends requests to the servers in turn, and records each write that one of them acknowledged. */
export async function createWorkload({ database, servers, users }: Cluster) {
  const jpeg = new Blob([new Uint8Array(await readFile(PHOTO_PATH))]);

  const acknowledged = {
    photoKeys: [] as string[],
    submissions: [] as { id: string; author: User }[],
    votes: [] as { submissionId: string; voterId: string }[],
  };
  const counts = { requests: 0, uploads: 0, votes: 0 };

  async function sendRequest(user: User, method: string, path: string, body?: FormData | Blob) {
    try {
      const response = await fetch(pickItem(servers, counts.requests++).url + path, {
        method,
        body,
        headers: { authorization: `Bearer ${user.token}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      // fetch reports a network failure as a TypeError, and a timeout as a DOMException.
      if (error instanceof TypeError) return { status: NO_RESPONSE, text: '' };
      throw error;
    }
  }

  /** Uploads a photo and submits it, each time as another user. Returns the last status. */
  async function submitPhoto() {
    const author = pickItem(users, counts.uploads++);
    const form = new FormData();
    form.set('photo', jpeg, 'photo.jpg');
    const upload = await sendRequest(author, 'POST', '/media', form);
    if (upload.status !== 201) return upload.status;
    const { key } = photoSchema.parse(JSON.parse(upload.text));
    acknowledged.photoKeys.push(key);

    const challengeId = await getOpenChallengeId(database);
    const fields = { challengeId, photoKeys: [key], ingredients: 'Tomato', ovenType: 'grill' };
    const body = new Blob([JSON.stringify(fields)], { type: 'application/json' });
    const { status, text } = await sendRequest(author, 'POST', '/submissions', body);
    if (status === 201) {
      const { id } = z.object({ id: z.string() }).parse(JSON.parse(text));
      acknowledged.submissions.push({ id, author });
    }
    return status;
  }

  /** Each call has another pair of voter and submission. Returns the status. */
  async function castVote(): Promise<number> {
    const index = counts.votes++;
    const voter = pickItem(users, index);
    const submission = acknowledged.submissions[Math.floor(index / USER_COUNT)];
    assert.ok(submission, 'Every user has voted for every submission');
    if (submission.author === voter) return castVote();

    const { status } = await sendRequest(voter, 'POST', `/submissions/${submission.id}/votes`);
    if (status === 201) acknowledged.votes.push({ submissionId: submission.id, voterId: voter.id });
    return status;
  }

  return { acknowledged, sendRequest, submitPhoto, castVote };
}

/**
 * Repeats `sendWrite` from several clients, and calls `injectFault` once `successCount` writes have
 * succeeded. Resolves when the writes that were then in progress have ended.
 */
export async function injectDuringWrites(
  sendWrite: () => Promise<number>,
  successCount: number,
  injectFault: () => Promise<unknown>,
) {
  const statuses: number[] = [];
  let isRunning = true;
  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isRunning) statuses.push(await sendWrite());
  });
  async function injectAndStop() {
    await waitUntil(`${successCount} writes have succeeded`, () =>
      Promise.resolve(statuses.filter((status) => status === 201).length >= successCount),
    );
    isRunning = false;
    await injectFault();
  }
  await Promise.all([...clients, injectAndStop()]);

  const unexpected = statuses.filter((status) => ![201, 503, NO_RESPONSE].includes(status));
  assert.deepEqual(unexpected, [], 'Writes answered with unexpected statuses');
  return `${statuses.filter((status) => status !== 201).length} writes interrupted`;
}
