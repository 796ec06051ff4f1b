import { formatDate, formatDateTime, getDayOffset, getTimeZone } from '../../../lib/dates';

/** The values of a date input and a time input, in the browser's time zone. Either may be empty. */
export interface ExpiryValue {
  date: string;
  time: string;
}

export const NO_EXPIRY: ExpiryValue = { date: '', time: '' };

const dayFormat = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function toDateValue(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-');
}

/** Counts back from the next midnight, since 23:59 occurs twice where DST ends at midnight. */
function getEndOfDay(dateValue: string): Date {
  return new Date(new Date(`${dateValue}T12:00`).setHours(24) - 1);
}

export function toTimestamp({ date, time }: ExpiryValue): string | null {
  if (!date) return null;
  return (time ? new Date(`${date}T${time}`) : getEndOfDay(date)).toISOString();
}

export function toExpiryValue(timestamp: string | null): ExpiryValue {
  if (!timestamp) return NO_EXPIRY;
  const expiry = new Date(timestamp);
  const time = [expiry.getHours(), expiry.getMinutes()].map(padNumber).join(':');
  const isEndOfDay = time === '23:59' && expiry.getSeconds() === 59;
  return { date: toDateValue(expiry), time: isEndOfDay ? '' : time };
}

/** The same day `monthCount` months from today, or the last day of a shorter month. */
export function getExpiryInMonths(monthCount: number): ExpiryValue {
  const today = new Date();
  const expiry = new Date(today.getFullYear(), today.getMonth() + monthCount + 1, 0);
  expiry.setDate(Math.min(today.getDate(), expiry.getDate()));
  return { date: toDateValue(expiry), time: '' };
}

export function describeExpiry(value: ExpiryValue): string {
  const timeZone = `your time zone (${getTimeZone().replaceAll('_', ' ')})`;
  // While a year is being typed, it may have more digits than Date can parse.
  const timestamp = Number.isNaN(getEndOfDay(value.date).getTime()) ? null : toTimestamp(value);
  if (!timestamp) return `A date alone means the end of that day in ${timeZone}.`;
  if (new Date(timestamp) < new Date()) return `That has already passed in ${timeZone}.`;
  return value.time
    ? `Expires on ${formatDateTime(timestamp)} in ${timeZone}.`
    : `Expires at the end of ${formatDate(timestamp)} in ${timeZone}.`;
}

export function formatTimeLeft(timestamp: string): string {
  return dayFormat.format(getDayOffset(timestamp), 'day');
}
