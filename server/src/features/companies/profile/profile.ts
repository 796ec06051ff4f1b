import { getWebsiteDomain } from '../../../../shared/website.ts';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import type { Caller } from '../../../lib/caller.ts';
import { ApiError } from '../../../lib/errors.ts';
import { LOGO } from '../../media/images.ts';
import { deleteImage, getMediaUrl, replaceImage } from '../../media/storage.ts';
import { addAdmin } from '../admins/admins.ts';
import { deleteCompany, findCompanyForUpdate, insertCompany, updateCompany } from './queries.ts';
import type { Company, CompanyInput } from './schemas.ts';

export function formatCompany(context: Context, company: CompanyRow): Company {
  return {
    id: company.id,
    name: company.name,
    website: company.website,
    description: company.description,
    logo_url: getMediaUrl(context, company.logoKey),
    verified_domain: company.verifiedDomain,
    created_at: company.createdAt,
  };
}

async function lockCompany(transaction: Executor, id: string): Promise<CompanyRow> {
  const company = await findCompanyForUpdate(transaction, id);
  if (!company) throw new ApiError('company_not_found', `Company ${id} was removed`);
  return company;
}

/** Updates the caller's company, or creates one with the caller as its first admin. */
export async function saveCompany(
  context: Context,
  caller: Caller,
  input: CompanyInput,
): Promise<Company> {
  const now = context.clock.now();
  const profile = { ...input, domain: getWebsiteDomain(input.website) };

  const savedCompany = await runInTransaction(context.database, async (transaction) => {
    if (!caller.company) {
      const company = await insertCompany(transaction, { ...profile, createdAt: now });
      await addAdmin(transaction, company.id, caller.user.id, now);
      return company;
    }
    const company = await lockCompany(transaction, caller.company.id);
    if (company.domain === profile.domain) return updateCompany(transaction, company.id, profile);

    const unverifiedDomain = { domainToken: randomUUID(), domainVerifiedAt: null };
    return updateCompany(transaction, company.id, { ...profile, ...unverifiedDomain });
  });
  return formatCompany(context, savedCompany);
}

/** Removes the logo when `upload` is null. */
export async function setLogo(
  context: Context,
  company: CompanyRow,
  upload: Buffer | null,
): Promise<Company> {
  const logoKey = await replaceImage(context, LOGO, upload, async (transaction, key) => {
    const lockedCompany = await lockCompany(transaction, company.id);
    await updateCompany(transaction, company.id, { logoKey: key });
    return lockedCompany.logoKey;
  });
  return formatCompany(context, { ...company, logoKey });
}

/** The foreign keys cascade to the company's authorizations, events, admins and invitations. */
export function removeCompany(context: Context, companyId: string): Promise<void> {
  return runInTransaction(context.bulkDatabase, async (transaction) => {
    const company = await lockCompany(transaction, companyId);
    await deleteCompany(transaction, companyId);
    await deleteImage(context, company.logoKey);
  });
}
