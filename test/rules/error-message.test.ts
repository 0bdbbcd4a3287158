import { toApiError } from '@/shared/api/api-error';
import { translateError } from '@/shared/i18n/error-message';
import { i18n } from '@/shared/i18n/i18n';

test.each([
  [undefined, 'Wait a little'],
  ['60', 'Wait a little'],
  ['61', 'Try again in 2 minutes'],
  ['3600', 'Try again in 60 minutes'],
  ['3601', 'Try again in 2 hours'],
  ['86400', 'Try again in 24 hours'],
])('a 429 with a Retry-After of %p reads %p', (retryAfter, expectedText) => {
  const response = { data: { code: 'rate_limited' }, headers: { 'retry-after': retryAfter } };
  expect(translateError(i18n.t, toApiError({ response }))).toContain(expectedText);
});
