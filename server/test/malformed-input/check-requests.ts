import { inspect } from 'node:util';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { listStoredFiles } from '../support/photos.js';

const SEED = 1;
const COMBINATION_COUNT = 10;
/** A refused request still counts toward its rate limit. */
const IGNORED_TABLES = ['rate_limits'];

/** Each candidate in turn replaces one valid value. Seeded combinations of candidates follow. */
export function createVariants(validValues, candidatesByName) {
  const entries = Object.entries(candidatesByName);
  const replacements = entries.flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
  );
  const combination = fc.record(
    Object.fromEntries(entries.map(([name, values]) => [name, fc.constantFrom(...values)])),
    { requiredKeys: [] },
  );
  const numRuns = entries.length > 1 ? COMBINATION_COUNT : 1;
  const combinations = fc.sample(combination, { seed: SEED, numRuns });
  return [...replacements, ...combinations].map((values) => ({ ...validValues, ...values }));
}

async function createStateReader(server) {
  const { rows } = await sql`SHOW TABLES`.execute(server.database);
  const tables = rows.flatMap(Object.values).filter((name) => !IGNORED_TABLES.includes(name));
  const checksumQuery = sql`CHECKSUM TABLE ${sql.join(tables.map((name) => sql.table(name)))}`;
  return async () => ({
    checksums: (await checksumQuery.execute(server.database)).rows,
    files: listStoredFiles(server),
  });
}

async function sendVariant(server, variant, sendRequest) {
  const { status } = await sendRequest(variant);
  const description = inspect(variant, { maxStringLength: 60, maxArrayLength: 5 });
  expect(status, `${description}\n${server.logLines.at(-1)}`).toBeLessThan(500);
  return { isRefused: status >= 400, description };
}

/** No variant may answer 5xx or change a table or a file. */
export async function expectSafeReads(server, variants, sendRequest) {
  const readState = await createStateReader(server);
  const initialState = await readState();
  await Promise.all(variants.map((variant) => sendVariant(server, variant, sendRequest)));

  expect(await readState()).toEqual(initialState);
}

/** No variant may answer 5xx, and a refused one may change no table and no file. */
export async function expectSafeWrites(server, variants, sendRequest) {
  const readState = await createStateReader(server);
  let previousState = await readState();
  for (const variant of variants) {
    const { isRefused, description } = await sendVariant(server, variant, sendRequest);
    const state = await readState();

    if (isRefused) expect(state, description).toEqual(previousState);
    previousState = state;
  }
}
