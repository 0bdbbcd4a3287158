import DataLoader from 'dataloader';
import type { Database } from './database.js';

/**
 * For a lookup that many concurrent requests or jobs make. The calls of one event loop iteration
 * share one run of `selectRows`, and each receives the rows that match its key. The statement starts
 * after the last of those calls and nothing is cached, so a result is as current as a plain query's.
 */
export function batchQuery<Key, Row>(
  selectRows: (database: Database, keys: readonly Key[]) => Promise<Row[]>,
  isMatch: (row: Row, key: Key) => boolean,
) {
  const loaders = new WeakMap<Database, DataLoader<Key, Row[]>>();

  function createLoader(database: Database) {
    async function loadBatch(keys: readonly Key[]) {
      const rows = await selectRows(database, keys);
      return keys.map((key) => rows.filter((row) => isMatch(row, key)));
    }
    // The default schedule would batch only the calls of one request.
    return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
  }

  return function loadRows(database: Database, key: Key) {
    const loader = loaders.get(database) ?? createLoader(database);
    loaders.set(database, loader);
    return loader.load(key);
  };
}
