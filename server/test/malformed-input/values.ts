import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../src/infrastructure/http/pagination.js';

const CURSOR_POSITIONS = [-1, 2 ** 32 - 1, 2 ** 53, 'a', null, [], [2 ** 53, 'a'], {}];

/** For any field, whatever its type. */
export const MALFORMED_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 32, 1e308],
  ...['', ' ', '\0', '\r\n', '🍕', "%_'\\", '<script>', '../..', 'constructor', '9'.repeat(30)],
  ...['a'.repeat(2000), '00000000-0000-0000-0000-000000000000', randomUUID()],
  ...[[], [null], ['a', 'a'], {}, { toString: 1 }],
];

/** JSON can carry a lone surrogate; a URL and a form cannot. */
export const MALFORMED_JSON_VALUES = [...MALFORMED_VALUES, '\ud800'];

export const MALFORMED_CURSORS = [
  ...CURSOR_POSITIONS,
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', 2 ** 53 - 1, -1].map((time) => [
    time,
    randomUUID(),
  ]),
].map(encodeCursor);

/** Lengths at and just past the limits of a JSON schema, in 1-byte and 4-byte characters. */
export function listBoundaryValues({ maxLength, maxItems }, validValue) {
  if (maxLength) {
    return ['a', '🍕'].flatMap((text) => [text.repeat(maxLength), text.repeat(maxLength + 1)]);
  }
  if (maxItems) return [maxItems, maxItems + 1].map((length) => Array(length).fill(validValue[0]));
  return [];
}

export function toText(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** An array becomes a repeated parameter, and undefined a missing one. */
export function encodeParameters(parameters) {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, toText(item)]));
  return new URLSearchParams(pairs).toString();
}
