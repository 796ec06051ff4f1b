import { ApiError } from '../../../lib/errors.ts';
import { findColumns, listMissingFields, type ColumnIndexes } from './columns.ts';
import { parseCsv } from './csv.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_ROW_COUNT = 50;
const SEARCH_CHARACTER_COUNT = 50_000;

export interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: ColumnIndexes;
  missingFields: string[];
}

function listCandidates(text: string, delimiter: string): Header[] {
  const { data } = parseCsv(text.slice(0, SEARCH_CHARACTER_COUNT), delimiter, SEARCH_ROW_COUNT);
  return data.map((cells, rowIndex) => {
    const columns = findColumns(cells);
    return { delimiter, rowIndex, cells, columns, missingFields: listMissingFields(columns) };
  });
}

/** The header also determines the delimiter, because title rows mislead Papa Parse's detection. */
export function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap((delimiter) => listCandidates(text, delimiter)).sort(
    (first, second) => first.missingFields.length - second.missingFields.length,
  );
  if (!header) throw new ApiError('empty_file', 'file is empty');

  const { missingFields } = header;
  if (missingFields.length > 0) {
    throw new ApiError('missing_columns', `file has no column for ${missingFields.join(', ')}`, {
      details: { columns: missingFields },
    });
  }
  return header;
}

export function listIgnoredColumns({ cells, columns }: Header): string[] {
  const usedIndexes = Object.values(columns).flat();
  const names = cells.map((cell) => cell.trim());
  return names.filter((name, index) => name && !usedIndexes.includes(index));
}
