import type { FieldErrors } from '../../../lib/errors.ts';
import { validateInput } from '../../../lib/validation.ts';
import { getExpiryErrors } from '../../authorizations/errors.ts';
import { issueSchema } from '../../authorizations/issue/schemas.ts';
import type { Expiry } from './expiryColumn.ts';
import type { ImportRow } from './schemas.ts';
import type { StaffRecord } from './staffList.ts';

/** Applies the issue form's rules. */
export function validateRecord(record: StaffRecord, expiry: Expiry, now: Date): ImportRow {
  const expiresAt = expiry === 'unreadable' ? null : expiry;
  const fields = { rep_name: record.name, rep_email: record.email, role: record.role };
  const result = validateInput(issueSchema, { ...fields, expires_at: expiresAt?.toISOString() });

  const fieldErrors: FieldErrors = {
    ...(result.isValid ? {} : result.fieldErrors),
    ...getExpiryErrors(expiresAt, now),
  };
  if (expiry === 'unreadable') fieldErrors.expires_at = 'invalid';
  if (record.hasExtraCells) fieldErrors.row = 'too_long';

  return {
    ...(result.isValid ? result.value : fields),
    row_number: record.rowNumber,
    expires_at: fieldErrors.expires_at === 'invalid' ? null : expiresAt,
    expiry_text: record.expiry,
    row_status: Object.keys(fieldErrors).length > 0 ? 'invalid' : 'valid',
    field_errors: fieldErrors,
  };
}
