import { and, desc, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { getEffectiveStatus, type EffectiveStatus } from '../../../database/expressions.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import type { Filter } from '../../authorizations/schemas.ts';
import { matchesFilter } from '../../authorizations/table/filters.ts';

// Other requests are served between pages, so a page must take little time to format.
const PAGE_SIZE = 250;

export interface ExportRow {
  id: string;
  repName: string;
  repEmail: string;
  role: string;
  status: EffectiveStatus;
  publicId: string;
  issuedAt: Date;
  expiresAt: Date | null;
  respondedAt: Date | null;
  revokedAt: Date | null;
  revokeReason: string | null;
}

/** Returns the page after `previousRow`, newest first. */
export function findExportPage(
  executor: Executor,
  companyId: string,
  filter: Filter,
  now: Date,
  previousRow?: ExportRow,
): Promise<ExportRow[]> {
  const { id, repName, repEmail, role, publicId } = authorizations;
  const { issuedAt, expiresAt, respondedAt, revokedAt, revokeReason } = authorizations;
  const isAfterPreviousRow =
    previousRow && sql`(${issuedAt}, ${id}) < (${previousRow.issuedAt}, ${previousRow.id})`;
  return executor
    .select({
      id,
      repName,
      repEmail,
      role,
      status: getEffectiveStatus(now),
      publicId,
      issuedAt,
      expiresAt,
      respondedAt,
      revokedAt,
      revokeReason,
    })
    .from(authorizations)
    .where(and(matchesFilter(companyId, filter, now), isAfterPreviousRow))
    .orderBy(desc(issuedAt), desc(id))
    .limit(PAGE_SIZE);
}
