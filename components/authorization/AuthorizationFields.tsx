import type { ReactElement } from 'react';

import { DetailRow } from '@/components/common/DetailRow';
import { ListCard } from '@/components/common/ListCard';
import type { ListedAuthorization } from '@/lib/authorization/authorizationGroups';
import { formatDate, formatExpiry, formatRecentDateTime } from '@/lib/common/formatDate';

const EXPIRY_LABELS = {
  pending: 'Expires',
  active: 'Expires',
  revoked: 'Was due to end',
  rejected: 'Was due to end',
  expired: 'Ended',
};

type AuthorizationFieldsProps = { authorization: ListedAuthorization };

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
        label={authorization.isExpiryUnconfirmed ? 'Saved end date' : EXPIRY_LABELS[status]}
        value={formatExpiry(authorization.expires_at)}
      />
      <DetailRow
        label="Last checked"
        value={lastCheckedAt ? formatRecentDateTime(lastCheckedAt) : 'Never'}
      />
    </ListCard>
  );
}
