import { defineRoute } from '../../../http/route.ts';
import { IMPORT_LIMITS } from '../../../http/userLimits.ts';
import { importStaffList } from './import.ts';
import { importResultSchema, importSchema, MAX_FILE_BYTES } from './schemas.ts';

export const importRoutes = [
  defineRoute({
    operationId: 'importStaffList',
    summary: 'Review a CSV file and, unless dry_run is true, issue its valid rows',
    method: 'post',
    path: '/company/imports',
    access: 'admin',
    userLimits: IMPORT_LIMITS,
    body: importSchema,
    maxFileBytes: MAX_FILE_BYTES,
    response: importResultSchema,
    errors: [
      'ambiguous_date_order',
      'authorization_limit',
      'daily_email_limit',
      'empty_file',
      'malformed_csv',
      'missing_columns',
      'too_many_rows',
      'unsupported_spreadsheet',
    ],
    handle: ({ context, caller, body }) => importStaffList(context, caller, body),
  }),
];
