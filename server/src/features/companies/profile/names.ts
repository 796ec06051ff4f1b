// A confirmed company's name is protected, so that nobody else can appear under it.
import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { ApiError } from '../../../lib/errors.ts';
import { createValidationError } from '../../../lib/validation.ts';
import { notifyOperator } from '../../mail/notice.ts';
import { describeWebsite } from '../../mail/render.ts';
import { findCompaniesByNameKey } from './queries.ts';

export async function assertNameAvailable(
  { config }: Context,
  executor: Executor,
  nameKey: string,
  ownCompanyId: string | undefined,
): Promise<void> {
  if (!nameKey) throw createValidationError({ name: 'invalid' });
  const matches = await findCompaniesByNameKey(executor, nameKey);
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
  const matches = await findCompaniesByNameKey(transaction, company.nameKey);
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
