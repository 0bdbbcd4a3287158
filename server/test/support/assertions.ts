import { expect } from 'vitest';

export function expectProblem(response, status, code, field?) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
  expect(response.type).toBe('application/problem+json');
  if (field) expect(response.body.fields.map((error) => error.field)).toContain(field);
}

export async function countRows(server, table) {
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

/** Returns the number of responses per status, such as { 201: 1, 409: 2 }. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Sends `count` requests at once. `sendRequest` receives the index. */
export function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}
