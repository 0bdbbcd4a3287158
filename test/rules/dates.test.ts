import { DateTime } from 'luxon';
import { formatAge } from '@/shared/i18n/dates';
import { i18n } from '@/shared/i18n/i18n';

const getPastTime = (duration) => DateTime.now().minus(duration).toISO();

test.each([
  [{ seconds: 30 }, 'now'],
  [{ minutes: 12 }, '12m'],
  [{ hours: 5, minutes: 59 }, '5h'],
  [{ days: 6, hours: 20 }, '6d'],
  [{ weeks: 3 }, '3w'],
])('an age of %j has the short form %s', (duration, expectedText) => {
  expect(formatAge(i18n.t, getPastTime(duration), 'short')).toBe(expectedText);
});

test('the long form uses the plural rules', () => {
  expect(formatAge(i18n.t, getPastTime({ days: 1 }), 'long')).toBe('1 day ago');
  expect(formatAge(i18n.t, getPastTime({ days: 2 }), 'long')).toBe('2 days ago');
});

test('a time ahead of the device clock reads as now', () => {
  expect(formatAge(i18n.t, getPastTime({ minutes: -5 }), 'long')).toBe('just now');
});
