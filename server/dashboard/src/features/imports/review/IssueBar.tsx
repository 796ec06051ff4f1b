import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCount, formatNumber } from '../../../lib/counts';
import classes from './IssueBar.module.css';

interface IssueBarProps {
  issueCount: number;
  skippedCount: number;
  isIssuing: boolean;
  errorNotice: ReactNode;
  secondaryAction: ReactNode;
  onIssue: () => void;
}

export function IssueBar({
  issueCount,
  skippedCount,
  isIssuing,
  errorNotice,
  secondaryAction,
  onIssue,
}: IssueBarProps): ReactNode {
  const authorizations = formatCount(issueCount, 'authorization');

  if (isIssuing) {
    return (
      <div className={classes.bar}>
        <Text role="status" fw={600}>
          Issuing {authorizations}…
        </Text>
        {/* Indeterminate, because one transaction issues every row. */}
        <div role="progressbar" aria-label="Issuing" className={classes.progress} />
      </div>
    );
  }
  return (
    <div className={classes.bar}>
      {errorNotice}
      <div className={classes.actions}>
        <div className={classes.summary}>
          <Text fw={600}>
            {issueCount > 0 ? `${formatNumber(issueCount)} ready` : 'None ready'}
            {skippedCount > 0 && `, ${formatNumber(skippedCount)} skipped`}
          </Text>
          <Text size="xs" c="dimmed">
            {issueCount > 0
              ? 'Each person gets an email with what to do next.'
              : 'Each row shows why.'}
          </Text>
        </div>
        {secondaryAction}
        {/* The progress bar replaced this button, so it takes the focus back after a failure. */}
        <Button
          autoFocus={Boolean(errorNotice)}
          className={classes.issueButton}
          disabled={issueCount === 0}
          onClick={onIssue}
        >
          {issueCount > 0 ? `Issue ${authorizations}` : 'Nothing to issue'}
        </Button>
      </div>
    </div>
  );
}
