import { getPollInterval, getPollJitter } from '@/entities/challenge/model/poll-interval';
import { formatCountdown } from '@/pages/home/model/countdown';
import { i18n } from '@/shared/i18n/i18n';
import { buildChallenge } from '../../dev/fake-api/fixtures/builders';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

test.each([
  [62.5 * HOUR_MS, '2d 14h'],
  [24 * HOUR_MS, '1d 0h'],
  [24 * HOUR_MS - SECOND_MS, '23h 59m'],
  [HOUR_MS - SECOND_MS, '59m 59s'],
  [1, '0m 1s'],
  [-MINUTE_MS, '0m 0s'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(i18n.t, remainingMs)).toBe(expected);
});

describe('poll interval', () => {
  const challenge = buildChallenge();
  const schedule = { challenge, nextChallenge: null };
  const closesAt = Date.parse(challenge.closesAt);

  test('is a minute in the middle of a week', () => {
    expect(getPollInterval(schedule, closesAt - 30 * HOUR_MS, 0)).toBe(MINUTE_MS);
  });

  test('ends at the close', () => {
    expect(getPollInterval(schedule, closesAt - 25 * SECOND_MS, 0)).toBe(25 * SECOND_MS);
  });

  test('ends after the close by the jitter', () => {
    expect(getPollInterval(schedule, closesAt - 25 * SECOND_MS, 7 * SECOND_MS)).toBe(
      32 * SECOND_MS,
    );
  });

  test('backs off from two seconds after the close', () => {
    const delays = [0, 8 * SECOND_MS, HOUR_MS].map((ms) =>
      getPollInterval(schedule, closesAt + ms, 0),
    );

    expect(delays).toEqual([2 * SECOND_MS, 8 * SECOND_MS, MINUTE_MS]);
  });

  test('ends at the next opening between weeks', () => {
    const serverTimeMs = Date.parse(challenge.opensAt) - 10 * SECOND_MS;

    expect(getPollInterval({ challenge: null, nextChallenge: challenge }, serverTimeMs, 0)).toBe(
      10 * SECOND_MS,
    );
  });

  test('is a minute when no challenge is scheduled', () => {
    expect(getPollInterval({ challenge: null, nextChallenge: null }, closesAt, 0)).toBe(MINUTE_MS);
  });
});

test.each([
  ['0000', 0],
  ['8000', 5_000],
  ['ffff', 9_999],
])('the poll jitter of a user id that ends in %s is %d ms', (suffix, expected) => {
  expect(getPollJitter(`10000000-0000-4000-8000-00000000${suffix}`)).toBe(expected);
});
