import type { ReactNode } from 'react';
import { IoPersonRemoveOutline, IoTrashOutline } from 'react-icons/io5';
import type { AccessLoss } from '../../api/types';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PrivacyLink } from '../../components/PrivacyLink';
import { formatDateTime } from '../../lib/dates';

export function AccessLossCard({ accessLoss }: { accessLoss: AccessLoss }): ReactNode {
  const { reason, company_name, actor_email, at } = accessLoss;
  const actor = actor_email ?? 'A deleted account';
  const { icon, title, explanation } = {
    admin_removed: {
      icon: IoPersonRemoveOutline,
      title: `You’re no longer an admin of ${company_name}`,
      explanation: `${actor} removed you on ${formatDateTime(at)}. To come back, ask one of its admins for an invitation.`,
    },
    company_removed: {
      icon: IoTrashOutline,
      title: `${company_name} has been removed`,
      explanation: `${actor} removed the company and all its authorizations on ${formatDateTime(at)}.`,
    },
  }[reason];

  return (
    <Card p={0}>
      <EmptyState
        icon={icon}
        title={title}
        description={
          <>
            {explanation} If this looks wrong,{' '}
            <PrivacyLink underline="always">contact Sentby</PrivacyLink>.
          </>
        }
      />
    </Card>
  );
}
