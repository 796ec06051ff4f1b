import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import {
  getEffectiveStatus,
  getVerifiedDomain,
  getVisiblePhotoKey,
} from '../../database/expressions.ts';
import { createOncePerDatabase } from '../../database/perDatabase.ts';
import {
  authorizationEvents,
  authorizations,
  companies,
  users,
} from '../../database/schema/index.ts';
import type { CompanyConfirmation, VerifyResult } from './schemas.ts';

interface VerificationRow
  extends
    Omit<VerifyResult, 'rep_photo_url' | 'company_logo_url' | 'checked_at'>,
    CompanyConfirmation {
  photoKey: string | null;
  logoKey: string | null;
}

const publicIdMatches = eq(authorizations.publicId, sql.placeholder('publicId'));

const getVerificationStatement = createOncePerDatabase((database) => {
  const now = sql.placeholder('now');
  const insertedEvent = database.$with('inserted_event', {}).as(sql`
    insert into ${authorizationEvents} (authorization_id, kind, at)
    select id, 'viewed_by_verifier', ${now} from ${authorizations} where ${publicIdMatches}`);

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
      verified_domain: getVerifiedDomain(),
      photoKey: getVisiblePhotoKey(now),
      logoKey: companies.logoKey,
    })
    .from(authorizations)
    .innerJoin(companies, eq(companies.id, authorizations.companyId))
    .leftJoin(users, eq(users.id, authorizations.repUserId))
    .where(publicIdMatches)
    .prepare('record_verification');
});

/** Reads the authorization and writes its `viewed_by_verifier` event in one statement. */
export async function recordVerification(
  database: Executor,
  publicId: string,
  now: Date,
): Promise<VerificationRow | undefined> {
  const [row] = await getVerificationStatement(database).execute({ publicId, now });
  return row;
}

const getConfirmationStatement = createOncePerDatabase((database) =>
  database
    .select({ verified_domain: getVerifiedDomain() })
    .from(authorizations)
    .innerJoin(companies, eq(companies.id, authorizations.companyId))
    .where(publicIdMatches)
    .prepare('find_company_confirmation'),
);

export async function findCompanyConfirmation(
  database: Executor,
  publicId: string,
): Promise<CompanyConfirmation | undefined> {
  const [row] = await getConfirmationStatement(database).execute({ publicId });
  return row;
}
