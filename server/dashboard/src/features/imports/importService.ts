import { ApiError } from '../../api/apiError';
import { api } from '../../api/client';
import { invalidateAuthorizations } from '../../api/queryClient';
import { createUpload, getData } from '../../api/request';
import type { DateOrder, ImportResult } from '../../api/types';
import { getTimeZone } from '../../lib/dates';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_ROW_COUNT = 10_000;

export interface ImportSource {
  file: File;
  dateOrder?: DateOrder;
}

export type ImportPreview = ImportSource & ImportResult;

function sendImport(
  { file, dateOrder }: ImportSource,
  options: { dry_run: boolean; include_revoked?: boolean },
): Promise<ImportResult> {
  const fields = { ...options, date_order: dateOrder, time_zone: getTimeZone() };
  return getData(api.POST('/company/imports', createUpload(file, fields)));
}

export async function previewImport({ file, dateOrder }: ImportSource): Promise<ImportPreview> {
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ApiError({ code: 'payload_too_large', message: `file has ${file.size} bytes` });
  }
  // A copy, so that what was reviewed is what is issued, even if the file changes on disk.
  const source = { file: new File([await file.arrayBuffer()], file.name), dateOrder };
  return { ...source, ...(await sendImport(source, { dry_run: true })) };
}

export async function issueImport(
  source: ImportSource & { includesRevoked: boolean },
): Promise<ImportResult> {
  const result = await sendImport(source, {
    dry_run: false,
    include_revoked: source.includesRevoked,
  });
  await invalidateAuthorizations();
  return result;
}
