import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ApiError } from '../../../lib/errors.ts';
import { MAX_FILE_BYTES } from './schemas.ts';

// An unrestricted detector garbles some short files.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
// An .xls file is a CFB container, and a Numbers document is a ZIP archive.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'ods', 'cfb', 'zip'];
// Excel hides this line, so it has no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=.*\n/i;

export async function decodeCsv(file: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(file);
  if (fileType && WORKBOOK_EXTENSIONS.includes(fileType.ext)) {
    throw new ApiError('unsupported_spreadsheet', 'file is a workbook; save it as CSV');
  }
  const { encoding } = chardet.detect(file, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_FILE_BYTES,
  });
  const text = iconv.decode(file, encoding ?? 'utf-8');
  return text.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
}

/** Parses at most `maxRowCount` rows, empty ones included. */
export function parseCsv(
  text: string,
  delimiter: string,
  maxRowCount: number,
): Papa.ParseResult<string[]> {
  // Papa Parse treats a quote as text when spaces precede it, and would split the quoted value.
  const quotedValuePattern = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  const csv = text.replace(quotedValuePattern, '$1$2').trimEnd();
  return Papa.parse(csv, { delimiter, newline: '\n', preview: maxRowCount });
}
