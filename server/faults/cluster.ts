import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cleanup } from '../bench/deployment.js';
import { startProductionServer } from '../bench/processes.js';
import { createUser } from '../src/features/users/accounts.js';
import { addMilliseconds, DAY_MS } from '../src/infrastructure/clock.js';
import {
  createConnectionPool,
  createDatabase,
  runTransaction,
  type Database,
} from '../src/infrastructure/database/database.js';
import { migrateDatabase } from '../src/infrastructure/database/migrator.js';
import { hashSha256 } from '../src/infrastructure/hash.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { createMysqlServer } from './mysql-server.js';

export const USER_COUNT = 300;

export type User = { id: string; token: string };
export type Cluster = Awaited<ReturnType<typeof createCluster>>;

function insertUsers(database: Database) {
  const createdAt = addMilliseconds(new Date(), -DAY_MS);
  const expiresAt = addMilliseconds(createdAt, 90 * DAY_MS);
  return runTransaction(database, async (transaction) => {
    const users: User[] = [];
    for (let index = 0; index < USER_COUNT; index++) {
      const handle = `user_${index}`;
      const id = await createUser(transaction, {
        authProvider: 'google',
        authSubject: handle,
        handle,
        locale: 'en',
        emailVerifiedAt: createdAt,
        createdAt,
      });
      await transaction
        .insertInto('sessions')
        .values({ tokenHash: hashSha256(handle), userId: id, createdAt, expiresAt })
        .execute();
      users.push({ id, token: handle });
    }
    return users;
  });
}

/** Two production servers that share a private MySQL server and a media directory. */
export async function createCluster(cleanups: Cleanup[]) {
  const directory = await mkdtemp(join(tmpdir(), 'fornada-faults-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const mediaDirectory = join(directory, 'media');

  const mysql = await createMysqlServer(directory, cleanups);
  const database = createDatabase(createConnectionPool(mysql.databaseUrl, createLogger('silent')));
  await migrateDatabase(database);
  const users = await insertUsers(database);

  const errorLines: string[] = [];
  async function startServer() {
    // A killed server leaves the uploads that it was processing in TMPDIR.
    const environment = { TMPDIR: directory };
    const server = await startProductionServer(
      mysql.databaseUrl,
      mediaDirectory,
      environment,
      (line) => errorLines.push(line),
    );
    cleanups.push(() => server.stop());
    return server;
  }
  const servers = await Promise.all([startServer(), startServer()]);

  return { mysql, database, mediaDirectory, users, servers, startServer, errorLines };
}
