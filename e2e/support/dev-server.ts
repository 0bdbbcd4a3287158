import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';

// A Friday, so that no week closes unless a flow moves the clock.
const CLOCK_START = '2030-01-04T12:00:00Z';

function createDatabaseUrl(configuredUrl: string) {
  const url = new URL(configuredUrl);
  url.pathname = `fornada_e2e_${randomBytes(6).toString('hex')}_dev`;
  return url.href;
}

/** Resolves with the address that the server prints once it listens. */
function waitForServerUrl(server: ChildProcessByStdio<null, Readable, null>) {
  return new Promise<string>((resolve, reject) => {
    let output = '';
    server.stdout.on('data', (chunk) => {
      output += chunk;
      const url = /^API: (\S+)\n/m.exec(output)?.[1];
      if (url) resolve(url);
    });
    server.on('close', (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode} before listening:\n${output}`)),
    );
  });
}

/** Calls `run` with the URL of a newly seeded dev server, then deletes its database and photos. */
export async function runWithDevServer(run: (serverUrl: string) => Promise<void>) {
  // The server's files are ES modules, which this CommonJS module can only import dynamically.
  const { loadDatabaseUrl } = await import('../../server/dev/environment.js');
  const { dropDatabase } = await import('../../server/dev/database-admin.js');
  const databaseUrl = createDatabaseUrl(loadDatabaseUrl());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fornada-e2e-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: {
      ...process.env,
      CLOCK_START,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    await run(await waitForServerUrl(server));
  } finally {
    server.kill();
    await exited;
    await rm(mediaDirectory, { recursive: true });
    await dropDatabase(databaseUrl);
  }
}
