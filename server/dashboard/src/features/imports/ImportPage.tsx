import { Anchor } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { FileErrorNotice } from './FileErrorNotice';
import { ImportLayout } from './ImportLayout';
import { issueImport, previewImport } from './importService';
import { ImportSummary } from './ImportSummary';
import { DateOrderQuestion } from './review/DateOrderQuestion';
import { FileCard } from './review/FileCard';
import { ImportReview } from './review/ImportReview';
import { FileDropzone } from './upload/FileDropzone';
import { FileGuide } from './upload/FileGuide';

export function ImportPage(): ReactNode {
  const preview = useMutation({ mutationFn: previewImport });
  const issue = useMutation({ mutationFn: issueImport });

  function restartImport(): void {
    preview.reset();
    issue.reset();
  }

  function checkFile(file: File): void {
    issue.reset();
    preview.mutate({ file });
  }

  if (issue.isSuccess) {
    return (
      <ImportLayout stage="summary">
        <ImportSummary
          fileName={issue.variables.file.name}
          rows={issue.data.rows}
          onRestart={restartImport}
        />
      </ImportLayout>
    );
  }
  if (preview.isSuccess) {
    return (
      <ImportLayout stage="review">
        <ImportReview
          preview={preview.data}
          isIssuing={issue.isPending}
          issueError={issue.error}
          onIssue={(includesRevoked) => issue.mutate({ ...preview.data, includesRevoked })}
          onChangeDateOrder={() => checkFile(preview.data.file)}
          onRestart={restartImport}
        />
      </ImportLayout>
    );
  }
  if (preview.isPending) {
    return (
      <ImportLayout stage="checking">
        <FileCard file={preview.variables.file} onRemove={restartImport}>
          Checking each row…
        </FileCard>
        <Card>
          <ListSkeleton rowCount={6} />
        </Card>
      </ImportLayout>
    );
  }
  if (preview.isError && hasErrorCode(preview.error, 'ambiguous_date_order')) {
    const { file } = preview.variables;
    return (
      <ImportLayout stage="dateOrder">
        <FileCard file={file} onRemove={restartImport}>
          One question first
        </FileCard>
        <DateOrderQuestion
          example={preview.error.details.value ?? ''}
          onAnswer={(dateOrder) => preview.mutate({ file, dateOrder })}
        />
      </ImportLayout>
    );
  }
  return (
    <ImportLayout stage="upload">
      {preview.isError && (
        <FileErrorNotice
          fileName={preview.variables.file.name}
          error={preview.error}
          retryHint={
            <Anchor
              component="button"
              c="inherit"
              underline="always"
              onClick={() => preview.mutate(preview.variables)}
            >
              Send the same file
            </Anchor>
          }
        />
      )}
      <FileDropzone onChoose={checkFile} />
      <FileGuide />
    </ImportLayout>
  );
}
