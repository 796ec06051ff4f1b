import { text as readText } from 'node:stream/consumers';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { exportAuthorizations } from '../../src/features/import-export/export/export.ts';
import { previewFile } from '../imports/importRequests.ts';
import {
  context,
  createAuthorization,
  createAuthorizations,
  createCompany,
  NOW,
  requestAs,
} from '../support/index.ts';

function requestExport(company, query = {}) {
  return requestAs(company.admin).get('/company/export').query(query);
}

async function exportColumn(company, columnName, query) {
  const { text } = await requestExport(company, query);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map(
    (row) => row[columnName],
  );
}

describe('GET /company/export', () => {
  it('sends a CSV attachment', async () => {
    const response = await requestExport(await createCompany());

    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringMatching(/^attachment; filename="?authorizations\.csv/),
    });
  });

  it('writes a byte order mark, a header and the values, with times in time_zone', async () => {
    const { company, publicId } = await createAuthorization({
      repName: 'Zoë O’Neil',
      repEmail: 'zoe@example.test',
      role: 'Installer, Senior',
      expiresAt: new Date('2035-03-26T03:59:59.999Z'),
    });

    const response = await requestExport(company, { time_zone: 'America/New_York' });

    expect(response.text.split('\r\n')).toEqual([
      '\uFEFFName,Email,Role,Status,ID,Issued,Expires,Accepted,Revoked,Revoke reason',
      `Zoë O’Neil,zoe@example.test,"Installer, Senior",pending,${publicId},2030-06-14T08:00:00.000-04:00,2035-03-25T23:59:59.999-04:00,,,`,
      '',
    ]);
  });

  it('writes when an authorization was accepted and revoked, and why', async () => {
    const { company } = await createAuthorization({
      status: 'revoked',
      respondedAt: new Date('2030-06-14T13:00:00Z'),
      revokedAt: new Date('2030-06-15T09:30:00Z'),
      revokeReason: '=Left,\nin June',
    });

    const response = await requestExport(company);

    expect(response.text).toContain(
      `,2030-06-14T13:00:00.000Z,2030-06-15T09:30:00.000Z,"'=Left,\nin June"\r\n`,
    );
  });

  it('leaves Accepted empty for a rejected authorization', async () => {
    const { company } = await createAuthorization({ status: 'rejected', respondedAt: NOW });

    expect(await exportColumn(company, 'Accepted')).toEqual(['']);
  });

  it.each([
    ['2035-03-25T00:59:00Z', '2035-03-25T01:59:00.000+01:00'],
    ['2035-03-25T01:00:00Z', '2035-03-25T03:00:00.000+02:00'],
  ])('writes %s as %s on the day that the offset changes', async (time, expected) => {
    const { company } = await createAuthorization({ expiresAt: new Date(time) });

    const times = await exportColumn(company, 'Expires', { time_zone: 'Europe/Berlin' });

    expect(times).toEqual([expected]);
  });

  it('applies filter', async () => {
    const { company, publicId } = await createAuthorization({ emailStatus: 'failed' });
    await createAuthorization({ company });

    expect(await exportColumn(company, 'ID', { filter: 'email_failed' })).toEqual([publicId]);
  });

  it('applies the status filter and the search', async () => {
    const { company, publicId } = await createAuthorization({
      status: 'expired',
      repName: 'Ann Lee',
    });
    await createAuthorization({ company, status: 'active', repName: 'Ann Lee' });
    await createAuthorization({ company, status: 'expired', repName: 'Ben Ode' });

    const ids = await exportColumn(company, 'ID', { status: 'expired', search: 'ann lee' });

    expect(ids).toEqual([publicId]);
  });

  it("omits other companies' authorizations", async () => {
    const { company, publicId } = await createAuthorization();
    await createAuthorization();

    expect(await exportColumn(company, 'ID')).toEqual([publicId]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s as text', async (repName) => {
    const { company } = await createAuthorization({ repName });

    expect(await exportColumn(company, 'Name')).toEqual([`'${repName}`]);
  });

  it('lists each row once when pages share an issue time', async () => {
    const company = await createCompany();
    const authorizations = await createAuthorizations(1200, { company });

    const ids = await exportColumn(company, 'ID');

    expect(ids.sort()).toEqual(authorizations.map(({ publicId }) => publicId).sort());
  });
});

it('reads later pages only when the consumer asks for them', async () => {
  const company = await createCompany();
  await createAuthorizations(1200, { company });
  const chunks = await exportAuthorizations(context, company.id, { time_zone: 'UTC' });

  await requestAs(company.admin).delete('/company');

  const text = await readText(chunks);
  expect(text.match(/AU-/g).length).toBeLessThan(1200);
});

describe('an exported file', () => {
  it.each([
    ['active', 'valid'],
    ['pending', 'valid'],
    ['expired', 'invalid'],
    ['revoked', 'inactive_employee'],
    ['rejected', 'inactive_employee'],
  ])('imports an authorization that is %s as %s', async (status, row_status) => {
    const { company } = await createAuthorization({ status });
    const { text } = await requestExport(company);

    const response = await previewFile(text);

    expect(response.body.rows).toMatchObject([{ row_status }]);
  });

  it.each([
    ['Zoë "Z" O’Neil', "o'neil@example.test", 'Installer, Senior; North', null],
    ['佐々木 美咲', 'misaki@example.test', 'فنية صيانة', '2035-04-03T21:59:59.999Z'],
    ['=A1+1', '+tag@example.test', '@home', '2035-04-03T04:00:00.000Z'],
    ["'=A1+1", "'-tag@example.test", "'Quoted'", '2035-11-04T06:30:00.001Z'],
  ])(
    'imports with the values of %s in another time zone',
    async (rep_name, rep_email, role, expires_at) => {
      const expiresAt = expires_at && new Date(expires_at);
      const { company } = await createAuthorization({
        repName: rep_name,
        repEmail: rep_email,
        role,
        expiresAt,
      });
      const { text } = await requestExport(company, { time_zone: 'America/New_York' });

      const response = await previewFile(text, { time_zone: 'Asia/Tokyo' });

      expect(response.body.rows).toMatchObject([
        { rep_name, rep_email, role, expires_at, row_status: 'valid' },
      ]);
    },
  );
});
