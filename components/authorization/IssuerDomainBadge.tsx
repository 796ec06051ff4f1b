import type { ReactElement } from 'react';

import { DomainBadge } from '@/components/common/DomainBadge';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { getDomainStatus } from '@/lib/common/companyDomain';

type IssuerDomainBadgeProps = { authorization: RepresentativeAuthorization };

export function IssuerDomainBadge({ authorization }: IssuerDomainBadgeProps): ReactElement {
  const { company_website: website, company_verified_domain: verifiedDomain } = authorization;
  return <DomainBadge website={website} status={getDomainStatus(website, verifiedDomain)} />;
}
