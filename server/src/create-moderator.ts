import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { z } from 'zod';
import { databaseConfigSchema, parseConfig } from './config.js';
import { emailSchema } from './features/auth/schemas.js';
import { saveModerator } from './features/moderation/moderators.js';
import { createConnectionPool, createDatabase } from './infrastructure/database/database.js';
import { createTextSchema, parseInput } from './infrastructure/http/validation.js';
import { createLogger } from './infrastructure/logger.js';

const USAGE =
  'Usage: npm run create-moderator -- <email>. The password is read from a prompt or stdin.';

const credentialsSchema = z.object({
  email: emailSchema,
  password: createTextSchema({ minLength: 12, maxLength: 128 }, z.string()),
});

async function readPassword() {
  if (process.stdin.isTTY) return promptPassword({ message: 'Password', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

try {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (email === undefined || extraArguments.length > 0) throw new Error(USAGE);
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const credentials = parseInput(
    credentialsSchema,
    { email, password: await readPassword() },
    'input',
  );

  const database = createDatabase(createConnectionPool(DATABASE_URL, createLogger('warn')));
  const { isNew } = await saveModerator(database, credentials, new Date());
  await database.destroy();
  console.log(`${isNew ? 'Created moderator' : 'Reset the password of'} ${credentials.email}`);
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
