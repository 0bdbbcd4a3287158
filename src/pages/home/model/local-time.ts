import { DateTime } from 'luxon';
import { toLocalTime } from '@/shared/i18n/dates';

export function formatWeekdayAndTime(isoTime: string) {
  const localTime = toLocalTime(isoTime);
  return {
    weekday: localTime.toLocaleString({ weekday: 'long' }),
    time: localTime.toLocaleString(DateTime.TIME_SIMPLE),
  };
}
