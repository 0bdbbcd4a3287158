import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { removeModerator, saveModerator } from '../../src/features/moderation/moderators.js';
import { countRows } from '../support/assertions.js';
import { createModerator, MODERATOR, postSignIn } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

function runCommand(name, input = '') {
  const env = { ...process.env, DATABASE_URL: server.services.config.DATABASE_URL };
  const commandArguments = ['--import', 'tsx', `src/${name}.ts`, MODERATOR.email];
  const result = promisify(execFile)(process.execPath, commandArguments, { env });
  result.child.stdin.end(input);
  return result;
}

describe('create-moderator', () => {
  test('reads the password from stdin and replaces an earlier one', async () => {
    await saveModerator(server.database, MODERATOR, server.clock.now());

    await runCommand('create-moderator', 'another long password\n');

    await postSignIn(server).expect(401);
    await postSignIn(server, { ...MODERATOR, password: 'another long password' }).expect(303);
  });

  test('refuses a short password', async () => {
    await expect(runCommand('create-moderator', 'short\n')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('12 to 128'),
    });
    expect(await countRows(server, 'moderators')).toBe(0);
  });
});

describe('remove-moderator', () => {
  test('invalidates the password', async () => {
    await saveModerator(server.database, MODERATOR, server.clock.now());

    await runCommand('remove-moderator');

    await postSignIn(server).expect(401);
  });

  test("keeps the moderator's actions in the audit log", async () => {
    const { id } = await createUser(server);
    await (await createModerator(server)).runAction(`/bakers/${id}/suspend`);

    await removeModerator(server.database, MODERATOR.email);

    const successor = await createModerator(server, { ...MODERATOR, email: 'next@example.com' });
    expect(await successor.getText('/audit')).toMatch(/Suspended .* moderator@example\.com/);
  });

  test('names an unknown email', async () => {
    await expect(removeModerator(server.database, 'nobody@example.com')).rejects.toThrow(
      'No moderator has the email nobody@example.com',
    );
  });
});
