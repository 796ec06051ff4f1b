import type { ReactNode } from 'react';
import type { ImportRow } from '../../../api/types';
import { DownloadButton } from '../../../components/DownloadButton';
import { downloadSkippedRows } from '../csvDownloads';

interface SkippedRowsButtonProps {
  fileName: string;
  rows: ImportRow[];
}

export function SkippedRowsButton({ fileName, rows }: SkippedRowsButtonProps): ReactNode {
  return (
    <DownloadButton
      label="Download skipped rows"
      onClick={() => downloadSkippedRows(fileName, rows)}
    />
  );
}
