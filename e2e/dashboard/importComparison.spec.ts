import { createAuthorization, createCompany, expect, test } from '@/e2e/support';
import {
  chooseGermanColumns,
  chooseStaffList,
  chooseWorkbook,
  createStaffList,
  openImportPage,
} from '@/e2e/support/staffLists';

import { clickButton, getRow } from './helpers';

test("imports a German workbook, then the next month's leavers and promotion", async ({ page }) => {
  const comparison = page.getByRole('region', { name: 'Compared with today' });
  await openImportPage(page);
  await chooseWorkbook(page, 'personal-maerz.xlsx');
  await chooseGermanColumns(page);
  await clickButton(page, 'Issue 4 authorizations');

  await clickButton(page, 'Import another file');
  await chooseWorkbook(page, 'personal-april.xlsx');
  await chooseGermanColumns(page);
  await page.getByRole('radiogroup', { name: 'Ausgeschieden' }).getByLabel('Has left').check();
  await comparison.getByLabel('Role: Technikerin → Teamleiterin').check();
  await clickButton(page, 'Apply 1 change');
  await page.getByText('1 change applied').waitFor();
  await comparison.getByLabel('Anke Köhler').check();
  await comparison.getByLabel('Uwe Brandt').check();
  await clickButton(page, 'Revoke 2 authorizations');
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await comparison.getByText('No changes, and nobody to revoke').waitFor();
  await clickButton(page, 'Issue 1 authorization');

  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(getRow(page, 'Jürgen Weiß')).toContainText('Apr 3, 2045');
  await expect(getRow(page, 'Anke Köhler')).toContainText('Revoked');
  await expect(getRow(page, 'Uwe Brandt')).toContainText('Revoked');
  await expect(getRow(page, 'Derya Yılmaz')).toContainText('Teamleiterin');
  await expect(getRow(page, 'Lena Vogt')).toContainText('Pending');
});

test('ticks no leaver in advance, and still offers them after issuing', async ({ page }) => {
  const company = await createCompany();
  const { rep_email } = await createAuthorization({ company, status: 'pending', name: 'Cy Ong' });
  await openImportPage(page, company);
  await chooseStaffList(
    page,
    `Name,Email,Role,Status\nCy Ong,${rep_email},Fitter,Terminated\nAnn Lee,ann@depot.example,Fitter,Active`,
  );

  await clickButton(page, 'Issue 1 authorization');

  await expect(page.getByText('1 authorization issued')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Cy Ong' })).not.toBeChecked();
});

test('issues a new role beside the old one only on request', async ({ page }) => {
  const company = await createCompany();
  const { rep_email } = await createAuthorization({ company, status: 'pending', name: 'Cy Ong' });
  await openImportPage(page, company);
  await chooseStaffList(page, createStaffList(`Cy Ong,${rep_email},First Aider`));
  await expect(page.getByRole('button', { name: 'Nothing to issue' })).toBeDisabled();

  await page.getByLabel('Issue as a second role').check();
  await clickButton(page, 'Issue 1 authorization');

  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(getRow(page, 'Cy Ong')).toHaveCount(2);
});
