import type { Page } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  expect,
  generateEmail,
  signInToDashboard,
  test,
  VIEWPORTS,
} from '@/e2e/support';

import { clickButton, clickDialogButton, fillIssueForm, holdRequests } from './helpers';

async function expectErrorAboveButtons(page: Page) {
  const error = await page.getByRole('dialog').getByRole('alert').boundingBox();
  const button = await page.getByRole('button', { name: 'Cancel' }).boundingBox();
  expect(error!.y + error!.height).toBeLessThan(button!.y);
}

test.describe('with typed text', () => {
  test.beforeEach(async ({ page }) => {
    await signInToDashboard(page, (await createCompany()).admin);
    await page.setViewportSize(VIEWPORTS.smallLaptop);
    await fillIssueForm(page, { email: generateEmail() });
  });

  test('"Keep editing" returns to the field and its text', async ({ page }) => {
    await page.getByLabel('Full name').press('Escape');

    await clickButton(page, 'Keep editing');

    await expect(page.getByLabel('Full name')).toBeFocused();
    await expect(page.getByLabel('Full name')).toHaveValue('Maya Okafor');
  });

  test('"Discard" closes the dialog and returns the focus to its button', async ({ page }) => {
    await clickButton(page, 'Cancel');

    await clickButton(page, 'Discard');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('button', { name: 'Issue authorization' })).toBeFocused();
  });

  test('a pending dialog cannot be closed', async ({ page }) => {
    const releaseRequests = await holdRequests(page, '/authorizations');
    await clickButton(page, 'Issue and email');
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Close' })).toBeDisabled();

    await page.keyboard.press('Escape');
    releaseRequests();

    await expect(page.getByRole('dialog')).toContainText('Issued to Maya Okafor');
  });

  test("a field's error is scrolled above the buttons in a short window", async ({ page }) => {
    await page.getByLabel('Expiry date').fill('2020-01-01');

    await page.getByLabel('Full name').press('Enter');

    await expectErrorAboveButtons(page);
  });

  test('an error appears above the buttons in a short window', async ({ page, context }) => {
    await context.setOffline(true);

    await clickButton(page, 'Issue and email');

    await expectErrorAboveButtons(page);
  });
});

test('Back does not close a pending dialog', async ({ page }) => {
  const company = await createCompany();
  const { id } = await createAuthorization({ company, status: 'pending' });
  const releaseRequests = await holdRequests(page, `/authorizations/${id}/revoke`);
  await signInToDashboard(page, company.admin);
  await page.getByRole('link', { name: 'Maya Okafor' }).click();
  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();

  await page.goBack();

  await expect(page).toHaveURL(new RegExp(id));
  await expect(page.getByRole('dialog')).toBeVisible();
  releaseRequests();
});
