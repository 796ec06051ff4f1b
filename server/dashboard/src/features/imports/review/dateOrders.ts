import type { DateOrder } from '../../../api/types';

export const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

const monthFormat = new Intl.DateTimeFormat('en', { month: 'long' });

/** Returns null when `dateText` has no month in that order, as 25/03/2035 has none first. */
export function readDayAndMonth(
  dateText: string,
  dateOrder: DateOrder,
): { day: number; month: string } | null {
  const [first = 0, second = 0] = dateText.match(/\d+/g)?.map(Number) ?? [];
  const [day, month] = dateOrder === 'day_first' ? [first, second] : [second, first];
  return month > 12 ? null : { day, month: monthFormat.format(new Date(2000, month - 1)) };
}
