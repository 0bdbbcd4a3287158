import { DAY_MS, HOUR_MS, MINUTE_MS } from '../infrastructure/clock.js';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});
const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export function formatTime(time: Date) {
  return timeFormat.format(time);
}

export function formatDateRange(start: Date, end: Date) {
  return dateFormat.formatRange(start, end);
}

export function formatCount(count: number, noun: string) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(start: Date, end: Date) {
  const durationMs = Math.max(0, end.getTime() - start.getTime());
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function formatTimeAgo(time: Date, now: Date) {
  const isRecent = now.getTime() - time.getTime() < MINUTE_MS;
  return isRecent ? 'just now' : `${formatDuration(time, now)} ago`;
}

export function formatUserName({
  handle,
  deletedAt,
}: {
  handle: string | null;
  deletedAt: Date | null;
}) {
  if (deletedAt) return 'deleted baker';
  return handle === null ? 'baker without a handle' : `@${handle}`;
}
