import { describe, expect, it } from 'vitest';
import { listRowValues, previewFile, readFixture } from './importRequests.ts';

const MARCH_25 = '2035-03-25T23:59:59.999Z';
const NORA = {
  rep_name: 'Nora Quill',
  rep_email: 'nora@larch.example',
  role: 'Installer',
  expires_at: null,
  row_status: 'valid',
};
const TOM = { ...NORA, rep_name: 'Tom Ashby', rep_email: 'tom@larch.example' };
const INACTIVE = { row_status: 'inactive_employee' };

function previewExport(fileName, fields) {
  return previewFile(readFixture(`exports/${fileName}`), fields);
}

function createInvalidRow(field) {
  return { row_status: 'invalid', field_errors: { [field]: 'invalid' } };
}

it.each([
  ['access-role-and-job-title.csv', [NORA, { ...TOM, role: 'Meter Reader' }]],
  ['adp-census.csv', [NORA]],
  ['email-idn.csv', [{ ...NORA, rep_email: 'nora@xn--mller-kva.example' }]],
  ['email-invisible-characters.csv', [NORA, TOM]],
  ['email-misplaced-dots.csv', ['rep_email', 'rep_email'].map(createInvalidRow)],
  ['employee-number.csv', [{ ...NORA, expires_at: MARCH_25 }]],
  ['entra-disabled-account.csv', [NORA, INACTIVE, { rep_name: 'Ida Wren', row_status: 'valid' }]],
  ['extra-comma.csv', [{ row_status: 'invalid', extra_cells: ['Trainee'] }]],
  ['google-contacts.csv', [NORA]],
  ['google-workspace-users.csv', [NORA, INACTIVE]],
  ['honorific-title.csv', [NORA, { ...TOM, role: 'Meter Reader' }]],
  ['microsoft-365-users.csv', [NORA]],
  ['name-and-surname.csv', [NORA]],
  ['placeholder-values.csv', ['rep_name', 'role', 'rep_name'].map(createInvalidRow)],
  [
    'terminated-status.csv',
    [NORA, INACTIVE, INACTIVE, { row_status: 'valid', expires_at: MARCH_25 }],
  ],
])('reads %s', async (fileName, expected) => {
  const response = await previewExport(fileName);

  expect(response.body.rows).toMatchObject(expected);
});

it.each([
  'active-directory.csv',
  'chat-members.csv',
  'french-hr.csv',
  'identity-provider.csv',
  'uk-payroll.csv',
  'us-payroll.csv',
  'worker-report.csv',
])('finds the current person and the leaver in %s', async (fileName) => {
  const response = await previewFile(readFixture(`other-layouts/${fileName}`));

  expect(response.body.rows).toMatchObject([NORA, INACTIVE]);
});

it('finds the leaver in database-dump.csv, and leaves its status codes to the admin', async () => {
  const response = await previewFile(readFixture('other-layouts/database-dump.csv'));

  expect(listRowValues(response, 'exclusion_reason')).toEqual([
    'unknown_status',
    'past_leaving_date',
  ]);
});

it.each(['Pacific/Kiritimati', 'UTC', 'America/Los_Angeles'])(
  'reads no-expiry-sentinels.csv as no end date in %s',
  async (time_zone) => {
    const response = await previewExport('no-expiry-sentinels.csv', { time_zone });

    expect(response.body.rows).toMatchObject(
      Array(3).fill({ row_status: 'valid', expires_at: null }),
    );
  },
);

describe('year-first-two-digit.csv', () => {
  it('states the order that it used, and offers year first', async () => {
    const response = await previewExport('year-first-two-digit.csv');

    expect(response.body).toMatchObject({
      date_order: 'day_first',
      date_evidence: { is_conclusive: false, example: { year_first: '2027-06-30' } },
    });
  });

  it('is read with date_order=year_first', async () => {
    const response = await previewExport('year-first-two-digit.csv', { date_order: 'year_first' });

    expect(listRowValues(response, 'expires_at')).toEqual([
      '2027-06-30T23:59:59.999Z',
      '2027-12-31T23:59:59.999Z',
    ]);
  });
});

describe('one-date-decides.csv', () => {
  it('states the order and the row that decided it', async () => {
    const response = await previewExport('one-date-decides.csv');

    expect(response.body).toMatchObject({
      date_order: 'month_first',
      date_evidence: { is_conclusive: false, deciding_row: { row_number: 4, text: '01/13/2036' } },
    });
  });

  it('has an invalid row with date_order=day_first', async () => {
    const response = await previewExport('one-date-decides.csv', { date_order: 'day_first' });

    expect(listRowValues(response, 'row_status')).toEqual(['valid', 'valid', 'invalid']);
  });
});

describe.each([
  ['windows-1250.csv', 'Łucja Wąsik'],
  ['windows-1251.csv', 'Ирина Лескова'],
  ['gbk.csv', '林小雨'],
  ['shift-jis.csv', '森川 花子'],
  ['mac-roman.csv', 'Inés Peña'],
])('%s', (fileName, name) => {
  it('is assumed to be windows-1252', async () => {
    expect((await previewExport(fileName)).body.encoding).toBe('windows-1252');
  });

  it(`is read with the encoding of the spelling ${name}`, async () => {
    const { spellings } = (await previewExport(fileName)).body;
    const { encoding } = spellings.find(({ text }) => text === name);

    const response = await previewExport(fileName, { encoding });

    expect(response.body.rows[0]).toMatchObject({ rep_name: name, row_status: 'valid' });
  });
});
