import { Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoFlagOutline, IoImageOutline, IoLockClosedOutline } from 'react-icons/io5';
import type { Authorization, EffectiveStatus } from '../../../api/types';
import { CopyField } from '../../../components/CopyField';
import { FactList } from '../../../components/FactList';
import { Notice } from '../../../components/Notice';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { formatExpiry } from '../expiry/expiry';
import { ExpiryBadge } from '../expiry/ExpiryBadge';
import { ReviewPhotosButton } from '../photos/ReviewPhotosButton';
import { isOpenAuthorization } from '../statuses';
import { StatusPill } from '../StatusPill';
import { CorrectionActions } from './CorrectionActions';
import { PendingNotice } from './PendingNotice';

const EXPIRY_LABELS: Record<EffectiveStatus, string> = {
  active: 'Expires',
  pending: 'Expires',
  expired: 'Expired',
  revoked: 'Was due to end',
  rejected: 'Was due to end',
};

export function DetailSummary({ authorization }: { authorization: Authorization }): ReactNode {
  const {
    rep_name,
    effective_status: status,
    responded_at,
    expires_at,
    revoked_at,
  } = authorization;
  return (
    <>
      <Group wrap="nowrap" align="flex-start" pr={44}>
        <PersonAvatar
          name={rep_name}
          photoUrl={authorization.rep_photo_url}
          alt={`Photo of ${rep_name}`}
          size={84}
          radius="lg"
        />
        <div>
          <Title order={2}>{rep_name}</Title>
          <Text c="dimmed">{authorization.role}</Text>
          <Group gap="xs" mt="xs">
            <StatusPill status={status} />
            <ExpiryBadge authorization={authorization} />
          </Group>
        </div>
      </Group>
      <CopyField label="ID" variant="id" value={authorization.public_id} />
      {status === 'pending' && <PendingNotice authorization={authorization} />}
      {authorization.is_reported && (
        <Notice tone="danger" icon={IoFlagOutline}>
          {isOpenAuthorization(authorization) ? 'Reported' : 'Reported, or checked after it ended,'}{' '}
          in the last 30 days. See the history below.
        </Notice>
      )}
      {authorization.pending_photo_url && (
        <Notice tone="warning" icon={IoImageOutline}>
          <div>Photo to review. People who check won’t see the new one until you approve it.</div>
          <ReviewPhotosButton
            first={authorization}
            size="xs"
            variant="outline"
            color="warning"
            mt="xs"
          >
            Review photo
          </ReviewPhotosButton>
        </Notice>
      )}
      <FactList
        facts={{
          Email: authorization.rep_email,
          Issued: formatDate(authorization.issued_at),
          [status === 'rejected' ? 'Rejected' : 'Accepted']:
            responded_at && formatDate(responded_at),
          [EXPIRY_LABELS[status]]: formatExpiry(expires_at),
          Revoked: revoked_at && formatDateTime(revoked_at),
        }}
      />
      {authorization.revoke_reason && (
        <Notice icon={IoLockClosedOutline}>
          <Text size="xs" mt={2}>
            Reason, for admins only
          </Text>
          <bdi>{authorization.revoke_reason}</bdi>
        </Notice>
      )}
      <CorrectionActions authorization={authorization} />
    </>
  );
}
