import type { Page } from '@playwright/test';

import { getLogoPath } from '@/dev/images';
import {
  createAccount,
  createCompany,
  expect,
  getUrl,
  signInToDashboard,
  test,
  type CompanyOptions,
} from '@/e2e/support';

import { clickButton, clickDialogButton } from './helpers';

async function openProfile(page: Page, options?: CompanyOptions) {
  const company = await createCompany(options);
  await signInToDashboard(page, company.admin, '/company');
  return company;
}

async function removeCompany(page: Page, typedName: string) {
  await clickButton(page, 'Remove company');
  await page.getByLabel(/^Type .+ to confirm$/).fill(typedName);
  await clickDialogButton(page, 'Remove company');
}

test('creating a company leads to the first authorization', async ({ page }) => {
  await signInToDashboard(page, await createAccount());

  await page.getByLabel('Company name').fill('Harbor Fiber');
  await clickButton(page, 'Create company');

  await expect(page.getByRole('button', { name: 'Issue your first authorization' })).toBeVisible();
});

test('the preview follows unsaved input', async ({ page }) => {
  await openProfile(page);

  await page.getByLabel('Company name').fill('Harbor Fiber');

  await expect(page.getByRole('figure')).toContainText('Authorized by Harbor Fiber');
});

test('the description counts its characters', async ({ page }) => {
  await openProfile(page);

  await page.getByLabel('Description').fill('Broadband');

  await expect(page.getByLabel('Description')).toHaveAccessibleDescription(/9 \/ 500/);
});

test('a website without a scheme is saved with https', async ({ page }) => {
  await openProfile(page);

  await page.getByLabel('Website (optional)').fill('harbor.example');
  await clickButton(page, 'Save changes');

  await expect(page.getByLabel('Website (optional)')).toHaveValue(/^https:\/\/harbor\.example/);
});

test('a javascript: website is refused at its field', async ({ page }) => {
  await openProfile(page);

  await page.getByLabel('Website (optional)').fill('javascript:alert(1)');
  await clickButton(page, 'Save changes');

  await expect(page.getByLabel('Website (optional)')).toHaveAccessibleDescription(
    /Enter a web address/,
  );
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await openProfile(page);
  await page.getByLabel('Company name').fill('Harbor Fiber');

  await page.getByRole('link', { name: 'Admins' }).click();
  await clickDialogButton(page, 'Keep editing');

  await expect(page.getByLabel('Company name')).toHaveValue('Harbor Fiber');
});

test('a chosen logo appears in the preview', async ({ page }) => {
  await openProfile(page, { logo: null });

  await page.getByLabel('Logo file').setInputFiles(getLogoPath('cedar'));

  await expect(page.getByRole('figure').getByRole('img', { name: 'Energy logo' })).toBeVisible();
});

test('initials replace a removed logo', async ({ page }) => {
  await openProfile(page);

  await clickButton(page, 'Remove logo');

  await expect(page.getByRole('figure').getByText('NE', { exact: true })).toBeVisible();
});

for (const { problem, byteCount, expected } of [
  { problem: 'corrupt', byteCount: 100, expected: 'isn’t a PNG or JPEG' },
  { problem: 'too large', byteCount: 2_000_000, expected: 'over 1 MB' },
]) {
  test(`a logo that is ${problem} is refused`, async ({ page }) => {
    await openProfile(page);

    await page
      .getByLabel('Logo file')
      .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.alloc(byteCount) });

    await expect(page.getByRole('alert')).toContainText(expected);
  });
}

test('the check link can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openProfile(page);

  await clickButton(page, 'Copy Check link');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(getUrl('server', '/check'));
});

test('removing the company is refused with another name typed', async ({ page }) => {
  await openProfile(page);

  await removeCompany(page, 'Northgate');

  await expect(page.getByRole('alert')).toContainText('doesn’t match');
});

test('removing the company returns to company setup', async ({ page }) => {
  const { name } = await openProfile(page);

  await removeCompany(page, name);

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});
