import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Page } from '../../components/Page';
import { SectionCard } from '../../components/SectionCard';
import { useCompany } from '../../hooks/useCompany';
import { AdminRow } from './AdminRow';
import { useAdmins } from './adminService';
import { InvitationRow } from './InvitationRow';
import { InviteForm } from './InviteForm';
import classes from './MemberRow.module.css';

export function AdminsPage(): ReactNode {
  const company = useCompany();
  const { data, error, refetch } = useAdmins();
  // The only admin of a suspended company can leave, since they cannot remove it.
  const canLeave = data?.admins.length !== 1 || company.suspension !== null;

  return (
    <Page title="Admins" subtitle={`The people who manage ${company.name}`} width="narrow">
      {!company.suspension && (
        <SectionCard
          title="Invite an admin"
          description="Admins can do everything you can: issue and revoke authorizations, edit the profile, and add or remove admins."
        >
          <InviteForm />
        </SectionCard>
      )}
      <SectionCard title="Current admins">
        {!data &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={2} />)}
        {data && (
          <ul className={classes.list}>
            {data.admins.map((admin) => (
              <AdminRow
                key={admin.user_id}
                admin={admin}
                sentInvitations={data.invitations.filter(
                  (invitation) => invitation.invited_by_user_id === admin.user_id,
                )}
                canLeave={canLeave}
                canRemove={!company.suspension}
              />
            ))}
          </ul>
        )}
        {!canLeave && (
          <Text size="xs" c="dimmed">
            You’re the only admin. You can leave once someone else has joined.
          </Text>
        )}
      </SectionCard>
      {data && data.invitations.length > 0 && (
        <SectionCard title="Invited">
          <ul className={classes.list}>
            {data.invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ul>
        </SectionCard>
      )}
    </Page>
  );
}
