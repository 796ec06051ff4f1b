import {
  createAuthorization,
  createCompany,
  expect,
  generateEmail,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
  VIEWPORTS,
} from '@/e2e/support';

import { clickButton, fillIssueForm, getDetailPanel } from './helpers';

test.describe('with a filled-in form', () => {
  test.beforeEach(async ({ page }) => {
    await signInToDashboard(page, (await createCompany()).admin);
    await fillIssueForm(page, { email: generateEmail() });
  });

  test('the submit button stays visible in a short window', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 520 });

    await expect(page.getByRole('button', { name: 'Issue and email' })).toBeInViewport();
  });

  test("a date alone expires at the end of that day in the admin's time zone", async ({ page }) => {
    await page.getByLabel('Expiry date').fill('2099-03-04');
    await clickButton(page, 'Issue and email');
    await clickButton(page, 'Done');

    await page.getByRole('link', { name: 'Maya Okafor' }).click();

    await expect(getDetailPanel(page)).toContainText('Mar 4, 2099, 11:59 PM');
  });

  for (const { label, value, expected } of [
    { label: 'Full name', value: ' ', expected: /Enter their full name/ },
    { label: 'Work email', value: 'maya.example.test', expected: /like name@company.com/ },
    { label: 'Expiry date', value: '2020-01-01', expected: /in the future/ },
  ]) {
    test(`"${value}" is refused at the ${label} field`, async ({ page }) => {
      await page.getByLabel(label).fill(value);

      await clickButton(page, 'Issue and email');

      await expect(page.getByLabel(label)).toHaveAccessibleDescription(expected);
      await expect(page.getByLabel(label)).toBeFocused();
    });
  }

  test('a half-typed date is not taken for "no end date"', async ({ page }) => {
    await page.getByLabel('Expiry date').pressSequentially('0304');

    await clickButton(page, 'Issue and email');

    await expect(page.getByLabel('Expiry date')).toBeFocused();
  });

  test('Clear removes a half-typed time', async ({ page }) => {
    await clickButton(page, 'In 1 year');
    await page.getByLabel('Time (optional)').pressSequentially('09');

    await clickButton(page, 'Clear');
    await clickButton(page, 'Issue and email');

    await expect(page.getByText('Issued to Maya Okafor')).toBeVisible();
  });

  test('a failed save keeps the input', async ({ page, context }) => {
    await context.setOffline(true);

    await clickButton(page, 'Issue and email');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Can’t reach Sentby');
    await expect(page.getByLabel('Full name')).toHaveValue('Maya Okafor');
  });

  test('"Issue another" keeps the role and clears the person', async ({ page }) => {
    await clickButton(page, 'Issue and email');

    await clickButton(page, 'Issue another');

    await expect(page.getByRole('combobox', { name: 'Role' })).toHaveValue('Field Technician');
    await expect(page.getByLabel('Full name')).toHaveValue('');
  });
});

test("the role field suggests the company's roles", async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await clickButton(page, 'Issue authorization');

  await page.getByRole('combobox', { name: 'Role' }).click();
  await page.keyboard.type('meter r');

  await expect(page.getByRole('option')).toHaveText(['Meter Reader']);
});

test.describe('on a phone', () => {
  test.use({ isMobile: true, hasTouch: true });

  test('the role suggestions open inside the screen', async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.setViewportSize(VIEWPORTS.narrowBrowser);
    await page.getByRole('table').waitFor();
    await clickButton(page, 'Issue authorization');
    await page.getByLabel('Full name').fill('Maya Okafor');

    await page.getByRole('combobox', { name: 'Role' }).tap();

    await expect(page.getByRole('listbox')).toBeInViewport({ ratio: 1 });
    await expect(page.locator('html')).toHaveJSProperty(
      'scrollWidth',
      VIEWPORTS.narrowBrowser.width,
    );
  });
});

test('a duplicate links to the existing authorization', async ({ page }) => {
  const company = await createCompany();
  const existing = await createAuthorization({ company, status: 'pending' });
  await signInToDashboard(page, company.admin);
  await fillIssueForm(page, { email: existing.rep_email });
  await clickButton(page, 'Issue and email');

  await page.getByRole('link', { name: 'View the existing one' }).click();

  await expect(getDetailPanel(page)).toContainText(existing.public_id);
});

test("the limit of one person's authorizations is stated at the email field", async ({ page }) => {
  const company = await createCompany();
  const email = generateEmail();
  for (let index = 1; index <= 20; index += 1) {
    await createAuthorization({ company, status: 'pending', email, role: `Role ${index}` });
  }
  await signInToDashboard(page, company.admin);
  await fillIssueForm(page, { email });

  await clickButton(page, 'Issue and email');

  await expect(page.getByLabel('Work email')).toHaveAccessibleDescription(/already has 20/);
});
