import { existsSync } from 'node:fs';
import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createErrorHandler } from '../../src/infrastructure/http/error-handler.js';
import {
  createUploadProcessor,
  MAX_PROCESSING_COUNT,
  MAX_WAITING_COUNT,
} from '../../src/infrastructure/http/upload.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { createClient, listenOnLoopback } from '../support/test-server.js';

/** Returns a function that posts one file to a route that passes it to `processFile`. */
async function startUploadRoute(processFile) {
  const processUpload = createUploadProcessor('file', 100, processFile);
  const app = express()
    .post('/', async (request, response) => response.json(await processUpload(request, response)))
    .use(createErrorHandler(createLogger('silent')));
  const { url, close } = await listenOnLoopback(app);
  onTestFinished(close);
  return async () => createClient(url).post('/').attach('file', Buffer.from('pizza'), 'a.txt');
}

/** Sends one upload more than fits while processing is stalled, and awaits the first response. */
async function overfillQueue() {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const processFile = vi.fn(() => resumed);
  const postFile = await startUploadRoute(processFile);
  const responses = Array.from({ length: MAX_PROCESSING_COUNT + MAX_WAITING_COUNT + 1 }, postFile);
  await Promise.race(responses);

  const startedCount = processFile.mock.calls.length;
  resume({});
  return { startedCount, statuses: (await Promise.all(responses)).map(({ status }) => status) };
}

test('processes a limited number of uploads at once', async () => {
  expect((await overfillQueue()).startedCount).toBe(MAX_PROCESSING_COUNT);
});

test('refuses only the upload that exceeds the queue', async () => {
  const { statuses } = await overfillQueue();

  expect(statuses.filter((status) => status !== 200)).toEqual([503]);
});

test.each([
  ['succeeds', () => Promise.resolve({})],
  ['fails', () => Promise.reject(new Error('Invalid file'))],
])('removes the temporary file when processing %s', async (_name, implementation) => {
  const processFile = vi.fn(implementation);
  const postFile = await startUploadRoute(processFile);

  await postFile();

  expect(existsSync(processFile.mock.calls[0][0])).toBe(false);
});
