import type { Review } from '../types';

/** Says what the admin must still decide before issuing, or returns null. */
export function getOpenQuestion(review: Review): string | null {
  const { missing_fields, spellings, date_evidence, status_values, settings } = review;
  if (missing_fields[0] === 'role') return 'Choose the role column, or type one role for everyone.';
  if (missing_fields[0]) return `Choose the ${missing_fields[0]} column.`;
  if (spellings.length > 0 && !settings.encoding) return 'Choose the right spelling.';
  if (date_evidence?.is_conclusive === false && !settings.dateOrder) {
    return 'Confirm how the dates are written.';
  }
  const unknownStatus = status_values.find(({ meaning }) => meaning === 'unknown');
  return unknownStatus ? 'Decide what each status means.' : null;
}
