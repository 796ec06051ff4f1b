import { Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Dialog } from '../../../components/Dialog';
import { DialogActions } from '../../../components/DialogActions';
import { Notice } from '../../../components/Notice';
import { formatNumber } from '../../../lib/counts';
import { showSuccessToast } from '../../../lib/toasts';
import type { Tone } from '../../../theme/colors';
import type { BulkOutcome, BulkTarget } from './bulkService';
import { TargetList } from './TargetList';

export interface BulkActionProps {
  isOpen: boolean;
  targets: BulkTarget[];
  onClose: () => void;
  /** Called once the dialog has closed, if the action ran. */
  onDone: (outcome: BulkOutcome) => void;
}

export interface BulkFormProps {
  targets: BulkTarget[];
  onOutcome: (outcome: BulkOutcome) => void;
}

interface BulkDialogProps extends Omit<BulkActionProps, 'targets'> {
  title: string;
  icon: IconType;
  tone?: Tone;
  describeResult: (updatedCount: number) => string;
  /** Completes "Skipped 3 …". */
  skipReason: string;
  renderForm: (reportOutcome: (outcome: BulkOutcome) => void) => ReactNode;
}

/** Shows a bulk action's form, and afterwards names every target that it did not change. */
export function BulkDialog({
  title,
  describeResult,
  skipReason,
  renderForm,
  onDone,
  ...props
}: BulkDialogProps): ReactNode {
  const [outcome, setOutcome] = useState<BulkOutcome>();
  const partialOutcome = outcome && !isComplete(outcome) ? outcome : undefined;

  function reportOutcome(newOutcome: BulkOutcome): void {
    setOutcome(newOutcome);
    if (!isComplete(newOutcome)) return;
    showSuccessToast(describeResult(newOutcome.updatedCount));
    props.onClose();
  }

  function handleClosed(): void {
    setOutcome(undefined);
    if (outcome) onDone(outcome);
  }

  return (
    <Dialog
      {...props}
      title={partialOutcome ? describeResult(partialOutcome.updatedCount) : title}
      onClosed={handleClosed}
    >
      {partialOutcome ? (
        <OutcomeReport outcome={partialOutcome} skipReason={skipReason} onClose={props.onClose} />
      ) : (
        renderForm(reportOutcome)
      )}
    </Dialog>
  );
}

function isComplete({ skipped, failed }: BulkOutcome): boolean {
  return skipped.length === 0 && failed.length === 0;
}

interface OutcomeReportProps {
  outcome: BulkOutcome;
  skipReason: string;
  onClose: () => void;
}

function OutcomeReport({ outcome, skipReason, onClose }: OutcomeReportProps): ReactNode {
  const { skipped, failed } = outcome;
  return (
    <Stack>
      {failed.length > 0 && (
        <>
          <Notice tone="danger" role="alert">
            We couldn’t confirm the change for {formatNumber(failed.length)}. Try again for them.
          </Notice>
          <TargetList label="Not confirmed" targets={failed} isStale />
        </>
      )}
      {skipped.length > 0 && (
        <>
          <Notice tone="warning" role="alert">
            Skipped {formatNumber(skipped.length)} {skipReason}.
          </Notice>
          <TargetList label="Skipped" targets={skipped} isStale />
        </>
      )}
      <DialogActions>
        <Button autoFocus onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Stack>
  );
}
