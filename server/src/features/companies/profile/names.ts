// A confirmed company's name is protected, so that nobody else can appear under it.
import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { getCompanyNameKey, getFullNameKey } from '../../../lib/companyName.ts';
import { ApiError } from '../../../lib/errors.ts';
import { createValidationError } from '../../../lib/validation.ts';
import { notifyOperator } from '../../mail/notice.ts';
import { describeWebsite } from '../../mail/render.ts';
import { findCompaniesByKeyPrefix } from './queries.ts';

/** Names match when they are equal without their legal forms, or with them. */
async function findMatchingCompanies(executor: Executor, name: string): Promise<CompanyRow[]> {
  const [key, fullKey] = [getCompanyNameKey(name), getFullNameKey(name)];
  const candidates = await findCompaniesByKeyPrefix(executor, fullKey);
  return candidates.filter(
    (candidate) => candidate.nameKey === key || getFullNameKey(candidate.name) === fullKey,
  );
}

export async function assertNameAvailable(
  { config }: Context,
  executor: Executor,
  name: string,
  ownCompanyId: string | undefined,
): Promise<void> {
  if (!getCompanyNameKey(name)) throw createValidationError({ name: 'invalid' });
  const matches = await findMatchingCompanies(executor, name);
  if (matches.some(({ id, verifiedDomain }) => verifiedDomain && id !== ownCompanyId)) {
    throw new ApiError('duplicate_company_name', "name matches a confirmed company's name", {
      details: { support_email: config.supportEmail },
    });
  }
}

/** Emails the operator when `company` is confirmed and shares its name. Either could be the fake. */
export async function reportMatchingNames(
  context: Context,
  transaction: Executor,
  company: CompanyRow,
): Promise<void> {
  if (!company.verifiedDomain || !company.nameKey) return;
  const matches = await findMatchingCompanies(transaction, company.name);
  if (matches.length < 2) return;

  await notifyOperator(context, transaction, {
    subject: `${matches.length} companies are named ${company.name}`,
    heading: 'Companies with the same name',
    paragraphs: [
      `${company.name} has confirmed ${company.verifiedDomain}, and isn’t the only company with that name. They are listed oldest first. Check that each is genuine.`,
    ],
    details: matches.map(({ id, name, verifiedDomain }) => ({
      label: `Company ID ${id}`,
      value: `${name} · ${describeWebsite(verifiedDomain)}`,
    })),
  });
}
