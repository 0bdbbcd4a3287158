import { describe, expect, test, vi } from 'vitest';
import { EXAMPLE_OPERATOR } from '../../dev/environment.js';
import { generateSigningKeys } from '../../dev/providers/signing-keys.js';
import { configSchema, parseConfig } from '../../src/config.js';
import { parseProviderConfig } from '../../src/provider-config.js';
import { createProviders } from '../../src/providers.js';

const REQUIRED = {
  DATABASE_URL: 'mysql://app:secret@db/fornada',
  MEDIA_DIRECTORY: '/media',
  ...EXAMPLE_OPERATOR,
};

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
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/8, ::1,',
  });

  expect(config.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '::1']);
});

test.each(['proxy.internal', '1'])('TRUSTED_PROXIES=%s is refused by name', (value) => {
  expect(() => parseConfig(configSchema, { ...REQUIRED, TRUSTED_PROXIES: value })).toThrow(
    'TRUSTED_PROXIES: must be an IP address',
  );
});

describe('providers', () => {
  const { privateKey } = generateSigningKeys('ES256');
  const MAIL = { SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'codes@example.com' };
  const PUSH = {
    APNS_TEAM_ID: 'team',
    APNS_BUNDLE_ID: 'bundle',
    APNS_KEY_ID: 'key',
    APNS_PRIVATE_KEY: privateKey,
    FCM_PROJECT_ID: 'project',
    FCM_CLIENT_EMAIL: 'push@example.com',
    FCM_PRIVATE_KEY: privateKey,
  };

  function countStartWarnings(environment) {
    const logger = { warn: vi.fn() };
    createProviders(parseProviderConfig(environment), logger).pushSender.close();
    return logger.warn.mock.calls.length;
  }

  test.each(Object.keys(MAIL))('a missing %s is named', (name) => {
    expect(() => parseProviderConfig({ ...MAIL, [name]: '' })).toThrow(`${name}: is required`);
  });

  test('an SMTP_URL with an unencoded password is refused by name', () => {
    expect(() => parseProviderConfig({ ...MAIL, SMTP_URL: 'smtp://app:a#b@127.0.0.1' })).toThrow(
      /SMTP_URL: .* percent-encoded/,
    );
  });

  test('an incomplete group names its missing variables', () => {
    expect(() => parseProviderConfig({ ...MAIL, APPLE_TEAM_ID: 'team' })).toThrow(
      /APPLE_BUNDLE_ID.*APPLE_KEY_ID.*APPLE_PRIVATE_KEY.*APPLE_TOKEN_ENCRYPTION_KEY/,
    );
  });

  test('a malformed private key is named', () => {
    expect(() => parseProviderConfig({ ...MAIL, ...PUSH, APNS_PRIVATE_KEY: 'key.p8' })).toThrow(
      'APNS_PRIVATE_KEY: must be the content of a PEM private key',
    );
  });

  test('a private key may have escaped line breaks', () => {
    const environment = { ...MAIL, ...PUSH, FCM_PRIVATE_KEY: privateKey.replaceAll('\n', '\\n') };

    expect(parseProviderConfig(environment).fcm.FCM_PRIVATE_KEY).toBe(privateKey);
  });

  test('unconfigured push logs one warning at start', () => {
    expect(countStartWarnings(MAIL)).toBe(1);
  });

  test('configured push logs no warning', () => {
    expect(countStartWarnings({ ...MAIL, ...PUSH })).toBe(0);
  });
});
