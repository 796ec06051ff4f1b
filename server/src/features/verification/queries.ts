import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import {
  getEffectiveStatus,
  isActiveCardPhoto,
  isOpen,
  isUnsuspendedIssuer,
} from '../../database/expressions.ts';
import { authorizationEvents, authorizations } from '../../database/schema/authorizations.ts';
import { companies } from '../../database/schema/companies.ts';
import { cardPhotos } from '../../database/schema/media.ts';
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
  const hasPublicId = eq(authorizations.publicId, sql.placeholder('publicId'));
  // A row that is being deleted gets no event, so that the check never waits for its lock.
  const insertedEvent = database.$with('inserted_event', {}).as(sql`
    insert into ${authorizationEvents} (authorization_id, company_id, kind, at, is_after_end)
    select id, company_id, 'viewed_by_verifier', ${now}, not ${isOpen(now)}
    from ${authorizations} where ${hasPublicId}
    for key share skip locked`);

  return database
    .with(insertedEvent)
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
      verified_domain: companies.verifiedDomain,
      photoKey: cardPhotos.visibleKey,
      logoKey: companies.logoKey,
    })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
    .leftJoin(cardPhotos, isActiveCardPhoto(now))
    .where(hasPublicId)
    .prepare('record_verification');
});

/** Reads the authorization and records the check, in one statement. */
export async function recordVerification(
  database: Executor,
  publicId: string,
  now: Date,
): Promise<VerificationRow | undefined> {
  const [row] = await getVerificationStatement(database).execute({ publicId, now });
  return row;
}

const getConfirmationStatement = memoizeByReference((database: Executor) =>
  database
    .select({ verified_domain: companies.verifiedDomain })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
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
