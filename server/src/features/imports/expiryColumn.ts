import { ApiError } from '../../http/errors.ts';
import { mapInBatches } from './batches.ts';
import { getExpiryTime, parseExpiry, type ParsedExpiry } from './dates.ts';
import type { DateOrder } from './schemas.ts';

interface ExpiryCell extends ParsedExpiry {
  text: string;
}

/** A date such as 25/03/2035 settles the order for the column, unless another contradicts it. */
function inferDateOrder(cells: ExpiryCell[]): DateOrder {
  const dependentCells = cells.filter((cell) => cell.day_first !== cell.month_first);
  const isDayFirst = dependentCells.some((cell) => !cell.month_first);
  const isMonthFirst = dependentCells.some((cell) => !cell.day_first);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'day_first' : 'month_first';

  const example =
    dependentCells.find((cell) => cell.day_first && cell.month_first) ?? dependentCells[0];
  // Both orders give the same dates.
  if (!example) return 'day_first';
  throw new ApiError(
    'ambiguous_date_order',
    `Set date_order to day_first or month_first for dates such as ${example.text}`,
    { details: { value: example.text } },
  );
}

/** Maps each of `texts` to its expiry time, or to null when it is not a date. */
export async function readExpiryColumn(
  texts: string[],
  timeZone: string,
  requestedOrder?: DateOrder,
): Promise<Map<string, Date | null>> {
  const cells = await mapInBatches([...new Set(texts)], (text) => ({ text, ...parseExpiry(text) }));
  const dateOrder = requestedOrder ?? inferDateOrder(cells);
  const entries = await mapInBatches(cells, (cell) => {
    const date = cell[dateOrder];
    return [cell.text, date ? getExpiryTime(date, cell.time, timeZone) : null] as const;
  });
  return new Map(entries);
}
