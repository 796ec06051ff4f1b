import { Stack } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { UnsavedChangesDialog } from '../../../components/UnsavedChangesDialog';
import { ComparisonCard } from '../comparison/ComparisonCard';
import { ColumnsCard } from '../reading/ColumnsCard';
import { DateOrderQuestion } from '../reading/DateOrderQuestion';
import { SpellingQuestion } from '../reading/SpellingQuestion';
import { StatusQuestion } from '../reading/StatusQuestion';
import { listReviewRows, type ReviewRow } from '../rows/reviewRows';
import type { SettingsProps } from '../types';
import type { ReviewState } from '../useReview';
import { DailyLimitNotice } from './DailyLimitNotice';
import classes from './ImportReview.module.css';
import { IssueBar } from './IssueBar';
import { ReviewedRows } from './ReviewedRows';

interface ImportReviewProps {
  state: ReviewState;
  isIssuing: boolean;
  issueError: Error | null;
  onIssue: (rows: ReviewRow[]) => void;
  onRestart: () => void;
}

export function ImportReview({
  state,
  isIssuing,
  issueError,
  onIssue,
  onRestart,
}: ImportReviewProps): ReactNode {
  const keptIds = useSet<string>();
  const { review, request, updateReview } = state;
  const rows = listReviewRows(review, keptIds);
  const excessCount = rows.filter((row) => row.status === 'over_daily_limit').length;
  const settingsProps: SettingsProps = {
    review,
    settings: request.settings,
    onChange: (changes) => updateReview({ settings: { ...request.settings, ...changes } }),
  };

  return (
    <>
      <Stack inert={isIssuing} opacity={isIssuing ? 0.5 : 1}>
        {excessCount > 0 && (
          <DailyLimitNotice {...review.daily_email_limit} excessCount={excessCount} />
        )}
        <div className={classes.cards}>
          <ColumnsCard
            {...settingsProps}
            sheet={request.sheet}
            onChangeSheet={(sheet) => updateReview({ sheet, settings: {} })}
            onRemove={onRestart}
          />
          <Stack className={classes.aside}>
            <SpellingQuestion {...settingsProps} />
            <DateOrderQuestion {...settingsProps} />
            <StatusQuestion {...settingsProps} />
            <ComparisonCard {...state} />
          </Stack>
        </div>
        {review.missing_fields.length === 0 && (
          <ReviewedRows {...settingsProps} rows={rows} keptIds={keptIds} />
        )}
      </Stack>
      <IssueBar
        state={state}
        rows={rows}
        isIssuing={isIssuing}
        issueError={issueError}
        onIssue={() => onIssue(rows)}
      />
      <UnsavedChangesDialog hasChanges title="Leave this import?" stayLabel="Keep reviewing">
        {isIssuing
          ? 'The authorizations are being issued. If you leave, you won’t see the result.'
          : 'Nothing has been issued from this file yet. If you leave, you’ll need to choose it again.'}
      </UnsavedChangesDialog>
    </>
  );
}
