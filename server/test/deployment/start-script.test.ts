import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { EXAMPLE_OPERATOR } from '../../dev/environment.js';
import packageJson from '../../package.json' with { type: 'json' };
import { createClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Runs the start script in a shell, as npm does, but on the source instead of the build. */
function spawnStartScript() {
  const { DATABASE_URL, MEDIA_DIRECTORY, HOST } = server.services.config;
  const command = packageJson.scripts.start.replace('dist/src/main.js', '--import tsx src/main.ts');
  const env = {
    ...EXAMPLE_OPERATOR,
    PATH: process.env.PATH,
    DATABASE_URL,
    MEDIA_DIRECTORY,
    HOST,
    PORT: '0',
    SMTP_URL: server.local.smtpSink.url,
    MAIL_FROM: 'codes@example.com',
  };
  return spawn('sh', ['-c', command], { env, stdio: ['ignore', 'pipe', 'inherit'] });
}

async function readStartLine(child) {
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Server started')) return JSON.parse(line);
  }
  throw new Error('The start script ended before the server started');
}

test('SIGTERM to the start script stops the server gracefully', async () => {
  const child = spawnStartScript();
  const { pid, port } = await readStartLine(child);
  onTestFinished(() => {
    if (child.exitCode === null) process.kill(pid);
  });
  await createClient(`http://127.0.0.1:${port}`).get('/health/ready').expect(200);

  child.kill('SIGTERM');

  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});
