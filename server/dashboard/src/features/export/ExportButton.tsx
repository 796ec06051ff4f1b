import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DownloadButton } from '../../components/DownloadButton';
import { showErrorToast } from '../../lib/toasts';
import type { Filters } from '../authorizations/table/useTableView';
import { downloadExport } from './exportService';

interface ExportButtonProps {
  filters: Filters;
  isDisabled: boolean;
}

export function ExportButton({ filters, isDisabled }: ExportButtonProps): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: downloadExport,
    onError: showErrorToast,
  });
  return (
    <DownloadButton
      label="Export"
      disabled={isDisabled}
      loading={isPending}
      onClick={() => mutate(filters)}
    />
  );
}
