import { describe, expect, it } from 'vitest';
import { listReasons } from '../src/features/imports/rows/rowMessages';

const INVALID_ROW = {
  row_number: 3,
  rep_name: 'Ann Lee',
  rep_email: 'ann@example.test',
  role: 'Installer',
  expires_at: null,
  expiry_text: '',
  status: 'invalid',
  field_errors: {},
};

describe('listReasons', () => {
  it.each([
    [{ status: 'duplicate' }, /Already pending or active/],
    [{ status: 'duplicate', duplicate_of_row: 2 }, /as row 2/],
    [{ field_errors: { rep_email: 'invalid' } }, /name@company\.com/],
    [{ field_errors: { expires_at: 'invalid' }, expiry_text: 'soon' }, /Write it like/],
    [{ field_errors: { expires_at: 'invalid' }, expiry_text: '49393' }, /Format the column/],
    [{ field_errors: { expires_at: 'invalid', row: 'too_long' } }, /more values than headings/],
    [{ field_errors: { role: 'invalid' } }, /doesn’t look like a role/],
    [{ field_errors: { leaving_date: 'invalid' }, leaving_date_text: 'May' }, /the leaving date/],
    [{ status: 'inactive_employee', exclusion_reason: 'past_leaving_date' }, /has passed/],
  ])('gives one reason for %j', (changes, expected) => {
    expect(listReasons({ ...INVALID_ROW, ...changes })).toEqual([expect.stringMatching(expected)]);
  });

  it('gives a reason for each invalid field', () => {
    const reasons = listReasons({
      ...INVALID_ROW,
      field_errors: { role: 'required', expires_at: 'in_past' },
    });

    expect(reasons).toEqual(['The role is missing.', 'The expiry date is in the past.']);
  });
});
