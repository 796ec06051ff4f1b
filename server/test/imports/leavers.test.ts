import { describe, expect, it } from 'vitest';
import { createAuthorization, NOW } from '../support/index.ts';
import { ANN, BEN, importFile, listRowValues, previewFile } from './importRequests.ts';

async function importAnn(headings, values, options) {
  const response = await importFile(`name,email,role,${headings}\n${ANN},${values}`, options);
  return response.body.rows[0];
}

describe('a status', () => {
  it.each([
    ['Employment Status', 'Terminated - Voluntary', 'inactive_employee'],
    ['status', 'DEPROVISIONED', 'inactive_employee'],
    ['Active?', 'N', 'inactive_employee'],
    ['Block credential', 'True', 'inactive_employee'],
    ['Status,Enabled', 'Active,FALSE', 'inactive_employee'],
    ['Login disabled', 'Yes', 'inactive_employee'],
    ['is_suspended', 'true', 'inactive_employee'],
    ['deleted', 'true', 'inactive_employee'],
    ['Former employee', 'Yes', 'inactive_employee'],
    ['Payroll status', 'Resigned', 'inactive_employee'],
    ['Account type', 'Deactivated', 'inactive_employee'],
    ['Employment Status', 'Full-Time', 'issued'],
    ['Status', 'Ａctive.', 'issued'],
    ['IsActive', '1', 'issued'],
    ['Terminated', 'No', 'issued'],
    ['Marital Status', 'Separated', 'issued'],
    ['Employee Pension Status', 'Inactive', 'issued'],
    ['Status (visa)', 'Revoked', 'issued'],
    ['Manager status', 'Terminated', 'issued'],
  ])('under %j of %j makes the row %s', async (headings, values, expected) => {
    expect((await importAnn(headings, values)).row_status).toBe(expected);
  });

  it('is found by its values under an unknown heading', async () => {
    const response = await previewFile(`name,email,role,Lifecycle\n${ANN},Active\n${BEN},Resigned`);

    expect(listRowValues(response, 'row_status')).toEqual(['valid', 'inactive_employee']);
  });

  it('is found under an unknown heading when the leavers come last', async () => {
    const content = `name,email,role,Lifecycle\n${`${ANN},Active\n`.repeat(150)}${BEN},Resigned`;

    expect(listRowValues(await previewFile(content), 'row_status').at(-1)).toBe(
      'inactive_employee',
    );
  });

  it('is unknown when neither its heading nor its value is about employment', async () => {
    expect((await importAnn('Fuel card', 'Blocked')).exclusion_reason).toBe('unknown_status');
  });

  it('is listed once in any case, with its meaning and row count', async () => {
    const lines = ['Active', 'ACTIVE', 'Left', 'Ausgeschieden'].map((value) => `${ANN},${value}`);

    const response = await previewFile(['name,email,role,status', ...lines].join('\n'));

    expect(response.body.status_values).toEqual([
      { column: 3, value: 'Active', meaning: 'current', row_count: 2 },
      { column: 3, value: 'Left', meaning: 'left', row_count: 1 },
      { column: 3, value: 'Ausgeschieden', meaning: 'unknown', row_count: 1 },
    ]);
  });

  it('that is unknown keeps the row from being issued', async () => {
    expect(await importAnn('Status', 'Ausgeschieden')).toMatchObject({
      row_status: 'inactive_employee',
      exclusion_reason: 'unknown_status',
    });
  });

  it.each(['Elternzeit', 'Suspended'])('of %s is current by status_meanings', async (value) => {
    const status_meanings = JSON.stringify([{ column: 3, value, meaning: 'current' }]);

    expect((await importAnn('Status', value, { status_meanings })).row_status).toBe('issued');
  });
});

describe('a leaving date', () => {
  it.each([
    'Leaving date',
    'Terminated',
    'Austrittsdatum',
    'Termination Date - All',
    'Last day of employment',
    'Last Working Date',
    'Date of Exit',
    'End of employment',
    'Work End Date',
    'terminated_at',
    'Deactivated date (UTC)',
  ])('in the past under %j makes the row inactive_employee', async (heading) => {
    expect(await importAnn(heading, '31.05.2024')).toMatchObject({
      row_status: 'inactive_employee',
      exclusion_reason: 'past_leaving_date',
    });
  });

  it.each([
    ['', '2035-03-25T23:59:59.999Z'],
    ['2036-01-31', '2035-03-25T23:59:59.999Z'],
    ['2034-01-31', '2034-01-31T23:59:59.999Z'],
  ])('in the future turns the expiry %j into %s', async (expiry, expected) => {
    const row = await importAnn('Expires,Leaving date', `${expiry},2035-03-25`);

    expect(row.expires_at).toBe(expected);
  });

  it.each([
    ['Termination date,Last working day', '2035-03-25,2024-05-31'],
    ['Expiry date,Contract end date', '2035-03-25,2024-05-31'],
    ['Last working day,Termination date', 'NULL,2024-05-31'],
    ['Last working day,Termination date', '31.12.9999,2024-05-31'],
    ['Termination date,Leaving date', '-,2024-05-31'],
  ])('is past under %j with %j', async (headings, values) => {
    expect((await importAnn(headings, values)).exclusion_reason).toBe('past_leaving_date');
  });

  it('of today lasts to the end of the day', async () => {
    const today = NOW.toISOString().slice(0, 10);

    const row = await importAnn('Leaving date', today);

    expect(row).toMatchObject({ row_status: 'issued', expires_at: `${today}T23:59:59.999Z` });
  });

  it('that is unreadable makes the row invalid', async () => {
    const row = await importAnn('Leaving date', 'last May');

    expect(row.field_errors).toEqual({ leaving_date: 'invalid' });
  });
});

it('issues to a rehired person in included_row_numbers, whatever ended their last job', async () => {
  const { company } = await createAuthorization({
    repEmail: 'ann@example.test',
    status: 'revoked',
  });

  const row = await importAnn('Status,Leaving date', 'Terminated,2024-05-31', {
    company,
    included_row_numbers: '2',
  });

  expect(row).toMatchObject({ row_status: 'issued', expires_at: null });
});
