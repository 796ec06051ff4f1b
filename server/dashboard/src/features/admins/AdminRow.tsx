import type { ReactNode } from 'react';
import { IoExitOutline, IoPersonRemoveOutline } from 'react-icons/io5';
import type { Admin, Invitation } from '../../api/types';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Pill } from '../../components/Pill';
import { useUser } from '../../hooks/useUser';
import { formatDate } from '../../lib/dates';
import { showSuccessToast } from '../../lib/toasts';
import { leaveCompany, removeAdmin } from './adminService';
import { MemberRow } from './MemberRow';

interface AdminRowProps {
  admin: Admin;
  /** The open invitations that `admin` sent, which are deleted with their access. */
  sentInvitations: Invitation[];
  canLeave: boolean;
  canRemove: boolean;
}

const listFormat = new Intl.ListFormat('en');

function describeCanceledInvitations(invitations: Invitation[]): string {
  if (invitations.length === 0) return '';
  const emails = listFormat.format(invitations.map((invitation) => invitation.email));
  return `This also cancels the ${invitations.length === 1 ? 'invitation' : 'invitations'} to ${emails}.`;
}

export function AdminRow({
  admin,
  sentInvitations,
  canLeave,
  canRemove,
}: AdminRowProps): ReactNode {
  const isCurrentUser = useUser()?.id === admin.user_id;
  const name = admin.display_name ?? admin.email;

  return (
    <MemberRow
      avatar={<PersonAvatar name={name} />}
      title={
        <>
          <bdi>{name}</bdi> {isCurrentUser && <Pill tone="primary">You</Pill>}
        </>
      }
      description={
        <>
          {admin.display_name && (
            <>
              {admin.email}
              <br />
            </>
          )}
          Admin since {formatDate(admin.added_at)}
        </>
      }
    >
      {!isCurrentUser && canRemove && (
        <ConfirmButton
          label="Remove"
          buttonProps={{ variant: 'subtle', 'aria-label': `Remove ${admin.email}` }}
          title="Remove this admin?"
          icon={IoPersonRemoveOutline}
          onConfirm={() => removeAdmin(admin.user_id).then(() => showSuccessToast('Admin removed'))}
        >
          {admin.email} loses access straight away. The authorizations they issued stay as they are.{' '}
          {describeCanceledInvitations(sentInvitations)}
        </ConfirmButton>
      )}
      {isCurrentUser && canLeave && (
        <ConfirmButton
          label="Leave"
          buttonProps={{ variant: 'subtle' }}
          title="Leave this company?"
          icon={IoExitOutline}
          onConfirm={() =>
            leaveCompany(admin.user_id).then(() => showSuccessToast('You’ve left the company'))
          }
        >
          You lose access straight away. To come back, you’ll need an invitation from another admin.{' '}
          {describeCanceledInvitations(sentInvitations)}
        </ConfirmButton>
      )}
    </MemberRow>
  );
}
