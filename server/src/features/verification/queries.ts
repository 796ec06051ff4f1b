import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import {
  getEffectiveStatus,
  getVerifiedDomain,
  getVisiblePhotoKey,
} from '../../database/expressions.ts';
import { equalsAny } from '../../database/rows.ts';
import { users } from '../../database/schema/accounts.ts';
import { authorizationEvents, authorizations } from '../../database/schema/authorizations.ts';
import { companies } from '../../database/schema/companies.ts';
import { memoizeByReference } from '../../lib/memoize.ts';
import type { CompanyConfirmation, VerifyResult } from './schemas.ts';

interface VerificationRow
  extends
    Omit<VerifyResult, 'rep_photo_url' | 'company_logo_url' | 'checked_at'>,
    CompanyConfirmation {
  photoKey: string | null;
  logoKey: string | null;
}

const getVerificationStatement = memoizeByReference((database: Executor) => {
  const now = sql.placeholder('now');
  const publicIds = sql.placeholder('publicIds');
  // Only a deletion in progress holds a conflicting lock. Waiting for it would fail the batch.
  const insertedEvents = database.$with('inserted_events', {}).as(sql`
    insert into ${authorizationEvents} (authorization_id, kind, at)
    select id, 'viewed_by_verifier', ${now}
    from unnest(${publicIds}::text[]) as requested (public_id)
    join ${authorizations} using (public_id)
    for key share of ${authorizations} skip locked`);

  return database
    .with(insertedEvents)
    .select({
      public_id: authorizations.publicId,
      effective_status: getEffectiveStatus(now),
      rep_name: authorizations.repName,
      role: authorizations.role,
      issued_at: authorizations.issuedAt,
      expires_at: authorizations.expiresAt,
      company_name: companies.name,
      company_website: companies.website,
      company_description: companies.description,
      verified_domain: getVerifiedDomain(),
      photoKey: getVisiblePhotoKey(now),
      logoKey: companies.logoKey,
    })
    .from(authorizations)
    .innerJoin(companies, eq(companies.id, authorizations.companyId))
    .leftJoin(users, eq(users.id, authorizations.repUserId))
    .where(equalsAny(authorizations.publicId, publicIds))
    .prepare('record_verifications');
});

/** Reads the authorizations, and writes one event for each of `publicIds`, in one statement. */
export function recordVerifications(
  database: Executor,
  publicIds: readonly string[],
  now: Date,
): Promise<VerificationRow[]> {
  return getVerificationStatement(database).execute({ publicIds, now });
}

const getConfirmationStatement = memoizeByReference((database: Executor) =>
  database
    .select({ verified_domain: getVerifiedDomain() })
    .from(authorizations)
    .innerJoin(companies, eq(companies.id, authorizations.companyId))
    .where(eq(authorizations.publicId, sql.placeholder('publicId')))
    .prepare('find_company_confirmation'),
);

export async function findCompanyConfirmation(
  database: Executor,
  publicId: string,
): Promise<CompanyConfirmation | undefined> {
  const [row] = await getConfirmationStatement(database).execute({ publicId });
  return row;
}
