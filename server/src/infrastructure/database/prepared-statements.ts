import type { MysqlPool, MysqlPoolConnection } from 'kysely';
import type { PoolConnection } from 'mysql2';
import type { ConnectionSource } from './connection-timeouts.js';

/** The statements of prepareQuery. Their number is fixed by the source code. */
export const preparedSqlTexts = new Set<string>();

function adaptConnection(connection: PoolConnection) {
  return {
    query: (text: string, values: never[], callback: () => void) =>
      preparedSqlTexts.has(text)
        ? connection.execute(text, values, callback)
        : connection.query(text, values, callback),
    release: () => connection.release(),
  } as unknown as MysqlPoolConnection;
}

/** Kysely only ever calls mysql2's query(). This sends preparedSqlTexts to execute(). */
export function enablePreparedStatements(pool: ConnectionSource): MysqlPool {
  // Kysely recognises a connection that it has already initialised by the object's identity.
  const adapters = new WeakMap<PoolConnection, MysqlPoolConnection>();

  function getAdapter(connection: PoolConnection) {
    const adapter = adapters.get(connection) ?? adaptConnection(connection);
    adapters.set(connection, adapter);
    return adapter;
  }

  return {
    getConnection(callback) {
      pool.getConnection((error, connection) =>
        callback(error, error ? connection : getAdapter(connection)),
      );
    },
    end: (callback) => pool.end(callback),
  };
}
