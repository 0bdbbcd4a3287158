import { setImmediate } from 'node:timers/promises';
import type { Database } from './database.js';

/**
 * For a lookup that many concurrent requests or jobs make. The calls of one event loop iteration
 * share one run of `selectRows`, and each receives the rows that match its key. The statement starts
 * after the last of those calls and nothing is cached, so a result is as current as a plain query's.
 */
export function batchQuery<Key, Row>(
  selectRows: (database: Database, keys: Key[]) => Promise<Row[]>,
  isMatch: (row: Row, key: Key) => boolean,
) {
  const pendingBatches = new WeakMap<Database, { keys: Key[]; rows: Promise<Row[]> }>();

  function startBatch(database: Database) {
    const keys: Key[] = [];
    const rows = setImmediate().then(() => {
      pendingBatches.delete(database);
      return selectRows(database, keys);
    });
    const batch = { keys, rows };
    pendingBatches.set(database, batch);
    return batch;
  }

  return async function loadRows(database: Database, key: Key) {
    const batch = pendingBatches.get(database) ?? startBatch(database);
    batch.keys.push(key);
    return (await batch.rows).filter((row) => isMatch(row, key));
  };
}
