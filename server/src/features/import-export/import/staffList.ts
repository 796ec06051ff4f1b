import { ApiError } from '../../../lib/errors.ts';
import { unescapeFormula } from '../formulas.ts';
import { decodeCsv, parseCsv } from './csv.ts';
import { findHeader, type Header } from './header.ts';
import { MAX_ROW_COUNT } from './schemas.ts';

// Empty rows do not count towards MAX_ROW_COUNT, but parsing millions would block the event loop.
const MAX_PARSED_ROW_COUNT = 100_000;

/** One row's text, not yet validated. */
export interface StaffRecord {
  rowNumber: number;
  name: string;
  email: string;
  role: string;
  expiry: string;
  /** An unquoted delimiter inside a value cuts it short and shifts the cells after it. */
  hasExtraCells: boolean;
}

interface StaffList {
  header: Header;
  records: StaffRecord[];
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim());
}

function createRecord(header: Header, cells: string[], rowIndex: number): StaffRecord {
  function readField(columnIndexes: number[]): string {
    const text = columnIndexes.map((index) => cells[index]).join(' ');
    return unescapeFormula(text.replace(/\s+/g, ' ').trim());
  }

  return {
    rowNumber: rowIndex + 1,
    name: readField(header.columns.name),
    email: readField(header.columns.email),
    role: readField(header.columns.role),
    expiry: readField(header.columns.expiry),
    hasExtraCells: hasText(cells.slice(header.cells.length)),
  };
}

export async function readStaffList(file: Buffer): Promise<StaffList> {
  const text = await decodeCsv(file);
  const header = findHeader(text);
  const { data, errors, meta } = parseCsv(text, header.delimiter, MAX_PARSED_ROW_COUNT);
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new ApiError('malformed_csv', `Row ${rowNumber}: ${errors[0].message}`, {
      details: { row_number: rowNumber },
    });
  }

  const rows = [...data.entries()].filter(
    ([rowIndex, cells]) => rowIndex > header.rowIndex && hasText(cells),
  );
  if (rows.length > MAX_ROW_COUNT || meta.truncated) {
    throw new ApiError('too_many_rows', `file has more than ${MAX_ROW_COUNT} rows`, {
      details: { limit: MAX_ROW_COUNT },
    });
  }
  if (rows.length === 0) throw new ApiError('empty_file', 'file has no rows below its header');
  return {
    header,
    records: rows.map(([rowIndex, cells]) => createRecord(header, cells, rowIndex)),
  };
}
