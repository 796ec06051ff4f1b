import { describe, expect, it } from 'vitest';
import type { ImportRow } from '../src/api/types';
import { readDayAndMonth } from '../src/features/imports/review/dateOrders';
import { listReasons } from '../src/features/imports/rows/rowMessages';

const INVALID_ROW: ImportRow = {
  row_number: 3,
  rep_name: 'Ann Lee',
  rep_email: 'ann@example.test',
  role: 'Installer',
  expires_at: null,
  expiry_text: '',
  row_status: 'invalid',
  field_errors: {},
};

describe('listReasons', () => {
  it.each<[Partial<ImportRow>, RegExp]>([
    [{ row_status: 'duplicate' }, /Already pending or active/],
    [{ row_status: 'duplicate', duplicate_of_row: 2 }, /as row 2/],
    [{ field_errors: { rep_email: 'invalid' } }, /name@company\.com/],
    [{ field_errors: { expires_at: 'invalid' }, expiry_text: 'soon' }, /Write it like/],
    [{ field_errors: { expires_at: 'invalid' }, expiry_text: '49393' }, /Format the column/],
    [{ field_errors: { expires_at: 'invalid', row: 'too_long' } }, /more values than headings/],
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

describe('readDayAndMonth', () => {
  it.each([
    ['03/04/2035', 'day_first', { day: 3, month: 'April' }],
    ['3.4.35 17:00', 'month_first', { day: 4, month: 'March' }],
    ['25/03/2035', 'month_first', null],
  ] as const)('reads %s as %s', (text, dateOrder, expected) => {
    expect(readDayAndMonth(text, dateOrder)).toEqual(expected);
  });
});
