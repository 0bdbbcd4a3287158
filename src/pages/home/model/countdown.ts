import type { TFunction } from 'i18next';
import { Duration } from 'luxon';

/** Returns the two largest units of `remainingMs`: "2d 14h", "14h 5m" or "5m 30s". */
export function formatCountdown(t: TFunction, remainingMs: number): string {
  const { days, hours, minutes, seconds } = Duration.fromObject({
    seconds: Math.max(0, Math.ceil(remainingMs / 1000)),
  }).shiftTo('days', 'hours', 'minutes', 'seconds');
  if (days > 0) return t('home.countdown.days', { days, hours });
  if (hours > 0) return t('home.countdown.hours', { hours, minutes });
  return t('home.countdown.minutes', { minutes, seconds });
}
