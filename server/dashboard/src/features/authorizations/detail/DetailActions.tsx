import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoRefresh } from 'react-icons/io5';
import { useOutletContext } from 'react-router';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { showErrorToast, showSuccessToast } from '../../../lib/toasts';
import { changeExpiry, revokeAuthorization } from '../authorizationService';
import type { OpenIssueDialog } from '../AuthorizationsPage';
import { EditActions } from '../EditActions';
import { isOpenAuthorization } from '../statuses';

async function reportChange(change: Promise<Authorization>, successMessage: string): Promise<void> {
  try {
    await change;
    showSuccessToast(successMessage);
  } catch (error) {
    // The dialog that would show this error unmounts once the authorization is no longer open.
    if (!hasErrorCode(error, 'invalid_transition')) throw error;
    showErrorToast(error);
  }
}

export function DetailActions({ authorization }: { authorization: Authorization }): ReactNode {
  const openIssueDialog = useOutletContext<OpenIssueDialog>();
  const [hasRequestedRevoke, setHasRequestedRevoke] = useState(false);
  const { id, rep_name, expires_at } = authorization;

  function submitRevocation(reason: string): Promise<void> {
    setHasRequestedRevoke(true);
    return reportChange(revokeAuthorization(id, reason), 'Authorization revoked');
  }

  if (!isOpenAuthorization(authorization)) {
    return (
      <Button
        autoFocus={hasRequestedRevoke}
        leftSection={<IoRefresh />}
        onClick={() => openIssueDialog(authorization)}
      >
        Issue again
      </Button>
    );
  }
  return (
    <EditActions
      subject={`${rep_name}’s authorization`}
      currentExpiry={expires_at}
      onChangeExpiry={(expiresAt) => reportChange(changeExpiry(id, expiresAt), 'Expiry changed')}
      onRevoke={submitRevocation}
    />
  );
}
