import { useState, type ReactNode } from 'react';
import { IoIdCardOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { Dialog } from '../../../components/Dialog';
import { EMPTY_EXPIRY, toExpiryValue, type ExpiryValue } from '../expiry/expiry';
import { IssueForm, type IssueValues } from './IssueForm';
import { IssueSummary } from './IssueSummary';

interface IssueStepsProps {
  /** An ended authorization to issue again. */
  previous?: Authorization;
  onClose: () => void;
}

function carryOverExpiry({ expires_at }: Authorization): ExpiryValue {
  const isInFuture = expires_at !== null && new Date(expires_at) > new Date();
  return isInFuture ? toExpiryValue(expires_at) : EMPTY_EXPIRY;
}

function IssueSteps({ previous, onClose }: IssueStepsProps): ReactNode {
  const [issued, setIssued] = useState<Authorization>();
  const [initialValues, setInitialValues] = useState<IssueValues>({
    rep_name: previous?.rep_name ?? '',
    rep_email: previous?.rep_email ?? '',
    role: previous?.role ?? '',
    expires_at: previous ? carryOverExpiry(previous) : EMPTY_EXPIRY,
  });

  // People who are added one after another usually share a role and an expiry.
  function startNextIssue({ role, expires_at }: Authorization): void {
    setInitialValues({ rep_name: '', rep_email: '', role, expires_at: toExpiryValue(expires_at) });
    setIssued(undefined);
  }

  return issued ? (
    <IssueSummary
      authorization={issued}
      onIssueAnother={() => startNextIssue(issued)}
      onClose={onClose}
    />
  ) : (
    <IssueForm
      initialValues={initialValues}
      isExpiryRequired={previous !== undefined}
      onIssued={setIssued}
      onClose={onClose}
    />
  );
}

export function IssueDialog({
  isOpen,
  ...props
}: IssueStepsProps & { isOpen: boolean }): ReactNode {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={props.onClose}
      title="Issue authorization"
      icon={IoIdCardOutline}
    >
      <IssueSteps {...props} />
    </Dialog>
  );
}
