import { randomUUID } from 'node:crypto';
import { createCompany, ONE_DAY_AGO } from '../support/index.ts';

export function createConfirmedCompany({ domain = `${randomUUID()}.example`, ...columns } = {}) {
  const website = `https://${domain}`;
  return createCompany({ website, domain, domainVerifiedAt: ONE_DAY_AGO, ...columns });
}
