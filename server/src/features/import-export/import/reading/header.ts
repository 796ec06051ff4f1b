import { MAX_HEADER_ROW_COUNT, parseCsv, type CsvRow } from './csv.ts';
import { getHeadingKeys, HEADINGS } from './headings.ts';
import { isEmail } from './values.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_CHARACTER_COUNT = 50_000;

const { fullName, lastName, genericName, otherName, email, role } = HEADINGS;
const REQUIRED_HEADINGS = [[...fullName, ...lastName, ...genericName, ...otherName], email, role];

export interface Header extends CsvRow {
  delimiter: string;
}

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter(Boolean).length;
}

function countRequiredFields({ cells }: CsvRow): number {
  const keys = new Set(cells.flatMap(getHeadingKeys));
  return REQUIRED_HEADINGS.filter((headings) => headings.some((key) => keys.has(key))).length;
}

async function listCandidates(text: string, delimiter: string): Promise<Header[]> {
  const options = { delimiter, skip_records_with_error: true, to: MAX_HEADER_ROW_COUNT };
  const rows = await parseCsv(text.slice(0, SEARCH_CHARACTER_COUNT), options);
  return rows.map((row) => ({ ...row, delimiter }));
}

/** Finds unknown headings as the row above the first email address. A file may also have none. */
function findHeaderByPosition(candidates: Header[]): Header[] {
  const rows = candidates.filter((row) => countFilledCells(row) > 1);
  const index = rows.findIndex(({ cells }) => cells.some(isEmail));
  const firstRow = rows[index];
  if (!firstRow) return [];
  const cells = firstRow.cells.map(() => '');
  return [rows[index - 1] ?? { ...firstRow, rowNumber: firstRow.rowNumber - 1, cells }];
}

function findBest(candidates: Header[], getScore: (row: Header) => number): Header | undefined {
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** The header also determines the delimiter, because title rows mislead delimiter detection. */
export async function findHeader(text: string): Promise<Header | undefined> {
  const candidateLists = await Promise.all(
    DELIMITERS.map((delimiter) => listCandidates(text, delimiter)),
  );
  const candidates = candidateLists.flat();
  // One known heading is no evidence, since a title row or a value can be the same word.
  const knownHeaders = candidates.filter((row) => countRequiredFields(row) > 1);
  return (
    findBest(knownHeaders, countRequiredFields) ??
    findBest(candidateLists.flatMap(findHeaderByPosition), countFilledCells) ??
    findBest(candidates, countFilledCells)
  );
}
