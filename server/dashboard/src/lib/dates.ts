import { differenceInCalendarDays } from 'date-fns';

export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { timeStyle: 'short' });
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Local calendar days from today to `timestamp`, negative in the past. */
export function getDayOffset(timestamp: string): number {
  return differenceInCalendarDays(timestamp, new Date());
}

export function formatDay(timestamp: string): string {
  const dayOffset = getDayOffset(timestamp);
  if (dayOffset === 0) return 'today';
  return dayOffset === -1 ? 'yesterday' : formatDate(timestamp);
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
