import { getPollInterval } from '@/entities/challenge/model/poll-interval';
import { formatCountdown } from '@/pages/home/model/countdown';
import { i18n } from '@/shared/i18n/i18n';
import { buildChallenge } from '../../dev/fake-api/fixtures/builders';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

test.each([
  [62.5 * HOUR, '2d 14h'],
  [24 * HOUR, '1d 0h'],
  [24 * HOUR - SECOND, '23h 59m'],
  [HOUR - SECOND, '59m 59s'],
  [1, '0m 1s'],
  [-MINUTE, '0m 0s'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(i18n.t, remainingMs)).toBe(expected);
});

describe('poll interval', () => {
  const challenge = buildChallenge();
  const schedule = { challenge, nextChallenge: null };
  const closesAt = Date.parse(challenge.closesAt);

  test('is a minute in the middle of a week', () => {
    expect(getPollInterval(schedule, closesAt - 30 * HOUR)).toBe(MINUTE);
  });

  test('ends at the close', () => {
    expect(getPollInterval(schedule, closesAt - 25 * SECOND)).toBe(25 * SECOND);
  });

  test('backs off from two seconds after the close', () => {
    const delays = [0, 8 * SECOND, HOUR].map((ms) => getPollInterval(schedule, closesAt + ms));

    expect(delays).toEqual([2 * SECOND, 8 * SECOND, MINUTE]);
  });

  test('ends at the next opening between weeks', () => {
    const serverTimeMs = Date.parse(challenge.opensAt) - 10 * SECOND;

    expect(getPollInterval({ challenge: null, nextChallenge: challenge }, serverTimeMs)).toBe(
      10 * SECOND,
    );
  });

  test('is a minute when no challenge is scheduled', () => {
    expect(getPollInterval({ challenge: null, nextChallenge: null }, closesAt)).toBe(MINUTE);
  });
});
