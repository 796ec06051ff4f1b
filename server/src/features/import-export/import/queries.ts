import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { equalsAny } from '../../../database/rows.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';

interface Revocation {
  rep_email: string;
  role: string;
  /** False when the person has a later authorization in another role. */
  isLatestForEmail: boolean;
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
