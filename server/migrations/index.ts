import type { Migration } from 'kysely';
import * as infrastructure from './001-infrastructure.js';
import * as accounts from './002-accounts.js';
import * as contest from './003-contest.js';
import * as commentsAndNotifications from './004-comments-and-notifications.js';
import * as safety from './005-safety.js';

/** Forward-only, applied in the alphabetical order of their names. */
export const migrations: Record<string, Migration> = {
  '001-infrastructure': infrastructure,
  '002-accounts': accounts,
  '003-contest': contest,
  '004-comments-and-notifications': commentsAndNotifications,
  '005-safety': safety,
};
