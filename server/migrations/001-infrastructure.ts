import type { Kysely } from 'kysely';
import { createTable } from './create-table.js';

export async function up(database: Kysely<unknown>) {
  await createTable(
    database,
    'outbox_jobs',
    `id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
     kind VARCHAR(64) NOT NULL,
     payload MEDIUMTEXT NOT NULL,
     queue ENUM('urgent', 'mail', 'bulk') NOT NULL,
     runAt DATETIME(3) NOT NULL,
     attemptCount INT NOT NULL DEFAULT 0,
     KEY due (queue, runAt)`,
  );

  // rate-limiter-flexible dictates these columns and their order.
  await createTable(
    database,
    'rate_limits',
    `\`key\` VARCHAR(255) NOT NULL PRIMARY KEY,
     points INT NOT NULL DEFAULT 0,
     expire BIGINT UNSIGNED`,
  );

  await createTable(database, 'locks', 'name VARCHAR(64) NOT NULL PRIMARY KEY');
}
