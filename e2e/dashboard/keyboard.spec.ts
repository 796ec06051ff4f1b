import type { Locator, Page } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  expect,
  generateEmail,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { getDetailPanel } from './helpers';

async function activateByKeyboard(control: Locator) {
  const { keyboard } = control.page();
  await control.waitFor();
  while (!(await control.evaluate((element) => element === document.activeElement))) {
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
}

async function openDetailByKeyboard(page: Page) {
  const company = await createCompany();
  await createAuthorization({ company });
  await signInToDashboard(page, company.admin);
  await activateByKeyboard(page.getByRole('link', { name: 'Maya Okafor' }));
  await expect(getDetailPanel(page)).toBeFocused();
}

test('an authorization can be issued by keyboard alone', async ({ page }) => {
  await signInToDashboard(page, (await createCompany()).admin);
  await activateByKeyboard(page.getByRole('button', { name: 'Issue authorization' }));
  await expect(page.getByLabel('Full name')).toBeFocused();

  for (const text of ['Maya Okafor', generateEmail(), 'Installer']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await activateByKeyboard(page.getByRole('button', { name: 'Issue and email' }));

  await expect(page.getByText('Issued to Maya Okafor as Installer')).toBeVisible();
});

test('an authorization can be revoked by keyboard alone', async ({ page }) => {
  await openDetailByKeyboard(page);

  await activateByKeyboard(page.getByRole('button', { name: 'Revoke' }));
  await expect(page.getByLabel('Reason')).toBeFocused();
  await activateByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Revoke' }));

  await expect(getDetailPanel(page)).toContainText('Revoked by');
  await expect(getDetailPanel(page)).toBeFocused();
});

test('Escape closes the detail panel and returns the focus to its row', async ({ page }) => {
  await openDetailByKeyboard(page);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('link', { name: 'Maya Okafor' })).toBeFocused();
});

test('Escape closes a dialog and returns the focus to its button', async ({ page }) => {
  await openDetailByKeyboard(page);
  const revokeButton = getDetailPanel(page).getByRole('button', { name: 'Revoke' });
  await activateByKeyboard(revokeButton);
  await expect(page.getByLabel('Reason')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(revokeButton).toBeFocused();
});
