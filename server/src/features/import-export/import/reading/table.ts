import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../../../lib/errors.ts';
import { unescapeFormula } from '../../formulas.ts';
import { mapInBatches } from '../batches.ts';
import { MAX_ROW_COUNT } from '../schemas.ts';
import {
  assertTextFile,
  createTooManyRowsError,
  decodeCsv,
  getDefaultEncoding,
  parseCsv,
  type CsvRow,
} from './csv.ts';
import { findHeader } from './header.ts';
import { getHeadingKeys } from './headings.ts';

const MAX_COLUMN_COUNT = 500;
const SAMPLE_SIZE = 100;

export interface Column {
  index: number;
  heading: string;
  headingKeys: string[];
  /** The first values that are not empty. */
  sample: string[];
}

export interface Table {
  encoding: string;
  delimiter: string;
  headingCount: number;
  /** The columns that have a heading or a value. */
  columns: Column[];
  rows: CsvRow[];
}

export function readCell(row: CsvRow, columnIndex: number): string {
  return unescapeFormula((row.cells[columnIndex] ?? '').replace(/\s+/g, ' ').trim());
}

export function hasHeading(column: Column, headings: string[]): boolean {
  return column.headingKeys.some((key) => headings.includes(key));
}

/** True when `predicate` holds for more than half of the sampled values. */
export function hasMajority({ sample }: Column, predicate: (value: string) => boolean): boolean {
  return sample.filter(predicate).length > sample.length / 2;
}

function createColumn(index: number, heading: string, rows: CsvRow[]): Column {
  const sampleRows = rows.filter((row) => row.cells[index]).slice(0, SAMPLE_SIZE);
  const sample = sampleRows.map((row) => readCell(row, index));
  return { index, heading: heading.trim(), headingKeys: getHeadingKeys(heading), sample };
}

export async function readTable(file: Buffer, requestedEncoding?: string): Promise<Table> {
  await assertTextFile(file);
  const encoding = requestedEncoding ?? getDefaultEncoding(file);
  // Detection and decoding each block the event loop for a while, so requests run between them.
  await setImmediate();
  const text = decodeCsv(file, encoding);
  if (!text) throw new ApiError('empty_file', 'file is empty');

  const header = (await findHeader(text)) ?? { delimiter: ',', rowNumber: 0, cells: [] };
  const { delimiter, cells: headings } = header;
  const allRows = await parseCsv(text, { delimiter });
  const rows = allRows.filter((row) => row.rowNumber > header.rowNumber);
  if (rows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  if (rows.length === 0) throw new ApiError('empty_file', 'file has no rows below its header');

  const columns = await mapInBatches(
    [...headings.slice(0, MAX_COLUMN_COUNT).entries()],
    ([index, heading]) => createColumn(index, heading, rows),
  );
  return {
    encoding,
    delimiter,
    headingCount: headings.length,
    columns: columns.filter(({ heading, sample }) => heading || sample.length > 0),
    rows,
  };
}
