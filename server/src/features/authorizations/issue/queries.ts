import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isOpen } from '../../../database/expressions.ts';
import { equalsAny } from '../../../database/rows.ts';
import {
  authorizations,
  type NewAuthorizationRow,
} from '../../../database/schema/authorizations.ts';

export type OpenAuthorization = { id: string; rep_email: string; role: string };

type IssuedRow = Pick<
  NewAuthorizationRow,
  | 'publicId'
  | 'companyId'
  | 'repName'
  | 'repEmail'
  | 'role'
  | 'roleKey'
  | 'searchText'
  | 'issuedAt'
  | 'expiresAt'
>;

/**
 * Returns the inserted rows. A duplicate or a colliding public ID is skipped without an error. The
 * rows are one JSON parameter, since building `values()` for an import blocks the event loop.
 */
export async function insertAuthorizations(
  transaction: Executor,
  rows: IssuedRow[],
): Promise<OpenAuthorization[]> {
  const result = await transaction.execute<OpenAuthorization>(sql`
    insert into ${authorizations} (
      public_id, company_id, rep_name, rep_email, role,
      role_key, search_text, issued_at, expires_at
    )
    select * from json_to_recordset(${JSON.stringify(rows)}) as (
      "publicId" text, "companyId" uuid, "repName" text, "repEmail" text, role text,
      "roleKey" text, "searchText" text, "issuedAt" timestamptz, "expiresAt" timestamptz
    )
    on conflict do nothing
    returning id, rep_email, role`);
  return result.rows;
}

function isOpenForEmails(companyId: string, emails: string[], now: Date): SQL | undefined {
  return and(
    eq(authorizations.companyId, companyId),
    equalsAny(authorizations.repEmail, emails),
    isOpen(now),
  );
}

export async function findOpenAuthorizations(
  executor: Executor,
  companyId: string,
  emails: string[],
  now: Date,
): Promise<OpenAuthorization[]> {
  if (emails.length === 0) return [];
  return executor
    .select({
      id: authorizations.id,
      rep_email: authorizations.repEmail,
      role: authorizations.role,
    })
    .from(authorizations)
    .where(isOpenForEmails(companyId, emails, now));
}

/** Returns the highest number of open authorizations that one of `emails` has. */
export async function findMaxOpenCount(
  executor: Executor,
  companyId: string,
  emails: string[],
  now: Date,
): Promise<number> {
  const [row] = await executor
    .select({ openCount: count() })
    .from(authorizations)
    .where(isOpenForEmails(companyId, emails, now))
    .groupBy(authorizations.repEmail)
    .orderBy(desc(count()))
    .limit(1);
  return row?.openCount ?? 0;
}
