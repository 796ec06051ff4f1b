import type { FieldErrors } from '../../../lib/errors.ts';
import { existingEmailField } from '../../../lib/fields.ts';
import { validateInput } from '../../../lib/validation.ts';
import { getExpiryErrors } from '../../authorizations/errors.ts';
import { issueSchema } from '../../authorizations/issue/schemas.ts';
import type { StaffMember } from './reading/staffList.ts';
import { canBeNameOrRole } from './reading/values.ts';
import type { ImportRow } from './schemas.ts';

function getExclusionReason(
  { employmentStatus, leavingDate }: StaffMember,
  now: Date,
): ImportRow['exclusion_reason'] {
  if (employmentStatus === 'left') return 'left_status';
  if (leavingDate instanceof Date && leavingDate <= now) return 'past_leaving_date';
  return employmentStatus === 'unknown' ? 'unknown_status' : undefined;
}

/** A future leaving date is the latest expiry. */
function getExpiry({ expiry, leavingDate }: StaffMember, now: Date): Date | null {
  if (expiry === 'unreadable') return null;
  const isLeaving = leavingDate instanceof Date && leavingDate > now;
  return isLeaving && (!expiry || leavingDate < expiry) ? leavingDate : expiry;
}

/** Finds the faults that only a file can have. */
function getFileErrors({ record, expiry, leavingDate }: StaffMember): FieldErrors {
  const errors: FieldErrors = {};
  if (record.name && !canBeNameOrRole(record.name)) errors.rep_name = 'invalid';
  if (record.isFirstNameMissing) errors.rep_name = 'required';
  if (record.role && !canBeNameOrRole(record.role)) errors.role = 'invalid';
  if (expiry === 'unreadable') errors.expires_at = 'invalid';
  if (leavingDate === 'unreadable') errors.leaving_date = 'invalid';
  if (record.extraCells.length > 0) errors.row = 'too_long';
  return errors;
}

/** Applies the issue form's rules. */
export function validateMember(member: StaffMember, now: Date): ImportRow {
  const { record } = member;
  const expiresAt = getExpiry(member, now);
  const fields = { rep_name: record.name, rep_email: record.email, role: record.role };
  const result = validateInput(issueSchema, fields);
  const fieldErrors: FieldErrors = {
    ...(result.isValid ? {} : result.fieldErrors),
    ...getExpiryErrors(expiresAt, now),
    ...getFileErrors(member),
  };
  // The comparison also finds the person of an invalid row by their normalized email.
  const { rep_name, rep_email, role } = result.isValid
    ? result.value
    : { ...fields, rep_email: existingEmailField.safeParse(record.email).data ?? record.email };

  return {
    row_number: record.rowNumber,
    rep_name,
    rep_email,
    role,
    expires_at: expiresAt,
    expiry_text: record.expiry,
    leaving_date_text: record.leavingDate,
    extra_cells: record.extraCells,
    row_status: Object.keys(fieldErrors).length > 0 ? 'invalid' : 'valid',
    exclusion_reason: getExclusionReason(member, now),
    field_errors: fieldErrors,
  };
}
