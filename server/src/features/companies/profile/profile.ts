import { randomUUID } from 'node:crypto';
import { getWebsiteDomain } from '../../../../shared/website.ts';
import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { assertNotSuspended, type Caller } from '../../../lib/caller.ts';
import { getCompanyNameKey } from '../../../lib/companyName.ts';
import { ApiError } from '../../../lib/errors.ts';
import type { RateLimit } from '../../../lib/rateLimiter.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { addAdmin } from '../admins/admins.ts';
import { assertNameAvailable, reportMatchingNames } from './names.ts';
import { notifyOfIdentityChange } from './notice.ts';
import { findCompanyForUpdate, insertCompany, updateCompany } from './queries.ts';
import type { Company, CompanyInput } from './schemas.ts';

const PROFILE_FIELDS = ['name', 'website', 'description'] as const;
// Per user. No limit holds back the notices that these changes cause, so the changes have one.
const IDENTITY_CHANGE_LIMIT: RateLimit = {
  name: 'identity_changes',
  maxCount: 20,
  windowSeconds: 3600,
};

type Profile = Pick<CompanyRow, (typeof PROFILE_FIELDS)[number] | 'nameKey' | 'domain'>;

export function formatCompany(context: Context, company: CompanyRow): Company {
  const reason = company.suspensionReason;
  return {
    id: company.id,
    name: company.name,
    website: company.website,
    description: company.description,
    logo_url: getMediaUrl(context, company.logoKey),
    verified_domain: company.verifiedDomain,
    created_at: company.createdAt,
    version: company.version,
    suspension: reason ? { reason, support_email: context.config.supportEmail } : null,
  };
}

export async function lockCompany(transaction: Executor, id: string): Promise<CompanyRow> {
  const company = await findCompanyForUpdate(transaction, id);
  if (!company) throw new ApiError('company_not_found', `No company has id ${id}`);
  return company;
}

/** An undefined `expectedVersion` matches any state, and null matches only having no company. */
export function assertVersion(company: CompanyRow | null, expectedVersion?: string | null): void {
  if (expectedVersion !== undefined && expectedVersion !== (company?.version ?? null)) {
    throw new ApiError(
      'version_conflict',
      "expected_version is not the version of the caller's company",
    );
  }
}

async function editProfile(
  context: Context,
  transaction: Executor,
  { company, actorEmail }: { company: CompanyRow; actorEmail: string },
  profile: Profile,
): Promise<CompanyRow> {
  const changedFields = PROFILE_FIELDS.filter((field) => profile[field] !== company[field]);
  if (changedFields.length === 0) return company;

  const savedCompany = await updateCompany(transaction, company.id, {
    ...profile,
    version: randomUUID(),
    ...(profile.domain !== company.domain && { domainToken: randomUUID(), domainVerifiedAt: null }),
  });
  if (changedFields.includes('name')) await reportMatchingNames(context, transaction, savedCompany);

  await notifyOfIdentityChange(context, transaction, { company, savedCompany, actorEmail });
  return savedCompany;
}

/** Updates the caller's company, or creates one with the caller as its first admin. */
export async function saveCompany(
  context: Context,
  caller: Caller,
  { expected_version: expectedVersion, ...input }: CompanyInput,
): Promise<Company> {
  assertNotSuspended(caller);
  if (input.name !== caller.company?.name || input.website !== caller.company.website) {
    await context.rateLimiter.consumePoint(IDENTITY_CHANGE_LIMIT, caller.user.id);
  }
  const now = context.clock.now();
  const domain = getWebsiteDomain(input.website);
  const profile = { ...input, domain, nameKey: getCompanyNameKey(input.name) };

  const savedCompany = await runInTransaction(context.database, async (transaction) => {
    const company = caller.company && (await lockCompany(transaction, caller.company.id));
    assertVersion(company, expectedVersion);
    if (profile.name !== company?.name) {
      await assertNameAvailable(context, transaction, profile.name, company?.id);
    }
    if (company)
      return editProfile(context, transaction, { company, actorEmail: caller.user.email }, profile);

    const newCompany = await insertCompany(transaction, {
      ...profile,
      createdAt: now,
      summarizedAt: now,
    });
    await addAdmin(transaction, newCompany.id, caller.user.id, now);
    return newCompany;
  });
  return formatCompany(context, savedCompany);
}
