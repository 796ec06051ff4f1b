import { describe, expect, it } from 'vitest';
import { createAuthorization, ONE_MINUTE_AGO } from '../support/index.ts';
import {
  ANN,
  createCsv,
  importFile,
  listRowValues,
  previewFile,
  readFixture,
} from './importRequests.ts';

function createAnnAuthorization(options) {
  return createAuthorization({ repEmail: 'ann@example.test', role: 'INSTALLER', ...options });
}

async function importAnn(options) {
  return (await importFile(createCsv(ANN), options)).body.rows[0].row_status;
}

describe('a row', () => {
  it('has its number, status and reason', async () => {
    const response = await previewFile(readFixture('row-errors.csv'));

    expect(response.body.rows).toMatchObject([
      { row_number: 2, row_status: 'valid' },
      { row_number: 3, row_status: 'duplicate', duplicate_of_row: 2 },
      { row_number: 4, row_status: 'invalid', field_errors: { rep_email: 'invalid' } },
      { row_number: 5, row_status: 'invalid', field_errors: { role: 'required' } },
      { row_number: 6, row_status: 'invalid', field_errors: { expires_at: 'in_past' } },
    ]);
  });

  it.each([
    ['Ann Lee', { rep_email: 'required', role: 'required' }],
    [`A,ann@example.test,${'x'.repeat(61)}`, { rep_name: 'too_short', role: 'too_long' }],
    [`\u202E${ANN}`, { rep_name: 'forbidden_characters' }],
    ['Ann #NV,ann@example.test,#¡REF!', { rep_name: 'invalid', role: 'invalid' }],
    ['NULL,ann@example.test,--', { rep_name: 'invalid', role: 'invalid' }],
    [`${ANN},#VALUE!`, { expires_at: 'invalid' }],
    [`${ANN},soon`, { expires_at: 'invalid' }],
    [`${ANN},,Senior`, { row: 'too_long' }],
  ])('is invalid as %j', async (line, expected) => {
    const response = await importFile(createCsv(line));

    expect(listRowValues(response, 'row_status')).toEqual(['invalid']);
    expect(listRowValues(response, 'field_errors')).toEqual([expected]);
  });

  it('is invalid with a number as its name and an honorific as its role', async () => {
    const response = await previewFile(createCsv(ANN, '10023,ben@example.test,Mr'));

    expect(response.body.rows[1].field_errors).toEqual({ rep_name: 'invalid', role: 'invalid' });
  });

  it.each(['Ann Null,ann@example.test,C# Developer', 'Dr Lee,ann@example.test,Crew #2'])(
    'is valid as %j',
    async (line) => {
      expect(listRowValues(await previewFile(createCsv(line)), 'row_status')).toEqual(['valid']);
    },
  );

  it('is skipped once its address has 20 pending or active authorizations', async () => {
    const { company } = await createAnnAuthorization();
    const lines = Array.from({ length: 20 }, (_, index) => `${ANN} ${index}`);

    const response = await importFile(createCsv(...lines), { company });

    expect(listRowValues(response, 'row_status').slice(-2)).toEqual([
      'issued',
      'authorization_limit',
    ]);
  });

  it('is not a duplicate of an invalid row', async () => {
    const response = await previewFile(createCsv(`${ANN},soon`, ANN));

    expect(listRowValues(response, 'row_status')).toEqual(['invalid', 'valid']);
  });
});

describe('an earlier authorization', () => {
  it.each([
    ['pending', 'duplicate'],
    ['active', 'duplicate'],
    ['revoked', 'previously_revoked'],
    ['expired', 'issued'],
    ['rejected', 'issued'],
  ])('that is %s makes the row %s', async (status, expected) => {
    const { company } = await createAnnAuthorization({ status });

    expect(await importAnn({ company })).toBe(expected);
  });

  it.each([
    ['active', 'issued'],
    ['revoked', 'previously_revoked'],
  ])('that is %s in another role makes the row %s', async (status, expected) => {
    const { company } = await createAnnAuthorization({ status, role: 'Surveyor' });

    expect(await importAnn({ company })).toBe(expected);
  });

  it.each(['active', 'revoked'])('that is %s at another company has no effect', async (status) => {
    await createAnnAuthorization({ status });

    expect(await importAnn()).toBe('issued');
  });
});

describe('a revocation', () => {
  it.each([
    [true, 'issued'],
    [false, 'previously_revoked'],
  ])('with include_revoked=%s makes the row %s', async (include_revoked, expected) => {
    const { company } = await createAnnAuthorization({ status: 'revoked' });

    expect(await importAnn({ company, include_revoked })).toBe(expected);
  });

  it('is ignored for a row in included_row_numbers', async () => {
    const { company } = await createAnnAuthorization({ status: 'revoked' });

    expect(await importAnn({ company, included_row_numbers: '2' })).toBe('issued');
  });

  it('has no effect after a later authorization in the same role', async () => {
    const { company } = await createAnnAuthorization({ status: 'revoked' });
    await createAnnAuthorization({ company, status: 'rejected', issuedAt: ONE_MINUTE_AGO });

    expect(await importAnn({ company })).toBe('issued');
  });

  it('still blocks its role after a later authorization in another role', async () => {
    const { company } = await createAnnAuthorization({ status: 'revoked' });
    await createAnnAuthorization({ company, role: 'Surveyor', issuedAt: ONE_MINUTE_AGO });

    expect(await importAnn({ company })).toBe('previously_revoked');
  });
});
