import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/index.ts';
import {
  ANN,
  BEN,
  countAuthorizations,
  createCsv,
  generateCsv,
  importFile,
  listRowValues,
  previewFile,
  readFixture,
} from './importRequests.ts';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

it.each([
  ['an empty file', '', 400, { code: 'empty_file' }],
  ['a header without rows', createCsv(',,,'), 400, { code: 'empty_file' }],
  [
    'an unclosed quote',
    createCsv(ANN, `"${BEN}`, ANN),
    400,
    { code: 'malformed_csv', details: { row_number: 3 } },
  ],
  [
    'a stray quote that a later quoted value closes',
    createCsv(`"${ANN}`, BEN, 'Cy Ong,cy@example.test,"Fitter, Senior"'),
    400,
    { code: 'malformed_csv', details: { row_number: 2 } },
  ],
  ['5 MB of malformed quotes', createCsv('"a"b'.repeat(1_300_000)), 400, { code: 'malformed_csv' }],
  ['ambiguous dates', readFixture('ambiguous-dates.csv'), 400, { code: 'ambiguous_date_order' }],
  ['an .xlsx workbook', readFixture('workbook.xlsx'), 415, { code: 'unsupported_spreadsheet' }],
  ['10,001 rows', generateCsv(10_001), 413, { code: 'too_many_rows', details: { limit: 10_000 } }],
  [
    'a row below 100,000 empty ones',
    createCsv(ANN, '\n'.repeat(100_000), BEN),
    413,
    { code: 'too_many_rows' },
  ],
  [
    '5 MB of rows with only a comma',
    createCsv(',\n'.repeat(2_600_000)),
    413,
    { code: 'too_many_rows' },
  ],
  [
    'more than 5 MB',
    createCsv(ANN).padEnd(FIVE_MEGABYTES + 1),
    413,
    { code: 'payload_too_large', details: { limit: FIVE_MEGABYTES } },
  ],
  [
    'more rows than the daily limit',
    generateCsv(501),
    429,
    { code: 'daily_email_limit', details: { limit: 500, remaining: 500 } },
  ],
])('refuses %s and issues nothing', async (_description, content, status, body) => {
  const company = await createCompany();

  const response = await importFile(content, { company });

  expect(response.status).toBe(status);
  expect(response.body).toMatchObject(body);
  expect(await countAuthorizations(company)).toBe(0);
});

it.each([
  ['day_first', '2035-04-03T23:59:59.999Z'],
  ['month_first', '2035-03-04T23:59:59.999Z'],
])('accepts ambiguous dates with date_order=%s', async (date_order, expected) => {
  const response = await previewFile(readFixture('ambiguous-dates.csv'), { date_order });

  expect(listRowValues(response, 'expires_at')).toEqual([expected]);
});

it.each([
  ['time_zone', 'unknown'],
  ['dry_run', 'unknown'],
  ['date_order', 'unknown'],
  ['include_revoked', 'unknown'],
  ['encoding', 'base64'],
  ['column_mapping', '{'],
  ['column_mapping', '{"phone":[0]}'],
  ['column_mapping', '{"name":[4]}'],
  ['status_meanings', '{}'],
  ['row_numbers', '2,three'],
])('refuses %s=%s', async (field, value) => {
  const response = await previewFile(createCsv(ANN), { [field]: value });

  expect(response.body.field_errors).toEqual({ [field]: 'invalid' });
});

it('refuses allow_incomplete outside a dry run', async () => {
  const response = await importFile(readFixture('ambiguous-dates.csv'), { allow_incomplete: true });

  expect(response.body.field_errors).toEqual({ allow_incomplete: 'invalid' });
});

describe('the daily limit', () => {
  it('is reported with the review of a file that exceeds it', async () => {
    const response = await previewFile(generateCsv(600));

    expect(response.body.rows).toHaveLength(600);
    expect(response.body.daily_email_limit).toEqual({ limit: 500, remaining: 500 });
  });

  it('counts only the rows in row_numbers', async () => {
    const response = await importFile(generateCsv(600), { row_numbers: '2,3' });

    expect(response.body.daily_email_limit.remaining).toBe(498);
  });

  it('does not count skipped rows', async () => {
    const company = await createCompany();
    await importFile(generateCsv(300), { company });

    await importFile(generateCsv(500), { company });

    expect(await countAuthorizations(company)).toBe(500);
  });
});
