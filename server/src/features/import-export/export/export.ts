import { DateTime } from 'luxon';
import Papa from 'papaparse';
import type { Context } from '../../../context.ts';
import { pageQuerySchema, type CompanyAuthorization } from '../../authorizations/schemas.ts';
import { listAuthorizations } from '../../authorizations/table/list.ts';
import { FORMULA_PATTERN } from '../formulas.ts';
import type { ExportQuery } from './schemas.ts';

const PAGE_SIZE = 500;
// Excel reads a file without a byte order mark in the system's legacy encoding.
const HEADER_LINE = `${Papa.BYTE_ORDER_MARK}Name,Email,Role,Status,ID,Issued,Expires\r\n`;

function formatCells(authorization: CompanyAuthorization, zone: string): (string | null)[] {
  const { rep_name, rep_email, role, effective_status, public_id } = authorization;
  const times = [authorization.issued_at, authorization.expires_at].map(
    (time) => time && DateTime.fromJSDate(time, { zone }).toISO(),
  );
  return [rep_name, rep_email, role, effective_status, public_id, ...times];
}

function formatLines(authorizations: CompanyAuthorization[], zone: string): string {
  const rows = authorizations.map((authorization) => formatCells(authorization, zone));
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * Returns the CSV in chunks, each read from the database when the consumer asks for it. The first
 * page is read at once, so that its failure can still become an error response.
 */
export async function exportAuthorizations(
  context: Context,
  companyId: string,
  { time_zone, ...filter }: ExportQuery,
): Promise<AsyncIterable<string>> {
  const query = { ...filter, sort: 'issued_at', offset: 0, limit: PAGE_SIZE } as const;
  let page = await listAuthorizations(context, companyId, query);

  async function* generateChunks(): AsyncIterable<string> {
    yield HEADER_LINE;
    while (true) {
      if (page.items.length > 0) yield formatLines(page.items, time_zone);
      if (!page.next_cursor) return;
      const cursor = pageQuerySchema.shape.cursor.parse(page.next_cursor);
      page = await listAuthorizations(context, companyId, { ...query, cursor });
    }
  }
  return generateChunks();
}
