import { getLogoPath } from '@/dev/images';
import { createAccount, expect, signInToDashboard, test } from '@/e2e/support';

import {
  openProfile,
  openSuspendedProfile,
  submitCompanyRemoval,
  SUSPENSION,
} from './companySteps';
import { clickButton, clickDialogButton } from './helpers';

const PROTECTED_NAME_MESSAGE = /ask its admins for an invitation\. Otherwise, write to \S+@\S+/;

test('creating a company leads to the first authorization', async ({ page }) => {
  await signInToDashboard(page, await createAccount());

  await page.getByLabel('Company name').fill('Harbor Fiber');
  await clickButton(page, 'Create company');

  await expect(page.getByRole('button', { name: 'Issue your first authorization' })).toBeVisible();
});

// The last name has a Cyrillic "о".
for (const name of ['Northgate Energy', 'NORTH-GATE ENERGY Ltd.', 'N\u043Erthgate Energy']) {
  test(`a new company cannot take the confirmed company's name as "${name}"`, async ({ page }) => {
    await signInToDashboard(page, await createAccount());

    await page.getByLabel('Company name').fill(name);
    await page.getByLabel('Website (optional)').fill('north-gate.example');
    await clickButton(page, 'Create company');

    await expect(page.getByLabel('Company name')).toHaveAccessibleDescription(
      PROTECTED_NAME_MESSAGE,
    );
  });
}

test("a company that confirmed its own domain cannot be renamed to a confirmed company's name", async ({
  page,
}) => {
  await openProfile(page, { isDomainVerified: true });

  await page.getByLabel('Company name').fill('Northgate Energy');
  await clickButton(page, 'Save changes');

  await expect(page.getByLabel('Company name')).toHaveAccessibleDescription(PROTECTED_NAME_MESSAGE);
});

test('text typed during a slow save is kept', async ({ page }) => {
  await openProfile(page);
  await page.route('/company', async (route) => {
    await page.getByLabel('Description').fill('Typed meanwhile');
    await route.continue();
  });

  await clickButton(page, 'Save changes');

  await page.getByText('Company profile saved').waitFor();
  await expect(page.getByLabel('Description')).toHaveValue('Typed meanwhile');
});

test('Discard restores the saved values', async ({ page }) => {
  const { name } = await openProfile(page);
  await page.getByLabel('Company name').fill('Harbor Fiber');

  await clickButton(page, 'Discard');

  await expect(page.getByLabel('Company name')).toHaveValue(name);
});

test('the preview follows unsaved input', async ({ page }) => {
  await openProfile(page);

  await page.getByLabel('Company name').fill('Harbor Fiber');

  await expect(page.getByRole('figure')).toContainText('Harbor Fiber');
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

test('removing the company is refused with another name typed', async ({ page }) => {
  await openProfile(page);

  await submitCompanyRemoval(page, 'Northgate');

  await expect(page.getByRole('alert')).toContainText('doesn’t match');
});

test("a suspended company's admin sees the reason", async ({ page }) => {
  await openSuspendedProfile(page);

  await expect(page.getByText(SUSPENSION.reason)).toBeVisible();
});

test('a suspended company offers neither saving nor removal', async ({ page }) => {
  await openSuspendedProfile(page);

  await expect(page.getByRole('button', { name: 'Save changes' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Remove company' })).toBeHidden();
});
