import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import type { Schemas } from '@/shared/api/schemas';
import { formatAge, toLocalTime } from '@/shared/i18n/dates';

export type Section = 'today' | 'thisWeek' | 'earlier';

export type ListItem =
  | { type: 'heading'; key: Section; section: Section }
  | { type: 'row'; key: string; section: Section; notification: Schemas['Notification'] };

const SECTIONS: Section[] = ['today', 'thisWeek', 'earlier'];

/** Returns the rows under their headings, by local calendar day. */
export function buildListItems(notifications: Schemas['Notification'][]): ListItem[] {
  const startOfToday = DateTime.now().startOf('day');
  const rows = notifications.map((notification): ListItem => {
    const section = getSection(DateTime.fromISO(notification.createdAt), startOfToday);
    return { type: 'row', key: notification.id, section, notification };
  });

  return SECTIONS.flatMap((section): ListItem[] => {
    const sectionRows = rows.filter((row) => row.section === section);
    if (sectionRows.length === 0) return [];
    return [{ type: 'heading', key: section, section }, ...sectionRows];
  });
}

function getSection(time: DateTime, startOfToday: DateTime): Section {
  if (time >= startOfToday) return 'today';
  // Six days back, so that a weekday's name means one date.
  return time >= startOfToday.minus({ days: 6 }) ? 'thisWeek' : 'earlier';
}

export function formatTime(t: TFunction, isoTime: string, section: Section): string {
  if (section === 'today') return formatAge(t, isoTime, 'long');
  const time = toLocalTime(isoTime);
  if (section === 'thisWeek') return time.toLocaleString({ weekday: 'long' });
  const year = time.hasSame(DateTime.now(), 'year') ? undefined : 'numeric';
  return time.toLocaleString({ day: 'numeric', month: 'long', year });
}
