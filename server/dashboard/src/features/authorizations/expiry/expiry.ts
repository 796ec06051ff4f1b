import {
  addDays,
  addMonths,
  addSeconds,
  isSameDay,
  isValid,
  lightFormat,
  startOfDay,
  subMilliseconds,
} from 'date-fns';
import { formatDate, formatDateTime, getDayOffset, getTimeZone } from '../../../lib/dates';
import { getFieldMessage } from '../../../lib/fieldMessages';

/** The values of a date input and a time input, in the browser's time zone. Either may be empty. */
export interface ExpiryValue {
  date: string;
  time: string;
}

export const EMPTY_EXPIRY: ExpiryValue = { date: '', time: '' };

const INPUT_DATE_FORMAT = 'yyyy-MM-dd';

const dayFormat = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });

/** `endOfDay` of date-fns is an hour early where a DST change repeats the day's last hour. */
function getEndOfDay(day: Date): Date {
  return subMilliseconds(startOfDay(addDays(day, 1)), 1);
}

/** Also returns null while the date is empty or invalid, as when its year is still being typed. */
export function toTimestamp(value: ExpiryValue | null): string | null {
  if (!value) return null;
  const { date, time } = value;
  const expiry = time ? new Date(`${date}T${time}`) : getEndOfDay(new Date(`${date}T12:00`));
  return isValid(expiry) ? expiry.toISOString() : null;
}

export function toExpiryValue(timestamp: string | null): ExpiryValue {
  if (!timestamp) return EMPTY_EXPIRY;
  const isEndOfDay = !isSameDay(timestamp, addSeconds(timestamp, 1));
  return {
    date: lightFormat(timestamp, INPUT_DATE_FORMAT),
    time: isEndOfDay ? '' : lightFormat(timestamp, 'HH:mm'),
  };
}

/** The same day `monthCount` months from today, or the last day of a shorter month. */
export function getExpiryInMonths(monthCount: number): ExpiryValue {
  return { date: lightFormat(addMonths(new Date(), monthCount), INPUT_DATE_FORMAT), time: '' };
}

/** A Mantine form rule for ExpiryChoice, whose null means that "No end date" was chosen. */
export function validateRequiredExpiry(value: ExpiryValue | null): string | null {
  return value?.date === '' ? getFieldMessage('expires_at', 'required') : null;
}

/** A null timestamp means no end date. */
export function isShortening(currentExpiry: string | null, newExpiry: string | null): boolean {
  if (!newExpiry) return false;
  return !currentExpiry || new Date(currentExpiry) > new Date(newExpiry);
}

export function describeExpiry(value: ExpiryValue): string {
  const timeZone = `your time zone (${getTimeZone().replaceAll('_', ' ')})`;
  const timestamp = toTimestamp(value);
  if (!timestamp) return `No date is set. A date alone means the end of that day in ${timeZone}.`;
  if (new Date(timestamp) < new Date()) return `That has already passed in ${timeZone}.`;
  return value.time
    ? `Expires on ${formatDateTime(timestamp)} in ${timeZone}.`
    : `No time is set, so it expires at the end of ${formatDate(timestamp)} in ${timeZone}.`;
}

export function formatTimeLeft(timestamp: string): string {
  return dayFormat.format(getDayOffset(timestamp), 'day');
}

export function formatExpiry(timestamp: string | null): string {
  return timestamp ? formatDateTime(timestamp) : 'No end date';
}
