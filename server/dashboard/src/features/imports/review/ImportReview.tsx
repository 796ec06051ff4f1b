import { Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../lib/counts';
import { FileErrorNotice } from '../FileErrorNotice';
import type { ImportPreview } from '../importService';
import { isSkipped } from '../rows/rowStatuses';
import { SkippedRowsButton } from '../rows/SkippedRowsButton';
import { ExpiryNotice } from './ExpiryNotice';
import { FileCard } from './FileCard';
import { IssueBar } from './IssueBar';
import { RevokedNotice } from './RevokedNotice';
import { RowTabs } from './RowTabs';

interface ImportReviewProps {
  preview: ImportPreview;
  isIssuing: boolean;
  issueError: Error | null;
  onIssue: (includesRevoked: boolean) => void;
  onChangeDateOrder: () => void;
  onRestart: () => void;
}

export function ImportReview({
  preview,
  isIssuing,
  issueError,
  onIssue,
  onChangeDateOrder,
  onRestart,
}: ImportReviewProps): ReactNode {
  const [includesRevoked, setIncludesRevoked] = useState(false);
  const { file, rows, ignored_columns } = preview;
  const revokedCount = rows.filter((row) => row.row_status === 'previously_revoked').length;
  const skippedRows = rows.filter((row) => isSkipped(row, includesRevoked));

  return (
    <>
      <Stack inert={isIssuing} opacity={isIssuing ? 0.5 : 1}>
        <FileCard file={file} onRemove={onRestart}>
          {formatCount(rows.length, 'row')}
          {ignored_columns.length > 0 && ` · Columns ignored: ${ignored_columns.join(', ')}`}
        </FileCard>
        <ExpiryNotice preview={preview} onChangeDateOrder={onChangeDateOrder} />
        {revokedCount > 0 && (
          <RevokedNotice
            rowCount={revokedCount}
            isIncluded={includesRevoked}
            onChange={setIncludesRevoked}
          />
        )}
        <RowTabs rows={rows} includesRevoked={includesRevoked} />
      </Stack>
      <IssueBar
        issueCount={rows.length - skippedRows.length}
        skippedCount={skippedRows.length}
        isIssuing={isIssuing}
        errorNotice={
          issueError && (
            <FileErrorNotice
              fileName={file.name}
              error={issueError}
              retryHint="Nobody will get the same authorization twice."
            />
          )
        }
        secondaryAction={
          skippedRows.length > 0 && <SkippedRowsButton fileName={file.name} rows={skippedRows} />
        }
        onIssue={() => onIssue(includesRevoked)}
      />
    </>
  );
}
