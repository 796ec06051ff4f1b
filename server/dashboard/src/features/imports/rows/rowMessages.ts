import type { FieldErrorCode, ImportRow } from '../../../api/types';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { toExpiryValue } from '../../authorizations/expiry/expiry';
import type { ImportChange } from '../types';
import type { ReviewRow } from './reviewRows';

const FIELD_LABELS: Record<string, string> = {
  rep_name: 'name',
  rep_email: 'email address',
  role: 'role',
  expires_at: 'expiry date',
  leaving_date: 'leaving date',
};

const EXCLUSION_MESSAGES: Record<NonNullable<ImportRow['exclusion_reason']>, string> = {
  left_status: 'Their status says they have left.',
  unknown_status: 'Their status may mean they have left.',
  past_leaving_date: 'Their leaving date has passed.',
  revoked: 'Their last authorization was revoked.',
};

// A spreadsheet saves a date as its day number unless the cell is formatted as a date.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;

export function formatExpiry(expiresAt: string | null): string {
  if (!expiresAt) return 'No end date';
  return toExpiryValue(expiresAt).time ? formatDateTime(expiresAt) : formatDate(expiresAt);
}

function describeInvalidValue(row: ImportRow, field: string): string {
  const label = FIELD_LABELS[field];
  if (field === 'rep_email') return `The ${label} should look like name@company.com.`;
  if (field === 'rep_name' || field === 'role') return `This doesn’t look like a ${label}.`;
  return SERIAL_DATE_PATTERN.test(field === 'expires_at' ? row.expiry_text : row.leaving_date_text)
    ? `The ${label} is a number. Format the column as dates and save again.`
    : `We can’t read the ${label}. Write it like 2035-03-25.`;
}

function describeFieldError(row: ImportRow, field: string, code: FieldErrorCode): string {
  const subject = `The ${FIELD_LABELS[field]}`;
  switch (code) {
    case 'required':
      return field === 'rep_name' && row.rep_name
        ? 'The first name is missing.'
        : `${subject} is missing.`;
    case 'too_short':
      return `${subject} is too short.`;
    case 'too_long':
      return `${subject} is too long.`;
    case 'forbidden_characters':
      return `${subject} has hidden or unreadable characters. Type it again.`;
    case 'in_past':
      return `${subject} is in the past.`;
    default:
      return describeInvalidValue(row, field);
  }
}

export function describeChange({ authorization, new_values }: ImportChange): string[] {
  const { rep_name, role, expires_at } = new_values;
  const lines: string[] = [];
  if (rep_name) lines.push(`Name: ${authorization.rep_name} → ${rep_name}`);
  if (role) lines.push(`Role: ${authorization.role} → ${role}`);
  if (expires_at !== undefined) {
    lines.push(`Expiry: ${formatExpiry(authorization.expires_at)} → ${formatExpiry(expires_at)}`);
  }
  return lines;
}

/** Says why `row` is skipped, or would be if it were not included, in one line for each cause. */
export function listReasons(row: ReviewRow): string[] {
  switch (row.status) {
    case 'changed':
      return row.change ? describeChange(row.change) : [];
    case 'duplicate':
      return row.duplicate_of_row
        ? [`Same email and role as row ${row.duplicate_of_row}.`]
        : ['Already pending or active in this role.'];
    case 'authorization_limit':
      return ['This email has as many pending or active authorizations as it can.'];
    case 'over_daily_limit':
      return ['Import the file again tomorrow.'];
    case 'invalid':
      if (row.field_errors.row) {
        return ['This row has more values than headings. Look for an extra comma.'];
      }
      return Object.entries(row.field_errors).map(([field, code]) =>
        describeFieldError(row, field, code),
      );
    default:
      return row.exclusion_reason ? [EXCLUSION_MESSAGES[row.exclusion_reason]] : [];
  }
}
