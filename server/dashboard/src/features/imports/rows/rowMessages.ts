import type { FieldErrorCode, ImportRow } from '../../../api/types';

const FIELD_LABELS: Record<string, string> = {
  rep_name: 'name',
  rep_email: 'email address',
  role: 'role',
  expires_at: 'expiry date',
};

// A spreadsheet saves a date as its day number unless the cell is formatted as a date.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;

function describeUnreadableDate(expiryText: string): string {
  return SERIAL_DATE_PATTERN.test(expiryText)
    ? 'The expiry date is a number. Format the column as dates and save again.'
    : 'We can’t read the expiry date. Write it like 2035-03-25.';
}

function describeFieldError(row: ImportRow, field: string, code: FieldErrorCode): string {
  const subject = `The ${FIELD_LABELS[field]}`;
  switch (code) {
    case 'required':
      return `${subject} is missing.`;
    case 'too_short':
      return `${subject} is too short.`;
    case 'too_long':
      return `${subject} is too long.`;
    case 'forbidden_characters':
      return `${subject} has hidden or unreadable characters. Type it again.`;
    case 'in_past':
      return `${subject} is in the past.`;
    default:
      return field === 'expires_at'
        ? describeUnreadableDate(row.expiry_text)
        : `${subject} should look like name@company.com.`;
  }
}

/** Says why `row` is skipped, in one or more sentences for each cause. */
export function listReasons(row: ImportRow): string[] {
  if (row.row_status === 'previously_revoked') return ['Their last authorization was revoked.'];
  if (row.duplicate_of_row) return [`Same email and role as row ${row.duplicate_of_row}.`];
  if (row.row_status === 'duplicate') return ['Already pending or active in this role.'];
  if (row.field_errors.row) {
    return ['This row has more values than headings. Look for an extra comma.'];
  }
  return Object.entries(row.field_errors).map(([field, code]) =>
    describeFieldError(row, field, code),
  );
}
