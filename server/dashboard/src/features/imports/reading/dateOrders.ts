import { intlFormat, parseISO } from 'date-fns';
import type { DateOrder } from '../../../api/types';

export const DATE_ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'day_first', label: 'Day first' },
  { value: 'month_first', label: 'Month first' },
  { value: 'year_first', label: 'Year first' },
];

/** `isoDate` is null when the file's text is no date in that order. */
export function formatReading(isoDate: string | null): string {
  return isoDate ? intlFormat(parseISO(isoDate), { dateStyle: 'long' }) : 'Not a date';
}
