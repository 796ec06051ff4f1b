import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { CopyField } from '../../../components/CopyField';
import { DialogActions } from '../../../components/DialogActions';
import { FactList } from '../../../components/FactList';
import { Notice } from '../../../components/Notice';
import { formatExpiry } from '../expiry/expiry';

interface IssueSummaryProps {
  authorization: Authorization;
  onIssueAnother: () => void;
  onClose: () => void;
}

export function IssueSummary({
  authorization,
  onIssueAnother,
  onClose,
}: IssueSummaryProps): ReactNode {
  return (
    <Stack>
      <Notice tone="success" icon={IoCheckmarkCircle} role="status">
        Issued to <bdi>{authorization.rep_name}</bdi> as <bdi>{authorization.role}</bdi>
      </Notice>
      <CopyField label="ID" variant="id" value={authorization.public_id} />
      <FactList facts={{ Expires: formatExpiry(authorization.expires_at) }} />
      <Text c="dimmed">
        We’re emailing {authorization.rep_email} what to do next. The authorization stays pending
        until they accept it in the Sentby app.
      </Text>
      <DialogActions>
        <Button variant="default" onClick={onIssueAnother}>
          Issue another
        </Button>
        <Button autoFocus onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Stack>
  );
}
