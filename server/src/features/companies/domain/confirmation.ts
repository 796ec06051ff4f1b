import pLimit from 'p-limit';
import type { Context } from '../../../context.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { ApiError } from '../../../lib/errors.ts';
import { findVerifiedCompanies, updateVerifiedAt } from './queries.ts';
import type { CompanyDomain } from './schemas.ts';

const CONCURRENT_LOOKUP_COUNT = 20;

const FAILURE_MESSAGES = {
  website_required: 'The company has no website',
  dns_record_not_found: 'No TXT record exists at record_name',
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
  if (values.length === 0) return 'dns_record_not_found';
  // Some DNS control panels keep the quotes or spaces that were pasted around the value.
  return values.some((value) => value.includes(expectedValue)) ? null : 'dns_record_mismatch';
}

export async function verifyDomain(context: Context, company: CompanyRow): Promise<CompanyDomain> {
  const failure = await findLookupFailure(context, company);
  if (failure) throw new ApiError(failure, FAILURE_MESSAGES[failure]);

  const verifiedAt = company.domainVerifiedAt ?? context.clock.now();
  const verifiedCompany = await updateVerifiedAt(context.database, company, verifiedAt);
  if (!verifiedCompany) {
    throw new ApiError('dns_record_mismatch', 'The domain changed during the DNS lookup');
  }
  return formatDomain(verifiedCompany);
}

/** Drops each confirmation whose record is gone. A failed lookup proves nothing, so it keeps it. */
export async function recheckDomains(context: Context): Promise<void> {
  const companies = await findVerifiedCompanies(context.bulkDatabase);
  await pLimit(CONCURRENT_LOOKUP_COUNT).map(companies, async (company) => {
    const failure = await findLookupFailure(context, company);
    if (failure && failure !== 'dns_unavailable') {
      await updateVerifiedAt(context.database, company, null);
    }
  });
}
