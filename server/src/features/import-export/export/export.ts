import pLimit from 'p-limit';
import Papa from 'papaparse';
import type { Context } from '../../../context.ts';
import { FORMULA_PATTERN } from '../formulas.ts';
import { findExportPage, type ExportRow } from './queries.ts';
import type { ExportQuery } from './schemas.ts';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter.ts';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const HEADER_LINE = `${Papa.BYTE_ORDER_MARK}Name,Email,Role,Status,ID,Issued,Expires,Accepted,Revoked,Revoke reason\r\n`;

// Concurrent exports take turns, so that another request waits for at most one page at a time.
const limitConcurrency = pLimit(1);

function formatLines(rows: ExportRow[], formatTime: TimeFormatter): string {
  const cells = rows.map((row) => [
    row.repName,
    row.repEmail,
    row.role,
    row.status,
    row.publicId,
    formatTime(row.issuedAt),
    formatTime(row.expiresAt),
    formatTime(row.status === 'rejected' ? null : row.respondedAt),
    formatTime(row.revokedAt),
    row.revokeReason,
  ]);
  return `${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * Returns the CSV in chunks, each read from the database when the consumer asks for it. The first
 * page is read at once, so that its failure can still become an error response.
 */
export async function exportAuthorizations(
  { bulkDatabase, clock }: Context,
  companyId: string,
  { time_zone, ...filter }: ExportQuery,
): Promise<AsyncIterable<string>> {
  const now = clock.now();
  const formatTime = createTimeFormatter(time_zone);
  const readPage = (previousRow?: ExportRow): Promise<ExportRow[]> =>
    limitConcurrency(() => findExportPage(bulkDatabase, companyId, filter, now, previousRow));
  let rows = await readPage();

  async function* generateChunks(): AsyncIterable<string> {
    yield HEADER_LINE;
    while (rows.length > 0) {
      yield formatLines(rows, formatTime);
      rows = await readPage(rows.at(-1));
    }
  }
  return generateChunks();
}
