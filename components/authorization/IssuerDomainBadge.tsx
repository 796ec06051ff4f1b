import type { ReactElement } from 'react';

import { DomainBadge } from '@/components/common/DomainBadge';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { getDomainStatus } from '@/lib/common/companyDomain';

type IssuerDomainBadgeProps = {
  authorization: RepresentativeAuthorization;
  align?: 'left' | 'center';
};

export function IssuerDomainBadge({ authorization, align }: IssuerDomainBadgeProps): ReactElement {
  const { company_website: website, company_verified_domain: verifiedDomain } = authorization;
  return (
    <DomainBadge
      website={website}
      status={getDomainStatus(website, verifiedDomain)}
      align={align}
    />
  );
}
