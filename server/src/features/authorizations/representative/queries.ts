import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import {
  COMMON_AUTHORIZATION_COLUMNS,
  getEffectiveStatus,
  hasEffectiveStatus,
  isVerificationOf,
  isUnsuspendedIssuer,
} from '../../../database/expressions.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import { authorizationEvents, authorizations } from '../../../database/schema/authorizations.ts';
import { companies } from '../../../database/schema/companies.ts';
import type { RepresentativeAuthorization } from './schemas.ts';

export interface ClaimedRow extends Omit<RepresentativeAuthorization, 'company_logo_url'> {
  logoKey: string | null;
}

/** Returns the user's authorizations, newest first, or only the one with `id`. */
export function findClaimedAuthorizations(
  executor: Executor,
  { userId, id }: { userId: string; id?: string },
  now: Date,
): Promise<ClaimedRow[]> {
  return executor
    .select({
      ...COMMON_AUTHORIZATION_COLUMNS,
      effective_status: getEffectiveStatus(now),
      last_checked_at: sql`(
        select max(at) from ${authorizationEvents}
        where ${isVerificationOf(authorizations.id)}
      )`.mapWith(authorizationEvents.at),
      company_name: companies.name,
      company_website: companies.website,
      company_description: companies.description,
      company_verified_domain: companies.verifiedDomain,
      logoKey: companies.logoKey,
    })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
    .where(and(eq(authorizations.repUserId, userId), id ? eq(authorizations.id, id) : undefined))
    .orderBy(desc(authorizations.issuedAt), desc(authorizations.id));
}

export function linkUnclaimedAuthorizations(
  executor: Executor,
  user: UserRow,
): Promise<{ id: string }[]> {
  return executor
    .update(authorizations)
    .set({ repUserId: user.id })
    .where(and(eq(authorizations.repEmail, user.email), isNull(authorizations.repUserId)))
    .returning({ id: authorizations.id });
}

/** Returns false when the user has no pending authorization with `id`. */
export async function updatePendingStatus(
  executor: Executor,
  { userId, id }: { userId: string; id: string },
  status: 'active' | 'rejected',
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(authorizations)
    .set({ status, respondedAt: now })
    .where(
      and(
        eq(authorizations.id, id),
        eq(authorizations.repUserId, userId),
        hasEffectiveStatus('pending', now),
      ),
    );
  return rowCount === 1;
}
