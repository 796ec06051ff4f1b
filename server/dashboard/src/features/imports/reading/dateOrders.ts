import { DateTime } from 'luxon';
import type { DateOrder } from '../../../api/types';

export const DATE_ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'day_first', label: 'Day first' },
  { value: 'month_first', label: 'Month first' },
  { value: 'year_first', label: 'Year first' },
];

/** `isoDate` is null when the file's text is no date in that order. */
export function formatReading(isoDate: string | null): string {
  return isoDate ? DateTime.fromISO(isoDate).toLocaleString(DateTime.DATE_FULL) : 'Not a date';
}
