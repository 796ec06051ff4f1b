import { ApiError } from '../../../lib/errors.ts';
import { mapInBatches } from './batches.ts';
import { getExpiryTime, parseExpiry, type ParsedExpiry } from './dates.ts';
import type { DateOrder } from './schemas.ts';

const NO_EXPIRY_PATTERN = /^(|\p{Dash}|n\/a|none|never|no end date|no expiry)$/iu;
// HR systems write this date for an open-ended contract.
const NO_EXPIRY_DATE = '9999-12-31';

/** Null means no end date. */
export type Expiry = Date | null | 'unreadable';

interface ExpiryCell extends ParsedExpiry {
  text: string;
}

/** A date such as 25/03/2035 determines the order for the column, unless another contradicts it. */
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

function getExpiry(cell: ExpiryCell, dateOrder: DateOrder, timeZone: string): Expiry {
  const date = cell[dateOrder];
  if (NO_EXPIRY_PATTERN.test(cell.text) || (date === NO_EXPIRY_DATE && !cell.time)) return null;
  return date ? getExpiryTime(date, cell.time, timeZone) : 'unreadable';
}

/** Returns the expiry of each of `texts`. A text that many rows share is parsed once. */
export async function readExpiryColumn(
  texts: string[],
  timeZone: string,
  requestedOrder?: DateOrder,
): Promise<Map<string, Expiry>> {
  const cells = await mapInBatches([...new Set(texts)], (text) => ({ text, ...parseExpiry(text) }));
  const dateOrder = requestedOrder ?? inferDateOrder(cells);
  const entries = await mapInBatches(
    cells,
    (cell) => [cell.text, getExpiry(cell, dateOrder, timeZone)] as const,
  );
  return new Map(entries);
}
