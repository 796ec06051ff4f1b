import type { ReactElement } from 'react';

import { DetailRow } from '@/components/common/DetailRow';
import { ListCard } from '@/components/common/ListCard';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { formatDate, formatExpiry, formatRecentDateTime } from '@/lib/common/formatDate';

type AuthorizationFieldsProps = { authorization: RepresentativeAuthorization };

export function AuthorizationFields({ authorization }: AuthorizationFieldsProps): ReactElement {
  const {
    effective_status: status,
    responded_at: respondedAt,
    revoked_at: revokedAt,
    last_checked_at: lastCheckedAt,
  } = authorization;

  return (
    <ListCard>
      <DetailRow label="Name" value={authorization.rep_name} />
      <DetailRow label="Email" value={authorization.rep_email} />
      <DetailRow label="Issued" value={formatDate(authorization.issued_at)} />
      {respondedAt ? (
        <DetailRow
          label={status === 'rejected' ? 'Rejected' : 'Accepted'}
          value={formatDate(respondedAt)}
        />
      ) : null}
      {revokedAt ? <DetailRow label="Revoked" value={formatDate(revokedAt)} /> : null}
      <DetailRow
        label={status === 'expired' ? 'Ended' : 'Expires'}
        value={formatExpiry(authorization.expires_at)}
      />
      <DetailRow
        label="Last checked"
        value={lastCheckedAt ? formatRecentDateTime(lastCheckedAt) : 'Never'}
      />
    </ListCard>
  );
}
