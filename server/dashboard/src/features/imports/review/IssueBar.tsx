import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { formatCount, formatNumber } from '../../../lib/counts';
import { getErrorMessage } from '../../../lib/errorMessages';
import { FileErrorNotice } from '../FileErrorNotice';
import { describeFileProblem } from '../fileMessages';
import { getOpenQuestion } from '../reading/questions';
import { isReady, type ReviewRow } from '../rows/reviewRows';
import { SkippedRowsButton } from '../rows/SkippedRowsButton';
import type { ReviewState } from '../useReview';
import classes from './IssueBar.module.css';

interface IssueBarProps {
  state: ReviewState;
  rows: ReviewRow[];
  isIssuing: boolean;
  issueError: Error | null;
  onIssue: () => void;
}

function describeCounts(readyCount: number, skippedCount: number): [string, string] {
  const skipped = skippedCount > 0 ? `, ${formatNumber(skippedCount)} skipped` : '';
  if (readyCount === 0) return [`None ready${skipped}`, 'Each row shows why.'];
  return [
    `${formatNumber(readyCount)} ready${skipped}`,
    'Each person gets an email with what to do next.',
  ];
}

/** Says why the review on screen cannot be issued yet, or returns null. */
function getBlocker({ review, isUpdating, updateError }: ReviewState): string | null {
  if (isUpdating) return 'Checking your changes…';
  // A sheet that cannot be read leaves the reviewed one as it was.
  if (updateError && !describeFileProblem(updateError)) return 'Your last change wasn’t checked.';
  return getOpenQuestion(review);
}

export function IssueBar({
  state,
  rows,
  isIssuing,
  issueError,
  onIssue,
}: IssueBarProps): ReactNode {
  const { review, isUpdating, updateError, retryUpdate } = state;
  const skippedRows = rows.filter((row) => !isReady(row));
  const readyCount = rows.length - skippedRows.length;
  const authorizations = formatCount(readyCount, 'authorization');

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

  const blocker = getBlocker(state);
  const issueLabel = readyCount > 0 ? `Issue ${authorizations}` : 'Nothing to issue';
  const [title, description] = blocker
    ? ['Before you issue', blocker]
    : describeCounts(readyCount, skippedRows.length);
  return (
    <div className={classes.bar}>
      <FileErrorNotice fileName="That sheet" error={updateError} onRetry={retryUpdate} />
      {issueError && (
        <Notice tone="danger" role="alert">
          {getErrorMessage(issueError)} Nobody will get the same authorization twice.
        </Notice>
      )}
      <div className={classes.actions} data-has-question={Boolean(blocker)}>
        <div role="status" className={classes.summary}>
          <Text fw={600}>{title}</Text>
          <Text size="xs" c="dimmed">
            {description}
          </Text>
        </div>
        {!blocker && skippedRows.length > 0 && (
          <SkippedRowsButton fileName={review.fileName} rows={skippedRows} />
        )}
        {/* The progress bar replaced this button, so it takes the focus back after a failure. */}
        <Button
          autoFocus={Boolean(issueError)}
          className={classes.issueButton}
          disabled={Boolean(blocker) || readyCount === 0}
          loading={isUpdating}
          onClick={onIssue}
        >
          {blocker ? 'Issue' : issueLabel}
        </Button>
      </div>
    </div>
  );
}
