import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import { i18n } from './i18n';
import { matchLocale } from './locales';

/**
 * Returns an ISO string or epoch milliseconds in the device's time zone, set to the interface
 * language. The device's region applies where it speaks that language: en-GB has a 24-hour clock.
 */
export function toLocalTime(time: string | number): DateTime {
  const deviceTag = getLocales()[0].languageTag;
  const locale = matchLocale(deviceTag) === i18n.language ? deviceTag : i18n.language;
  return DateTime.fromJSDate(new Date(time)).setLocale(locale);
}

const AGE_UNITS = ['years', 'weeks', 'days', 'hours', 'minutes'] as const;

/** Returns "5h" (short) or "5 hours ago" (long). Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(t: TFunction, isoTime: string, style: 'short' | 'long'): string {
  const age = DateTime.now().diff(DateTime.fromISO(isoTime), [...AGE_UNITS]);
  const unit = AGE_UNITS.find((candidate) => age[candidate] >= 1);
  if (!unit) return t(`time.${style}.now`);
  return t(`time.${style}.${unit}`, { count: Math.floor(age[unit]) });
}
