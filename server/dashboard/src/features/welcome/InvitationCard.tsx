import { Anchor, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCloseCircleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { getWebsiteDomain } from '../../../../shared/website';
import type { Company, ReceivedInvitation } from '../../api/types';
import { Card } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DomainBadge } from '../../components/DomainBadge';
import { Notice } from '../../components/Notice';
import { formatDate } from '../../lib/dates';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';
import { acceptInvitation, declineInvitation } from './invitationService';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  currentCompany: Company | null;
}

export function InvitationCard({ invitation, currentCompany }: InvitationCardProps): ReactNode {
  const { id, company_name } = invitation;
  const accept = useMutation({
    mutationFn: acceptInvitation,
    onSuccess: () => showSuccessToast(`You’re now an admin of ${company_name}`),
    onError: showErrorToast,
  });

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
          {invitation.invited_by_email} invited you to be an admin, so you can issue and revoke this
          company’s authorizations. You can accept until {formatDate(invitation.expires_at)}.
        </Text>
        {currentCompany && (
          <Notice>
            An account can manage only one company. To accept, first{' '}
            <Anchor component={Link} to="/admins" underline="always">
              leave <bdi>{currentCompany.name}</bdi>
            </Anchor>
            . If you’re its only admin, add another or{' '}
            <Anchor component={Link} to="/company" underline="always">
              remove the company
            </Anchor>
            .
          </Notice>
        )}
        <Group gap="xs">
          <Button
            loading={accept.isPending}
            disabled={currentCompany !== null}
            onClick={() => accept.mutate(id)}
          >
            Accept invitation
          </Button>
          <ConfirmButton
            label="Decline"
            buttonProps={{ variant: 'default', color: 'primary', disabled: accept.isPending }}
            title="Decline this invitation?"
            icon={IoCloseCircleOutline}
            onConfirm={() => declineInvitation(id)}
          >
            To join <bdi>{company_name}</bdi> later, you’ll need a new invitation from one of its
            admins.
          </ConfirmButton>
        </Group>
      </Stack>
    </Card>
  );
}
