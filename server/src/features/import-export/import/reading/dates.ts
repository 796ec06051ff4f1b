import { DateTime, type TokenParser } from 'luxon';
import type { DateOrder } from '../schemas.ts';

const MAX_TEXT_LENGTH = 60;
const PARSER_OPTIONS = { locale: 'en-US', zone: 'utc' };

function buildParsers(...formats: string[]): TokenParser[] {
  return formats.map((format) => DateTime.buildFormatParser(format, PARSER_OPTIONS));
}

// `yy` also matches a four-digit year.
const UNAMBIGUOUS_PARSERS = buildParsers(
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
  'yyyy MMM d',
);
const DAY_FIRST_PARSERS = buildParsers('d M yy');
const MONTH_FIRST_PARSERS = buildParsers('M d yy');
const YEAR_FIRST_PARSERS = buildParsers('yy M d');
const TIME_PARSERS = buildParsers('H:mm:ss.u', 'H:mm:ss', 'H:mm', 'h:mm:ssa', 'h:mma');

const ORDER_DEPENDENT_PATTERN = /^\d\d? \d\d? \d+$/;
const DATE_TIME_PATTERN =
  /^(.+?)[\sT](\d\d?:[\d:.]+\s*(?:[AP]M)?)\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY_OR_ORDINAL_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/gi;

/** The ISO 8601 date under each order, or null where the text is no date in that order. */
export interface ParsedDate extends Record<DateOrder, string | null> {
  /** The ISO 8601 time with any offset, if the text has one. */
  time?: string;
}

const UNREADABLE_DATE: ParsedDate = { day_first: null, month_first: null, year_first: null };

function applyParsers(text: string, parsers: TokenParser[]): DateTime | undefined {
  for (const parser of parsers) {
    const result = DateTime.fromFormatParser(text, parser, PARSER_OPTIONS);
    if (result.isValid) return result;
  }
}

function parseDate(text: string): ParsedDate {
  const normalizedText = text
    .replace(WEEKDAY_OR_ORDINAL_PATTERN, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./\p{Dash}]+/gu, ' ')
    .trim();
  const getIsoDate = (parsers: TokenParser[]): string | null =>
    applyParsers(normalizedText, parsers)?.toISODate() ?? null;

  if (ORDER_DEPENDENT_PATTERN.test(normalizedText)) {
    return {
      day_first: getIsoDate(DAY_FIRST_PARSERS),
      month_first: getIsoDate(MONTH_FIRST_PARSERS),
      year_first: getIsoDate(YEAR_FIRST_PARSERS),
    };
  }
  const date = getIsoDate(UNAMBIGUOUS_PARSERS);
  return { day_first: date, month_first: date, year_first: date };
}

export function parseDateTime(text: string): ParsedDate {
  if (text.length > MAX_TEXT_LENGTH) return UNREADABLE_DATE;
  const [, dateText, timeText, offset = ''] = DATE_TIME_PATTERN.exec(text) ?? [];
  if (!dateText || !timeText) return parseDate(text);

  const time = applyParsers(timeText.replace(/\s/g, ''), TIME_PARSERS);
  if (!time) return UNREADABLE_DATE;
  const isoTime = time.toISOTime({ includeOffset: false }) + offset.replace(/UTC/i, 'Z');
  // Spreadsheets and databases append midnight to a plain date.
  return { ...parseDate(dateText), time: isoTime === '00:00:00.000' ? undefined : isoTime };
}

/** A date without a time lasts to the end of that day in `zone`. */
export function getEndTime(date: string, time: string | undefined, zone: string): Date {
  if (!time) return DateTime.fromISO(date, { zone }).endOf('day').toJSDate();
  return DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate();
}
