import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Page } from '../../components/Page';
import { CreateCompanyPage } from './CreateCompanyPage';
import { InvitationCard } from './InvitationCard';
import { useReceivedInvitations } from './invitationService';

export function WelcomePage(): ReactNode {
  const { data: invitations, error, refetch } = useReceivedInvitations();
  const [hasSkippedInvitations, setHasSkippedInvitations] = useState(false);

  if (hasSkippedInvitations || invitations?.length === 0) return <CreateCompanyPage />;
  return (
    <Page
      title="Welcome to Sentby"
      subtitle="Join your company, or set up a new one"
      width="narrow"
    >
      {invitations ? (
        <>
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
          <Button variant="subtle" mx="auto" onClick={() => setHasSkippedInvitations(true)}>
            Set up a new company instead
          </Button>
        </>
      ) : (
        <Card>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={2} />}
        </Card>
      )}
    </Page>
  );
}
