import { isValid } from 'date-fns';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile, { type CellValue, type SheetData } from 'read-excel-file/universal';
import { ApiError } from '../../../api/apiError';
import type { Sheet } from '../types';

const ZIP_SIGNATURE = 'PK\x03\x04';
// The reader's memory grows with the unpacked size, and with the last row times the last column.
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const DISTANT_CELL_PATTERN = / r="([A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>/]*>/;

type WorkbookProblem = 'damaged' | 'oversized';

export class WorkbookError extends Error {
  readonly problem: WorkbookProblem;

  constructor(problem: WorkbookProblem, options?: ErrorOptions) {
    super(`workbook is ${problem}`, options);
    this.problem = problem;
  }
}

export function isWorkbook(fileName: string, bytes: Uint8Array): boolean {
  const signature = strFromU8(bytes.subarray(0, ZIP_SIGNATURE.length));
  return signature === ZIP_SIGNATURE || /\.xlsx$/i.test(fileName);
}

function unpackXmlFiles(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new WorkbookError('oversized');
      return true;
    },
  });
}

/**
 * Returns a copy that is safe to read. It is uncompressed, because the reader decompresses in
 * `blob:` workers, which the Content-Security-Policy forbids.
 */
function prepareWorkbook(bytes: Uint8Array): Uint8Array {
  const files = unpackXmlFiles(bytes);
  if (!files['xl/workbook.xml']) {
    throw new ApiError({ code: 'unsupported_spreadsheet', message: 'archive is not an .xlsx' });
  }
  for (const [name, content] of Object.entries(files)) {
    if (!name.startsWith('xl/worksheets/')) continue;
    const xml = strFromU8(content);
    if (DISTANT_CELL_PATTERN.test(xml)) throw new WorkbookError('oversized');
    // The reader returns an error cell as empty, so an expiry of #N/A would mean no end date.
    files[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
  }
  return zipSync(files, { level: 0 });
}

function formatCell(value: CellValue | null): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook's time has no zone, and is a fraction of a day that can be a millisecond short.
  const time = new Date(Math.round(value.getTime() / 1000) * 1000);
  return isValid(time) ? time.toISOString().replace(/(T00:00:00\.000)?Z$/, '') : String(value);
}

function formatCsv(rows: SheetData): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows.map((cells) => cells.map(formatCell)));
}

/** Returns each sheet that has rows as CSV, starting with those that have email addresses. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({ name: sheet, text: formatCsv(data) }))
      .sort((first, second) => Number(second.text.includes('@')) - Number(first.text.includes('@')))
      .map(({ name, text }) => ({ name, csv: new File([text], 'sheet.csv') }));
  } catch (error) {
    if (error instanceof WorkbookError || error instanceof ApiError) throw error;
    throw new WorkbookError('damaged', { cause: error });
  }
}
