import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropWorkerDatabases } from './worker-databases.js';

export default function setUpRun(project) {
  const runDirectory = join(tmpdir(), `fornada_test_${randomBytes(6).toString('hex')}`);
  project.provide('runDirectory', runDirectory);

  return async function tearDownRun() {
    await dropWorkerDatabases(runDirectory);
    await rm(runDirectory, { recursive: true, force: true });
  };
}
