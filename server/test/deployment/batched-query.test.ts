import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batchQuery } from '../../src/infrastructure/database/batched-query.js';

const database = {};

function createLoader() {
  const selectRows = vi.fn(async (_database, keys) => keys.map((key) => ({ key })));
  return { selectRows, loadRows: batchQuery(selectRows, (row, key) => row.key === key) };
}

test('concurrent calls share one statement and receive only their own rows', async () => {
  const { selectRows, loadRows } = createLoader();

  const results = await Promise.all([loadRows(database, 'a'), loadRows(database, 'b')]);

  expect(results).toEqual([[{ key: 'a' }], [{ key: 'b' }]]);
  expect(selectRows).toHaveBeenCalledOnce();
});

test('a call does not join a statement that has started', async () => {
  const { selectRows, loadRows } = createLoader();
  selectRows.mockReturnValueOnce(new Promise(() => {}));
  loadRows(database, 'a');
  await setImmediate();

  expect(await loadRows(database, 'a')).toEqual([{ key: 'a' }]);
});

test('a transaction does not share a statement with other callers', async () => {
  const { selectRows, loadRows } = createLoader();
  const transaction = { isTransaction: true };

  await Promise.all([loadRows(database, 'a'), loadRows(transaction, 'b')]);

  expect(selectRows.mock.calls).toEqual([
    [database, ['a']],
    [transaction, ['b']],
  ]);
});

test('a failed statement rejects each of its calls', async () => {
  const { selectRows, loadRows } = createLoader();
  selectRows.mockRejectedValueOnce(new Error('Connection lost'));

  const results = await Promise.allSettled([loadRows(database, 'a'), loadRows(database, 'b')]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});
