import {
  createAuthorization,
  createCompany,
  expect,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { clickButton, clickDialogButton, createPendingAuthorizations, getRow } from './helpers';

test('selected rows are revoked after a confirmation that states the count', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 3);
  await signInToDashboard(page, company.admin, '/authorizations?status=pending');

  await page.getByLabel('Select Person 1').check();
  await page.getByLabel('Select Person 3').check();
  await clickButton(page, 'Revoke');
  await clickButton(page.getByRole('dialog', { name: 'Revoke 2 authorizations?' }), 'Revoke');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Person 2']);
});

test('selecting the page selects only open authorizations', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 2);
  await createAuthorization({ company, status: 'revoked' });
  await signInToDashboard(page, company.admin);

  await page.getByLabel('Select this page').check();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test('"Select all" covers only the matches of the search', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 3);
  await createAuthorization({ company, status: 'pending', name: 'Lena Novak' });
  await signInToDashboard(page, company.admin, '/authorizations?search=Person');

  await page.getByLabel('Select Person 1').check();
  await clickButton(page, 'Select all 3');
  await page.getByText('3 selected').waitFor();
  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');

  await expect(page.getByText('Revoked 3 authorizations')).toBeVisible();
});

test('changing a filter clears the selection', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByLabel('Select this page').check();

  await page.getByRole('tab', { name: 'Active' }).click();

  await expect(page.getByRole('region', { name: 'Selection' })).toBeHidden();
});

test('the expiry of 300 authorizations changes with one confirmation', async ({ page }) => {
  test.slow();
  const company = await createCompany();
  await createPendingAuthorizations(company, 300);
  await signInToDashboard(page, company.admin);

  await page.getByLabel('Select this page').check();
  await clickButton(page, 'Select all 300');
  await page.getByText('300 selected').waitFor();
  await clickButton(page, 'Change expiry');
  await page.getByLabel('Expiry date').fill('2099-03-04');
  await clickButton(page, 'Save expiry');

  await expect(page.getByText('Changed the expiry of 300 authorizations')).toBeVisible();
  await expect(getRow(page, 'Person 300')).toContainText('Mar 4, 2099');
});
