import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { ListedAuthorization } from '@/lib/authorization/authorizationGroups';
import { UNCONFIRMED_EXPIRY_MESSAGE } from '@/lib/authorization/authorizationMessages';
import { getDomainStatus } from '@/lib/common/companyDomain';

const UNCONFIRMED_WARNING =
  'Sentby hasn’t confirmed who runs this company. Accept only if you expected this, as they’ll see your photo.';

const ADVICE = {
  pending: 'Accept to get your card. The company and anyone who checks it will see your photo.',
  revoked: 'The company revoked this authorization. If you still work for them, ask for a new one.',
  rejected:
    'You rejected this authorization. If that was a mistake, ask the company for a new one.',
  expired: 'This authorization has ended. If you still work for the company, ask for a new one.',
};

type StatusAdviceProps = { authorization: ListedAuthorization };

export function StatusAdvice({ authorization }: StatusAdviceProps): ReactElement | null {
  const {
    effective_status: status,
    company_website: website,
    company_verified_domain: verifiedDomain,
  } = authorization;

  if (status === 'active') return null;
  if (status === 'pending' && getDomainStatus(website, verifiedDomain) !== 'confirmed') {
    return <Notice tone="warning" message={UNCONFIRMED_WARNING} />;
  }
  const message = authorization.isExpiryUnconfirmed ? UNCONFIRMED_EXPIRY_MESSAGE : ADVICE[status];
  return <Notice icon="information-circle-outline" message={message} />;
}
