import pLimit from 'p-limit';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { ApiError } from '../../../lib/errors.ts';
import { notifyAdmins } from '../admins/notices.ts';
import { reportMatchingNames } from '../profile/names.ts';
import { findVerifiedCompanies, isDomainSuspended, updateVerifiedAt } from './queries.ts';
import type { CompanyDomain } from './schemas.ts';

const CONCURRENT_LOOKUP_COUNT = 20;

const FAILURE_MESSAGES = {
  website_required: 'The company has no website',
  dns_record_not_found: 'No TXT record at record_name is meant for Sentby',
  dns_record_mismatch: 'No TXT record at record_name equals record_value',
  dns_unavailable: 'The DNS lookup of record_name failed',
};

type LookupFailure = keyof typeof FAILURE_MESSAGES;

export function formatDomain({ domain, domainToken, domainVerifiedAt }: CompanyRow): CompanyDomain {
  return {
    domain,
    record_name: domain && `_sentby.${domain}`,
    record_value: domain && `sentby-verification=${domainToken}`,
    verified_at: domainVerifiedAt,
  };
}

/** Returns null when the company's TXT record is published. */
async function findLookupFailure(
  context: Context,
  company: CompanyRow,
): Promise<LookupFailure | null> {
  const { record_name: name, record_value: expectedValue } = formatDomain(company);
  if (!name || !expectedValue) return 'website_required';

  const values = await context.dnsResolver.resolveTxtRecords(name).catch(() => null);
  if (!values) return 'dns_unavailable';
  // Some DNS control panels keep the quotes or spaces that were pasted around the value.
  if (values.some((value) => value.includes(expectedValue))) return null;
  // A wildcard record, such as an SPF policy, answers for every name.
  const hasOwnRecord = values.some(
    (value) => /sentby/i.test(value) || value.includes(company.domainToken),
  );
  return hasOwnRecord ? 'dns_record_mismatch' : 'dns_record_not_found';
}

export async function verifyDomain(context: Context, company: CompanyRow): Promise<CompanyDomain> {
  if (company.domain && (await isDomainSuspended(context.database, company.domain))) {
    throw new ApiError('domain_suspended', 'A suspended company has confirmed this domain');
  }
  const failure = await findLookupFailure(context, company);
  if (failure) throw new ApiError(failure, FAILURE_MESSAGES[failure]);
  if (company.domainVerifiedAt) return formatDomain(company);

  return runInTransaction(context.database, async (transaction) => {
    const verifiedCompany = await updateVerifiedAt(transaction, company, context.clock.now());
    if (!verifiedCompany) {
      throw new ApiError('dns_record_mismatch', 'The domain changed during the DNS lookup');
    }
    await reportMatchingNames(context, transaction, verifiedCompany);
    return formatDomain(verifiedCompany);
  });
}

function dropConfirmation(context: Context, company: CompanyRow): Promise<void> {
  return runInTransaction(context.database, async (transaction) => {
    if (!(await updateVerifiedAt(transaction, company, null))) return;
    await notifyAdmins(context, transaction, company.id, {
      subject: `${company.name} is no longer confirmed`,
      heading: 'Your company is no longer confirmed',
      paragraphs: [
        `We can’t find Sentby’s DNS record for ${company.domain} any more. Results now say “Company not confirmed”, and your own check page gives no results.`,
        'Add the record again, then choose Check now in Company profile.',
      ],
      links: [
        { label: 'Open Company profile', url: `${context.config.publicUrl}/dashboard/company` },
      ],
    });
  });
}

/** Drops each confirmation whose record is gone. A failed lookup proves nothing, so it keeps it. */
export async function recheckDomains(context: Context): Promise<void> {
  const companies = await findVerifiedCompanies(context.bulkDatabase);
  await pLimit(CONCURRENT_LOOKUP_COUNT).map(companies, async (company) => {
    const failure = await findLookupFailure(context, company);
    if (failure && failure !== 'dns_unavailable') await dropConfirmation(context, company);
  });
}
