import { useState, type ReactNode } from 'react';
import { IoIdCardOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { Dialog } from '../../../components/Dialog';
import type { Representative } from '../authorizationService';
import { NO_EXPIRY, toExpiryValue } from '../expiry/expiry';
import { IssueForm, type IssueValues } from './IssueForm';
import { IssueSummary } from './IssueSummary';

interface IssueStepsProps {
  /** The source of the form's initial values. */
  representative?: Representative;
  onClose: () => void;
}

function IssueSteps({ representative, onClose }: IssueStepsProps): ReactNode {
  const [issued, setIssued] = useState<Authorization>();
  const [initialValues, setInitialValues] = useState<IssueValues>({
    rep_name: representative?.rep_name ?? '',
    rep_email: representative?.rep_email ?? '',
    role: representative?.role ?? '',
    expires_at: NO_EXPIRY,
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
    <IssueForm initialValues={initialValues} onIssued={setIssued} onClose={onClose} />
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
