import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { notifyAdmins } from '../admins/notices.ts';

const IDENTITY_FIELDS = ['name', 'website'] as const;

interface ProfileChange {
  company: CompanyRow;
  savedCompany: CompanyRow;
  actorEmail: string;
}

function formatValue(value: string | null): string {
  return value?.replace('https://', '') ?? 'None';
}

export async function notifyOfIdentityChange(
  context: Context,
  transaction: Executor,
  { company, savedCompany, actorEmail }: ProfileChange,
): Promise<void> {
  const changedFields = IDENTITY_FIELDS.filter((field) => savedCompany[field] !== company[field]);
  if (changedFields.length === 0) return;

  const fieldNames = changedFields.join(' and ');
  const paragraphs = [
    `${actorEmail} changed the ${fieldNames} that people see when they check your representatives.`,
  ];
  if (company.verifiedDomain && !savedCompany.verifiedDomain) {
    paragraphs.push(
      'Your company is no longer confirmed. Results say “Company not confirmed” until you confirm a website in Company profile.',
    );
  }
  await notifyAdmins(context, transaction, company.id, {
    subject: `The ${fieldNames} of ${company.name} changed`,
    heading: `Your company’s ${fieldNames} changed`,
    paragraphs,
    details: changedFields.flatMap((field) => [
      { label: `Previous ${field}`, value: formatValue(company[field]) },
      { label: `New ${field}`, value: formatValue(savedCompany[field]) },
    ]),
  });
}
