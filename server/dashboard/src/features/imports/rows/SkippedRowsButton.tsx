import type { ReactNode } from 'react';
import { DownloadButton } from '../../../components/DownloadButton';
import { downloadSkippedRows } from '../csvDownloads';
import type { ReviewRow } from './reviewRows';

interface SkippedRowsButtonProps {
  fileName: string;
  rows: ReviewRow[];
}

export function SkippedRowsButton({ fileName, rows }: SkippedRowsButtonProps): ReactNode {
  return (
    <DownloadButton
      label="Download skipped rows"
      onClick={() => downloadSkippedRows(fileName, rows)}
    />
  );
}
