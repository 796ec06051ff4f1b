import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { getEffectiveStatus, isOpen } from '../../../database/expressions.ts';
import { equalsAny } from '../../../database/rows.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import type { ComparedAuthorization } from './schemas.ts';

// A file can cover one depot of a company that has 100,000 authorizations.
const MAX_UNLISTED_COUNT = 1000;

export interface UnlistedAuthorizations {
  items: ComparedAuthorization[];
  totalCount: number;
}

export interface Revocation {
  rep_email: string;
  role: string;
  /** False when the person has a later authorization in another role. */
  isLatestForEmail: boolean;
}

function selectAuthorizations(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
  limit?: number,
): Promise<ComparedAuthorization[]> {
  const query = executor
    .select({
      id: authorizations.id,
      effective_status: getEffectiveStatus(now),
      rep_name: authorizations.repName,
      rep_email: authorizations.repEmail,
      role: authorizations.role,
      expires_at: authorizations.expiresAt,
    })
    .from(authorizations)
    .where(condition)
    .orderBy(authorizations.repName, authorizations.id);
  return limit ? query.limit(limit) : query;
}

function isOpenAt(companyId: string, now: Date): SQL | undefined {
  return and(eq(authorizations.companyId, companyId), isOpen(now));
}

/** Finds the pending and active authorizations of `emails`. */
export function findListedAuthorizations(
  executor: Executor,
  companyId: string,
  emails: string[],
  now: Date,
): Promise<ComparedAuthorization[]> {
  const condition = and(isOpenAt(companyId, now), equalsAny(authorizations.repEmail, emails));
  return selectAuthorizations(executor, condition, now);
}

/** Finds the pending and active authorizations of every address but `emails`. */
export async function findUnlistedAuthorizations(
  executor: Executor,
  companyId: string,
  emails: string[],
  now: Date,
): Promise<UnlistedAuthorizations> {
  const condition = and(isOpenAt(companyId, now), not(equalsAny(authorizations.repEmail, emails)));
  return {
    items: await selectAuthorizations(executor, condition, now, MAX_UNLISTED_COUNT),
    totalCount: await executor.$count(authorizations, condition),
  };
}

/** Finds the revoked authorizations that no later one for the same email and role replaced. */
export function findLatestRevocations(
  executor: Executor,
  companyId: string,
  emails: string[],
): Promise<Revocation[]> {
  const { repEmail, role, roleKey, status, issuedAt } = authorizations;
  const isLatestBy = (...columns: Column[]): SQL<boolean> =>
    sql`${issuedAt} = max(${issuedAt}) over (partition by ${sql.join(columns, sql`, `)})`;
  const history = executor
    .select({
      repEmail,
      role,
      status,
      isLatestForEmail: isLatestBy(repEmail).as('is_latest_for_email'),
      isLatestForRole: isLatestBy(repEmail, roleKey).as('is_latest_for_role'),
    })
    .from(authorizations)
    .where(and(eq(authorizations.companyId, companyId), equalsAny(repEmail, emails)))
    .as('history');

  return executor
    .select({
      rep_email: history.repEmail,
      role: history.role,
      isLatestForEmail: history.isLatestForEmail,
    })
    .from(history)
    .where(and(eq(history.status, 'revoked'), eq(history.isLatestForRole, true)));
}
