import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { hasDifferences } from './comparison/differences';
import { FileErrorNotice } from './FileErrorNotice';
import { ImportLayout } from './ImportLayout';
import { issueRows } from './importService';
import { ImportSummary } from './ImportSummary';
import { ImportReview } from './review/ImportReview';
import { FileCard } from './upload/FileCard';
import { FileDropzone } from './upload/FileDropzone';
import { FileGuide } from './upload/FileGuide';
import { useReview } from './useReview';

export function ImportPage(): ReactNode {
  const { opening, state, openFile, closeFile } = useReview();
  const issue = useMutation({
    mutationFn: issueRows,
    // The summary still offers the changes and leavers, compared with what has just been issued.
    onSuccess() {
      if (state && hasDifferences(state.review)) state.updateReview();
    },
  });

  function restartImport(): void {
    closeFile();
    issue.reset();
  }

  if (state && issue.isSuccess) {
    return (
      <ImportLayout stage="summary">
        <ImportSummary state={state} rows={issue.data} onRestart={restartImport} />
      </ImportLayout>
    );
  }
  if (state) {
    return (
      <ImportLayout stage="review">
        <ImportReview
          state={state}
          isIssuing={issue.isPending}
          issueError={issue.error}
          onIssue={(rows) => issue.mutate({ review: state.review, rows })}
          onRestart={restartImport}
        />
      </ImportLayout>
    );
  }
  if (opening.isPending) {
    return (
      <ImportLayout stage="checking">
        <FileCard fileName={opening.variables.name} onRemove={restartImport} />
        <Card>
          <ListSkeleton rowCount={6} />
        </Card>
      </ImportLayout>
    );
  }
  return (
    <ImportLayout stage="upload">
      {opening.isError && (
        <FileErrorNotice
          fileName={opening.variables.name}
          error={opening.error}
          onRetry={() => openFile(opening.variables)}
        />
      )}
      <FileDropzone onChoose={openFile} />
      <FileGuide />
    </ImportLayout>
  );
}
