import type { ReactNode } from 'react';
import { formatCount } from '../../../lib/counts';
import { showSuccessToast, showWarningToast } from '../../../lib/toasts';
import { changeExpiryInBulk, revokeInBulk, type BulkResult } from '../authorizationService';
import { EditActions } from '../EditActions';
import { describeBulkResult } from './bulkMessages';

interface BulkActionsProps {
  ids: string[];
  onDone: () => void;
}

export function BulkActions({ ids, onDone }: BulkActionsProps): ReactNode {
  function reportResult(action: string, result: BulkResult): void {
    const showToast = result.skipped_count > 0 ? showWarningToast : showSuccessToast;
    showToast(describeBulkResult(action, result));
    onDone();
  }

  return (
    <EditActions
      subject={formatCount(ids.length, 'authorization')}
      onChangeExpiry={async (expiresAt) =>
        reportResult('Changed the expiry of', await changeExpiryInBulk(ids, expiresAt))
      }
      onRevoke={async (reason) => reportResult('Revoked', await revokeInBulk(ids, reason))}
    />
  );
}
