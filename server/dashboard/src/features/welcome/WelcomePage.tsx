import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, Navigate } from 'react-router';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Page } from '../../components/Page';
import { AccessLossCard } from './AccessLossCard';
import { InvitationCard } from './InvitationCard';
import { useReceivedInvitations } from './invitationService';
import { useAccessLoss } from './useAccessLoss';

function WelcomeContent(): ReactNode {
  const invitationsQuery = useReceivedInvitations();
  const accessLossQuery = useAccessLoss();
  const invitations = invitationsQuery.data;
  const accessLoss = accessLossQuery.data;

  if (invitations === undefined || accessLoss === undefined) {
    const error = invitationsQuery.error ?? accessLossQuery.error;
    return (
      <Card>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => Promise.all([invitationsQuery.refetch(), accessLossQuery.refetch()])}
          />
        ) : (
          <ListSkeleton rowCount={2} />
        )}
      </Card>
    );
  }
  if (invitations.length === 0 && !accessLoss) return <Navigate to="/welcome/company" replace />;

  return (
    <>
      {accessLoss && <AccessLossCard accessLoss={accessLoss} />}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} currentCompany={null} />
      ))}
      <Button component={Link} to="/welcome/company" variant="subtle" mx="auto">
        Set up a new company instead
      </Button>
    </>
  );
}

export function WelcomePage(): ReactNode {
  return (
    <Page title="Get started" subtitle="Join your company, or set up a new one" width="narrow">
      <WelcomeContent />
    </Page>
  );
}
