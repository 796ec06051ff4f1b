import { defineRoute } from '../../../http/route.ts';
import { formatDomain, verifyDomain } from './confirmation.ts';
import { companyDomainSchema } from './schemas.ts';

export const domainRoutes = [
  defineRoute({
    operationId: 'getDomain',
    summary: "Get the TXT record that proves control of the company's domain",
    method: 'get',
    path: '/company/domain',
    access: 'admin',
    response: companyDomainSchema,
    handle: async ({ caller }) => formatDomain(caller.company),
  }),
  defineRoute({
    operationId: 'verifyDomain',
    summary: 'Look the TXT record up, and confirm the domain if it matches',
    method: 'post',
    path: '/company/domain/verify',
    access: 'admin',
    rateLimit: { name: 'domain_lookups', maxCount: 60, windowSeconds: 60 },
    response: companyDomainSchema,
    errors: [
      'website_required',
      'domain_suspended',
      'dns_record_not_found',
      'dns_record_mismatch',
      'dns_unavailable',
    ],
    handle: ({ context, caller }) => verifyDomain(context, caller.company),
  }),
];
