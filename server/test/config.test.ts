import { expect, test } from 'vitest';
import { configSchema, parseConfig } from '../src/config.js';

const REQUIRED = { DATABASE_URL: 'mysql://app:secret@db/fornada', MEDIA_DIRECTORY: '/media' };

test.each(Object.keys(REQUIRED))('a missing %s is named', (name) => {
  expect(() => parseConfig(configSchema, { ...REQUIRED, [name]: '' })).toThrow(
    `${name}: is required`,
  );
});

test('an invalid value is not repeated in the error', () => {
  const environment = { ...REQUIRED, DATABASE_URL: 'postgres://app:secret@db/fornada' };

  expect(() => parseConfig(configSchema, environment)).toThrow(/^(?!.*secret).*DATABASE_URL/);
});

test('no proxy is trusted by default', () => {
  expect(parseConfig(configSchema, REQUIRED).TRUSTED_PROXIES).toEqual([]);
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const config = parseConfig(configSchema, {
    ...REQUIRED,
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/8',
  });

  expect(config.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});
