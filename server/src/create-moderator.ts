import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { z } from 'zod';
import { saveModerator } from './features/moderation/moderators.js';
import { createTextSchema, parseInput } from './infrastructure/http/validation.js';
import { runModeratorCommand } from './moderator-command.js';

const USAGE = 'npm run create-moderator -- <email>. The password is read from a prompt or stdin.';

const passwordSchema = createTextSchema({ minLength: 12, maxLength: 128 }, z.string());

async function readPassword() {
  if (process.stdin.isTTY) return promptPassword({ message: 'Password', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

await runModeratorCommand(USAGE, async (database, email) => {
  const password = parseInput(passwordSchema, await readPassword(), 'password');
  const { isNew } = await saveModerator(database, { email, password }, new Date());
  return `${isNew ? 'Created moderator' : 'Reset the password of'} ${email}`;
});
