import { Kysely, MysqlDialect, CompiledQuery, type Transaction as KyselyTransaction } from 'kysely';
import { createPool } from 'mysql2';
import type { Logger } from '../logger.js';
import {
  createSocketFactory,
  SocketTimeoutError,
  type ConnectionSource,
} from './connection-timeouts.js';
import { isDeadlockError } from './errors.js';
import { enablePreparedStatements } from './prepared-statements.js';
import type { AccountTables } from './tables/accounts.js';
import type { CommentAndNotificationTables } from './tables/comments-and-notifications.js';
import type { ContestTables } from './tables/contest.js';
import type { InfrastructureTables } from './tables/infrastructure.js';
import type { SafetyTables } from './tables/safety.js';

export type Tables = InfrastructureTables &
  AccountTables &
  ContestTables &
  CommentAndNotificationTables &
  SafetyTables;

/** A function that takes a Database also accepts a Transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const MAX_TRANSACTION_ATTEMPTS = 3;

// READ COMMITTED takes no gap locks, and a read that follows a lock sees what the lock waited for.
const SESSION_STATEMENTS = [
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  'SET SESSION innodb_lock_wait_timeout = 10',
];

export function getDatabaseName(databaseUrl: string) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/**
 * Without TLS, MySQL 8 encrypts the password with a key that the client must first request. That is
 * safe on loopback only; a remote URL needs the `ssl` or `allowPublicKeyRetrieval` query parameter.
 */
export function getConnectionOptions(databaseUrl: string) {
  const isLoopback = ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(databaseUrl).hostname);
  return { uri: databaseUrl, allowPublicKeyRetrieval: isLoopback, connectTimeout: 2000 };
}

/** Without `timeoutMs` a statement may take any time, as a migration does. */
export function createConnectionPool(databaseUrl: string, logger: Logger, timeoutMs?: number) {
  const pool = createPool({
    ...getConnectionOptions(databaseUrl),
    stream: timeoutMs === undefined ? undefined : createSocketFactory(timeoutMs),
    charset: 'utf8mb4_bin',
    timezone: 'Z',
    connectionLimit: 16,
    // Capturing a stack trace per query is costly, and Kysely adds one to each error.
    trace: false,
  });
  pool.on('connection', (connection) => {
    // The pool handles only a connection's first error; a second one would end the process.
    connection.on('error', (error: unknown) => {
      if (!(error instanceof SocketTimeoutError))
        logger.warn({ error }, 'Database connection lost');
    });
  });
  return pool;
}

export function createDatabase(pool: ConnectionSource): Database {
  const dialect = new MysqlDialect({
    pool: enablePreparedStatements(pool),
    async onCreateConnection(connection) {
      for (const statement of SESSION_STATEMENTS) {
        await connection.executeQuery(CompiledQuery.raw(statement));
      }
    },
  });
  return new Kysely({ dialect });
}

/** Repeats `callback` after a deadlock, so it must have no effect outside the transaction. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(callback);
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
