import { expect, test } from '@/e2e/support';
import { downloadTextFile } from '@/e2e/support/downloads';
import {
  chooseStaffList,
  chooseWorkbook,
  createStaffList,
  IMPORTS_URL,
  openImportPage,
  WINDOWS_1250_LIST,
} from '@/e2e/support/staffLists';

import { clickButton, getRow } from './helpers';

const ANN = 'Ann Lee,ann@depot.example,Installer';
const BEN = 'Ben Ode,ben@depot.example,Surveyor';

test.beforeEach(({ page }) => openImportPage(page));

test('issues with the date order that was chosen last', async ({ page }) => {
  await chooseStaffList(page, createStaffList(`${ANN},03/04/2045`));
  await page.getByRole('radio', { name: 'April 3, 2045 Day first' }).check();

  await page.getByRole('radio', { name: 'March 4, 2045 Month first' }).check();
  await clickButton(page, 'Issue 1 authorization');

  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(getRow(page, 'Ann Lee')).toContainText('Mar 4, 2045');
});

test('asks before one row decides the date order for the others', async ({ page }) => {
  await chooseStaffList(page, createStaffList(`${ANN},01/12/2045`, `${BEN},01/13/2046`));

  await expect(page.getByText(/Only row 3 .* month first/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Issue' })).toBeDisabled();
});

test('states a date order that the file proves, without asking', async ({ page }) => {
  await chooseStaffList(page, createStaffList(`${ANN},03/25/2045`));

  await expect(page.getByLabel('Date order')).toHaveValue('month_first');
  await expect(page.getByRole('button', { name: 'Issue' })).toBeEnabled();
});

test('issues a file that is not Unicode once its spelling is chosen', async ({ page }) => {
  await chooseStaffList(page, WINDOWS_1250_LIST);
  await expect(page.getByRole('button', { name: 'Issue' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Łucja Wąsik' }).check();
  await clickButton(page, 'Issue 1 authorization');

  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(getRow(page, 'Łucja Wąsik')).toContainText('Pending');
});

test('takes one role for everyone when the file has none', async ({ page }) => {
  await chooseStaffList(page, 'Name,Email\nAnn Lee,ann@depot.example');

  await page.getByLabel('Role for everyone').fill('Canvasser');

  await expect(getRow(page, 'Canvasser')).toContainText('Valid');
});

test('reads the chosen sheet of a workbook', async ({ page }) => {
  await chooseWorkbook(page, 'personal-maerz.xlsx');

  await page.getByLabel('Sheet').selectOption('Büro');

  await expect(getRow(page, 'Valid')).toContainText('Petra Lang');
});

test('shows the reviewed column again when a change fails', async ({ page }) => {
  await chooseStaffList(page, createStaffList(`${ANN},2045-03-25`));
  await page.getByLabel('Expiry column').waitFor();
  await page.route(IMPORTS_URL, (route) => route.abort());

  await page.getByLabel('Expiry column').selectOption('None');

  await expect(page.getByText('Can’t reach Sentby')).toBeVisible();
  await expect(page.getByLabel('Expiry column')).toHaveValue('3');
});

test('offers no Issue while a change is being checked', async ({ page }) => {
  await chooseStaffList(page, createStaffList(`${ANN},2045-03-25`));
  await page.getByLabel('Expiry column').waitFor();
  await page.route(IMPORTS_URL, () => {});

  await page.getByLabel('Expiry column').selectOption('None');

  await expect(page.getByRole('button', { name: 'Issue', exact: true })).toBeDisabled();
});

test('offers no Issue after a change could not be checked', async ({ page }) => {
  await chooseStaffList(page, `Status,Name,Email,Role\nActive,${ANN}`);
  await page.getByLabel('Status column').waitFor();
  await page.route(IMPORTS_URL, (route) => route.abort());

  await page.getByRole('radiogroup', { name: 'Active' }).getByLabel('Has left').click();

  await page.getByText('Can’t reach Sentby').waitFor();
  await expect(page.getByRole('button', { name: 'Issue', exact: true })).toBeDisabled();
});

test('skips the downloaded skipped rows again until they are corrected', async ({ page }) => {
  await chooseStaffList(page, `Status,Name,Email,Role\nTerminated,${ANN}\nActive,${BEN}, Trainee`);
  const { text } = await downloadTextFile(page, 'Download skipped rows');
  await clickButton(page, 'Choose another file');

  await chooseStaffList(page, text);

  expect(text).toContain('Trainee');
  await expect(page.getByRole('tab')).toHaveText(['All 2', 'Invalid 1', 'Has left 1']);
});
