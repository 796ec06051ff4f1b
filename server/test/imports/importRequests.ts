import { readFileSync } from 'node:fs';
import { createCompany, requestAs } from '../support/index.ts';

export const HEADER = 'name,email,role,expires';
export const ANN = 'Ann Lee,ann@example.test,Installer';
export const BEN = 'Ben Ode,ben@example.test,Surveyor';

export function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

export function createCsv(...lines) {
  return [HEADER, ...lines].join('\n');
}

export function generateCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `Ann,${index}@example.test,Fitter`);
  return createCsv(...lines);
}

/** Sends a dry run, as the admin of a new company unless `company` is given. */
export async function previewFile(content, { company, ...fields } = {}) {
  const { admin } = company ?? (await createCompany());
  return requestAs(admin)
    .post('/company/imports')
    .field({ time_zone: 'UTC', dry_run: true, ...fields })
    .attach('file', Buffer.from(content), 'staff.csv');
}

export function importFile(content, options) {
  return previewFile(content, { ...options, dry_run: false });
}

export function listRowValues(response, field) {
  return response.body.rows.map((row) => row[field]);
}

export async function countAuthorizations(company) {
  return (await requestAs(company.admin).get('/company/status-counts')).body.total;
}
