import type { ReactNode } from 'react';
import { IoBan } from 'react-icons/io5';
import { formatCount } from '../../../lib/counts';
import { RevokeForm } from '../RevokeForm';
import { BulkDialog, type BulkActionProps } from './BulkDialog';
import { revokeInBulk } from './bulkService';
import { TargetList } from './TargetList';

export function BulkRevokeDialog({ targets, ...props }: BulkActionProps): ReactNode {
  return (
    <BulkDialog
      {...props}
      title={`Revoke ${formatCount(targets.length, 'authorization')}?`}
      icon={IoBan}
      tone="danger"
      describeResult={(count) => `Revoked ${formatCount(count, 'authorization')}`}
      skipReason="whose status changed after you selected them"
      renderForm={(reportOutcome) => (
        <RevokeForm onRevoke={(reason) => revokeInBulk(targets, reason).then(reportOutcome)}>
          <TargetList label="Who is affected" targets={targets} />
        </RevokeForm>
      )}
    />
  );
}
