import path from 'node:path';

import type { Page } from '@playwright/test';

import { signInToDashboard } from './dashboard';
import { createCompany, type Company } from './factories/companies';
import { generateDomain } from './randomValues';

export const IMPORTS_URL = '**/company/imports';

/** The signature of the container format of an .xls workbook. */
export const WORKBOOK_BYTES = Buffer.from('d0cf11e0a1b11ae1', 'hex');

/** Łucja Wąsik, as Excel saves her name on a Polish Windows. */
export const WINDOWS_1250_LIST = Buffer.from(
  'Name,Email,Role\n\xA3ucja W\xB9sik,lucja@depot.example,Monter',
  'latin1',
);

export function createStaffList(...lines: string[]): string {
  return ['Name,Email,Role,Expires', ...lines].join('\n');
}

export function generateStaffList(rowCount: number): string {
  const domain = generateDomain();
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Person ${index + 1},person${index + 1}@${domain},Installer,2045-03-25`,
  );
  return createStaffList(...lines);
}

export async function openImportPage(page: Page, company?: Company): Promise<void> {
  const { admin } = company ?? (await createCompany());
  await signInToDashboard(page, admin, '/authorizations/import');
}

export async function chooseStaffList(
  page: Page,
  content: string | Buffer,
  name: string = 'staff.csv',
): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('Staff list file').setInputFiles(file);
}

export async function chooseWorkbook(page: Page, fileName: string): Promise<void> {
  const filePath = path.join(__dirname, 'workbooks', fileName);
  await page.getByLabel('Staff list file').setInputFiles(filePath);
}

/** Names the columns of the workbooks whose German headings Sentby does not know. */
export async function chooseGermanColumns(page: Page): Promise<void> {
  await page.getByLabel('Name column').selectOption('Rufname');
  await page.getByLabel('Name column').selectOption('Rufname + Zuname');
  await page.getByLabel('Role column').selectOption('Tätigkeit');
  await page.getByLabel('Expiry column').selectOption('Befristet bis');
}
