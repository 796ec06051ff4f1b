import { Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { CopyField } from '../../../components/CopyField';
import { FactList } from '../../../components/FactList';
import { Notice } from '../../../components/Notice';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { ExpiryBadge } from '../expiry/ExpiryBadge';
import { StatusPill } from '../StatusPill';
import { PendingNotice } from './PendingNotice';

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
      <FactList
        facts={{
          Email: authorization.rep_email,
          Issued: formatDate(authorization.issued_at),
          [status === 'rejected' ? 'Rejected' : 'Accepted']:
            responded_at && formatDate(responded_at),
          [status === 'expired' ? 'Expired' : 'Expires']: expires_at
            ? formatDateTime(expires_at)
            : 'No end date',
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
    </>
  );
}
