import { databaseConfigSchema, parseConfig } from './config.js';
import { emailSchema } from './features/auth/schemas.js';
import {
  createConnectionPool,
  createDatabase,
  type Database,
} from './infrastructure/database/database.js';
import { parseInput } from './infrastructure/http/validation.js';
import { createLogger } from './infrastructure/logger.js';

/** Calls `command` with the only command-line argument, and prints its result or its error. */
export async function runModeratorCommand(
  usage: string,
  command: (database: Database, email: string) => Promise<string>,
) {
  try {
    const [argument, ...extraArguments] = process.argv.slice(2);
    if (argument === undefined || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);
    const email = parseInput(emailSchema, argument, 'email');
    const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);

    const database = createDatabase(createConnectionPool(DATABASE_URL, createLogger('warn')));
    console.log(await command(database, email));
    await database.destroy();
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
