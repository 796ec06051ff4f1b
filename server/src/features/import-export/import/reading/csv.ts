import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ApiError } from '../../../../lib/errors.ts';
import { MAX_ROW_COUNT } from '../schemas.ts';

// An .xls file is a CFB container, and a Numbers document is a ZIP archive.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'ods', 'cfb', 'zip'];
// Excel hides this line, so it has no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=.*(\r\n?|\n)/i;
const CHUNK_BYTES = 2048;
// Empty rows do not count towards MAX_ROW_COUNT, but parsing them takes time.
const MAX_ROW_NUMBER = 100_000;
/** The headings and the title rows above them. */
export const MAX_HEADER_ROW_COUNT = 50;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
  info: true,
  // These two bound the memory of one row: its bytes, and its cells at a spreadsheet's width.
  max_record_size: 1024 * 1024,
  ignore_last_delimiters: 16_384,
};

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export async function assertTextFile(file: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(file);
  if (fileType && WORKBOOK_EXTENSIONS.includes(fileType.ext)) {
    throw new ApiError('unsupported_spreadsheet', 'file is a workbook; save it as CSV');
  }
}

/** Returns the WHATWG name of the encoding to assume when the request names none. */
export function getDefaultEncoding(file: Buffer): string {
  const byteEncoding = isUtf8(file) ? 'utf-8' : 'windows-1252';
  // UTF-16 has a zero byte in every delimiter. The detector's models take about 50 MB once loaded.
  if (!file.includes(0)) return byteEncoding;
  const { encoding } = chardet.detect(file, {
    includeEncodings: [byteEncoding, 'utf-16-le', 'utf-16-be'],
    noMatchEncoding: byteEncoding,
    maxBytes: CHUNK_BYTES,
  });
  return encoding?.toLowerCase().replace('utf-16-', 'utf-16') ?? byteEncoding;
}

export function decodeCsv(file: Buffer, encoding: string): string {
  return iconv.decode(file, encoding).replace(SEPARATOR_LINE_PATTERN, '').trimEnd();
}

export function createTooManyRowsError(): ApiError {
  return new ApiError('too_many_rows', `file has more than ${MAX_ROW_COUNT} rows`, {
    details: { limit: MAX_ROW_COUNT },
  });
}

function createMalformedCsvError(rowNumber: number): ApiError {
  return new ApiError('malformed_csv', `Row ${rowNumber} has an unmatched quote or is too long`, {
    details: { row_number: rowNumber },
  });
}

/** Lets the event loop serve other requests between chunks. */
async function* generateChunks(text: string): AsyncIterable<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

function countRows(info: Info): number {
  return info.records + info.empty_lines;
}

/** csv-parse skips an empty line cheaply, but builds an Error for each row of a different length. */
function clearEmptyRows(text: string, delimiter: string): string {
  const parts = text.split(new RegExp(`^[ ${delimiter}]+$`, 'm'), MAX_ROW_NUMBER + 1);
  if (parts.length > MAX_ROW_NUMBER) throw createTooManyRowsError();
  return parts.join('');
}

/** Returns the rows that have text. */
export async function parseCsv(
  text: string,
  options: Options & { delimiter: string },
): Promise<CsvRow[]> {
  const parser = parse({ ...PARSER_OPTIONS, ...options });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    generateChunks(clearEmptyRows(text, options.delimiter)),
  ).pipe(parser);
  const rows: CsvRow[] = [];
  try {
    for await (const { record: cells, info } of records) {
      const rowNumber = countRows(info);
      if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells });
      if (rowNumber > MAX_ROW_NUMBER || rows.length > MAX_HEADER_ROW_COUNT + MAX_ROW_COUNT) {
        throw createTooManyRowsError();
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? createMalformedCsvError(countRows(parser.info) + 1) : error;
  }
  return rows;
}
