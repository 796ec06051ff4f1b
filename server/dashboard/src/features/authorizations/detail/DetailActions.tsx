import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoRefresh } from 'react-icons/io5';
import { useOutletContext } from 'react-router';
import type { Authorization } from '../../../api/types';
import { showSuccessToast } from '../../../lib/toasts';
import { changeExpiry, revokeAuthorization } from '../authorizationService';
import type { OpenIssueDialog } from '../AuthorizationsPage';
import { EditActions } from '../EditActions';
import { isEditable } from '../statuses';

export function DetailActions({ authorization }: { authorization: Authorization }): ReactNode {
  const openIssueDialog = useOutletContext<OpenIssueDialog>();
  const { id, rep_name, expires_at } = authorization;

  if (!isEditable(authorization)) {
    return (
      <Button leftSection={<IoRefresh />} onClick={() => openIssueDialog(authorization)}>
        Issue again
      </Button>
    );
  }
  return (
    <EditActions
      subject={`${rep_name}’s authorization`}
      currentExpiry={expires_at}
      onChangeExpiry={(expiresAt) =>
        changeExpiry(id, expiresAt).then(() => showSuccessToast('Expiry changed'))
      }
      onRevoke={(reason) =>
        revokeAuthorization(id, reason).then(() => showSuccessToast('Authorization revoked'))
      }
    />
  );
}
