import { ApiError } from '../../../../lib/errors.ts';
import { addDuration, getUtcDay } from '../../../../lib/time.ts';
import { mapInBatches } from '../batches.ts';
import type { DateEvidence, DateOrder, ImportInput } from '../schemas.ts';
import { inferDateOrder, type DateCell } from './dateOrder.ts';
import { getEndTime, parseDateTime, type ParsedDate } from './dates.ts';
import type { StaffRecord } from './records.ts';

const NO_DATE_PATTERN =
  /^([0\s./:\p{Dash}]*|n\/a|none|null|\\N|never|no end date|no expiry|indefinite|permanent|open.ended)$/iu;
// Databases and HR systems write their lowest or highest date for "no date".
const SENTINEL_DATE_PATTERN = /^((0001|1601|1753|1900)-01-01|1899-12-3.|(2999|4712)-12-31|9999-)/;

/** Null means no date. */
export type DateValue = Date | null | 'unreadable';

interface DateColumns {
  /** Has no entry for a text that means no date. */
  valuesByText: Map<string, DateValue>;
  dateOrder: DateOrder;
  evidence: DateEvidence | null;
}

function isSentinel({ day_first, month_first }: ParsedDate): boolean {
  return SENTINEL_DATE_PATTERN.test(day_first ?? month_first ?? '');
}

/** Parses each distinct text once, and omits those that mean no date. */
async function parseTexts(texts: string[]): Promise<Map<string, ParsedDate>> {
  const dateTexts = [...new Set(texts)].filter((text) => !NO_DATE_PATTERN.test(text));
  const entries = await mapInBatches(dateTexts, (text) => [text, parseDateTime(text)] as const);
  return new Map(entries.filter(([, parsedDate]) => !isSentinel(parsedDate)));
}

/** Reads the expiries and the leaving dates, which share one date order. */
export async function readDateColumns(
  records: StaffRecord[],
  input: ImportInput,
  now: Date,
): Promise<DateColumns> {
  const parsedDates = await parseTexts(
    records.flatMap(({ expiry, leavingDate }) => [expiry, leavingDate]),
  );
  const cells = await mapInBatches(records, ({ rowNumber, expiry, leavingDate }) =>
    [...new Set([expiry, leavingDate])].flatMap((text): DateCell[] => {
      const parsedDate = parsedDates.get(text);
      return parsedDate ? [{ rowNumber, text, ...parsedDate }] : [];
    }),
  );

  const inference = inferDateOrder(cells.flat(), getUtcDay(addDuration(now, { days: -2 })));
  const knownOrder = input.date_order ?? inference.dateOrder;
  if (!knownOrder && !input.allow_incomplete) {
    const value = inference.evidence?.example.text;
    throw new ApiError('ambiguous_date_order', `Set date_order for dates such as ${value}`, {
      details: { value },
    });
  }

  const dateOrder = knownOrder ?? 'day_first';
  const entries = await mapInBatches([...parsedDates], ([text, parsed]): [string, DateValue] => {
    const date = parsed[dateOrder];
    return [text, date ? getEndTime(date, parsed.time, input.time_zone) : 'unreadable'];
  });
  return { valuesByText: new Map(entries), dateOrder, evidence: inference.evidence };
}
