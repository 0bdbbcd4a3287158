import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { prepareQuery } from '../../src/infrastructure/database/prepared-query.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const selectTexts = prepareQuery(
  (_database, bind) => sql`SELECT ${bind('first')} AS a, ${'fixed'} AS b, ${bind('second')} AS c`,
);

async function getPrepareCount(connection) {
  const { rows } = await sql`SHOW SESSION STATUS LIKE 'Com_stmt_prepare'`.execute(connection);
  return Number(rows[0].Value);
}

test('binds the values of each call by name', async () => {
  await selectTexts(server.database, { first: 'one', second: 'two' });

  const { rows } = await selectTexts(server.database, { second: "?'", first: '🍕' });

  expect(rows).toEqual([{ a: '🍕', b: 'fixed', c: "?'" }]);
});

test('a connection prepares a query once', async () => {
  const selectValue = prepareQuery((_database, bind) => sql`SELECT ${bind('value')} AS value`);

  await server.database.connection().execute(async (connection) => {
    const initialCount = await getPrepareCount(connection);
    await selectValue(connection, { value: 'one' });
    await selectValue(connection, { value: 'two' });

    expect(await getPrepareCount(connection)).toBe(initialCount + 1);
  });
});
