import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getWebsiteDomain } from '../../../../shared/website';
import type { ReceivedInvitation } from '../../api/types';
import { Card } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { DomainBadge } from '../../components/DomainBadge';
import { formatDate } from '../../lib/dates';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';
import { acceptInvitation, declineInvitation } from './invitationService';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { id, company_name } = invitation;
  const accept = useMutation({
    mutationFn: acceptInvitation,
    onSuccess: () => showSuccessToast(`You’re now an admin of ${company_name}`),
    onError: showErrorToast,
  });
  const decline = useMutation({ mutationFn: declineInvitation, onError: showErrorToast });

  return (
    <Card>
      <Stack>
        <Group wrap="nowrap">
          <CompanyLogo name={company_name} logoUrl={invitation.company_logo_url} size={56} />
          <div>
            <Title order={2}>{company_name}</Title>
            <DomainBadge
              domain={getWebsiteDomain(invitation.company_website)}
              isConfirmed={invitation.company_verified_domain !== null}
            />
          </div>
        </Group>
        <Text c="dimmed">
          {invitation.invited_by_email ?? 'An admin'} invited you to be an admin, so you can issue
          and revoke this company’s authorizations. You can accept until{' '}
          {formatDate(invitation.expires_at)}.
        </Text>
        <Group gap="xs">
          <Button
            loading={accept.isPending}
            disabled={decline.isPending}
            onClick={() => accept.mutate(id)}
          >
            Accept invitation
          </Button>
          <Button
            variant="default"
            loading={decline.isPending}
            disabled={accept.isPending}
            onClick={() => decline.mutate(id)}
          >
            Decline
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}
