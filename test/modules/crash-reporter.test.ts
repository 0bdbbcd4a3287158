import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from '@/modules/crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const SETTINGS = { sentryDsn: 'https://key@sentry.example.com/1', release: 'app.fornada@1.0.0+1' };

function getSentryOptions() {
  startCrashReporter(SETTINGS);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('stays off without a DSN', () => {
  startCrashReporter({ release: SETTINGS.release }).reportError(new Error('Failure'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('starts with the DSN and release', () => {
  expect(getSentryOptions()).toMatchObject({ dsn: SETTINGS.sentryDsn, release: SETTINGS.release });
});

test('sends a reported error', () => {
  const error = new Error('Failure');
  startCrashReporter(SETTINGS).reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each([
  ['No account for josé+pizza@example.com', 'No account for [redacted]'],
  ['Authorization: Bearer a1_b2-c3 refused', 'Authorization: [redacted] refused'],
  ['Body {"password":"Two \\" words1"} refused', 'Body {"[redacted]} refused'],
  ['/reset?code=123456&locale=en', '/reset?[redacted]&locale=en'],
  ['Request failed with status code 500', 'Request failed with status code 500'],
])('sends the exception text %p as %p', (value, expectedValue) => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ value }] } });
  expect(event.exception.values[0].value).toBe(expectedValue);
});

test('removes secrets from every other part of an event', () => {
  const event = getSentryOptions().beforeSend({
    message: 'token=secret',
    user: { email: 'secret@example.com' },
    request: { headers: { Authorization: 'secret' } },
    extra: { __serialized__: { password: 'secret' } },
    breadcrumbs: [{ category: 'touch', message: 'secret@example.com', data: { label: 'secret' } }],
  });
  expect(JSON.stringify(event)).not.toContain('secret');
});

test('drops console breadcrumbs', () => {
  expect(getSentryOptions().beforeBreadcrumb({ category: 'console', message: 'text' })).toBeNull();
});

test('keeps a request breadcrumb without its query', () => {
  const data = { method: 'GET', status_code: 200, url: 'https://example.com/handles/check?h=ana' };
  expect(getSentryOptions().beforeBreadcrumb({ category: 'xhr', data }).data).toEqual({
    ...data,
    url: 'https://example.com/handles/check',
  });
});
