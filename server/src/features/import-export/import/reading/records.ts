import { createValidationError } from '../../../../lib/validation.ts';
import { mapInBatches } from '../batches.ts';
import type { FieldSummary, ImportInput, StaffField } from '../schemas.ts';
import { guessSources, type Source } from './columns.ts';
import type { CsvRow } from './csv.ts';
import { readCell, type Table } from './table.ts';

const FIRST_VALUE_COUNT = 2;
// What exports write in a cell that has no value.
const NO_VALUE_PATTERN = /^([0\s./\p{Dash}]*|n\/a)$/iu;
const SENTINEL_YEAR_PATTERN = /\b(0001|1601|1753|1899|1900|2999|4712|9999)\b/;

/** One row's text, not yet validated. */
export interface StaffRecord {
  rowNumber: number;
  name: string;
  isFirstNameMissing: boolean;
  email: string;
  role: string;
  expiry: string;
  leavingDate: string;
  /** An unquoted delimiter inside a value cuts it short and shifts the cells after it. */
  extraCells: string[];
}

interface FieldReader {
  summary: FieldSummary;
  sources: Source[];
  readValue: (row: CsvRow) => string;
}

interface StaffRecords {
  records: StaffRecord[];
  fields: Record<StaffField, FieldSummary>;
}

function hasValue(text = ''): boolean {
  return !NO_VALUE_PATTERN.test(text);
}

/** NULL or 9999-12-31 in one leaving date column must not hide a date in the next. */
function hasDate(text = ''): boolean {
  return /[1-9]/.test(text) && !SENTINEL_YEAR_PATTERN.test(text);
}

function joinValues(values: string[]): string {
  return values.join(' ');
}

/** A full name beside one of its own parts stays as it is. */
function joinName(parts: string[]): string {
  const [firstName, lastName] = parts;
  if (!firstName || !lastName || parts.length > 2) return joinValues(parts);

  const first = firstName.toLowerCase();
  const last = lastName.toLowerCase();
  if (!hasValue(last) || ` ${first.replace(',', ' ')} `.includes(` ${last} `)) return firstName;
  if (last.startsWith(`${first} `) || last.endsWith(`, ${first}`)) return lastName;
  return joinValues(parts);
}

/** Prefers a source whose cells are all filled to one that is partly filled. */
function selectSource(
  row: CsvRow,
  sources: Source[],
  isFilled: typeof hasValue,
): Source | undefined {
  return (
    sources.find((source) => source.every((index) => isFilled(row.cells[index]))) ??
    sources.find((source) => source.some((index) => row.cells[index]?.trim()))
  );
}

/** A first name alone is not a fault, because some people have only one name. */
function lacksFirstName(row: CsvRow, nameSources: Source[]): boolean {
  const parts = selectSource(row, nameSources, hasValue)?.map((index) => row.cells[index]) ?? [];
  return parts.length === 2 && !hasValue(parts[0]);
}

function createFieldReader(field: StaffField, sources: Source[], rows: CsvRow[]): FieldReader {
  const isFilled = field === 'leaving_date' ? hasDate : hasValue;

  function readValue(row: CsvRow): string {
    const source = selectSource(row, sources, isFilled) ?? [];
    const parts = source.map((index) => readCell(row, index)).filter(Boolean);
    return field === 'name' ? joinName(parts) : joinValues(parts);
  }

  const selectedSources = new Set(rows.map((row) => selectSource(row, sources, isFilled)));
  const [mainSource, ...fallbacks] = sources.filter((source) => selectedSources.has(source));
  const columns = mainSource ?? sources[0] ?? [];
  const firstValues = new Set<string>();
  for (const row of rows) {
    const value = readValue(row);
    if (value) firstValues.add(value);
    if (firstValues.size === FIRST_VALUE_COUNT) break;
  }
  const summary = {
    columns,
    fallback_columns: [...new Set(fallbacks.flat())].filter((index) => !columns.includes(index)),
    first_values: [...firstValues],
  };
  return { summary, sources, readValue };
}

export async function readRecords(
  table: Table,
  { column_mapping = {}, default_role = '' }: ImportInput,
): Promise<StaffRecords> {
  const { rows, headingCount } = table;
  const guessedSources = guessSources(table);

  function createReader(field: StaffField): FieldReader {
    const indexes = column_mapping[field];
    if (indexes?.some((index) => index >= headingCount)) {
      throw createValidationError({ column_mapping: 'invalid' });
    }
    return createFieldReader(field, indexes ? [indexes] : guessedSources[field], rows);
  }

  const name = createReader('name');
  const email = createReader('email');
  const role = createReader('role');
  const expiry = createReader('expiry');
  const leavingDate = createReader('leaving_date');
  return {
    records: await mapInBatches(rows, (row) => ({
      rowNumber: row.rowNumber,
      name: name.readValue(row),
      isFirstNameMissing: lacksFirstName(row, name.sources),
      email: email.readValue(row),
      role: role.readValue(row) || default_role,
      expiry: expiry.readValue(row),
      leavingDate: leavingDate.readValue(row),
      extraCells: row.cells.slice(headingCount).filter((cell) => cell.trim()),
    })),
    fields: {
      name: name.summary,
      email: email.summary,
      role: role.summary,
      expiry: expiry.summary,
      status: createReader('status').summary,
      leaving_date: leavingDate.summary,
    },
  };
}
