import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
  VIEWPORTS,
} from '@/e2e/support';
import { downloadTextFile } from '@/e2e/support/downloads';

import { clickButton, getDateInDays, getRowNames } from './helpers';

test.describe('with two of three people expiring soon', () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany();
    for (const [name, expiresAt] of [
      ['Carla Diaz', getDateInDays(3)],
      ['Amir Khan', getDateInDays(9)],
      ['Bea Lund', undefined],
    ] as const) {
      await createAuthorization({ company, status: 'pending', name, expiresAt });
    }
    await signInToDashboard(page, company.admin);
  });

  test('only filters with matches are offered', async ({ page }) => {
    const filters = page.getByRole('group', { name: 'Needs attention' });

    await expect(filters.getByRole('button')).toHaveText(['Expiring soon 2']);
  });

  test('"Expiring soon" lists the earliest expiry first', async ({ page }) => {
    await clickButton(page, 'Expiring soon 2');

    await expect(getRowNames(page)).toHaveText(['Carla Diaz', 'Amir Khan']);
  });

  test('a filter survives a reload', async ({ page }) => {
    await clickButton(page, 'Expiring soon 2');

    await page.reload();

    await expect(page.getByRole('button', { pressed: true })).toHaveText('Expiring soon 2');
  });

  test('the export follows the filter', async ({ page }) => {
    await clickButton(page, 'Expiring soon 2');

    const { text } = await downloadTextFile(page, 'Export');

    expect(text).toContain('Amir Khan');
    expect(text).not.toContain('Bea Lund');
  });

  test('a column header sorts by that column', async ({ page }) => {
    await clickButton(page, 'Representative');

    await expect(getRowNames(page)).toHaveText(['Amir Khan', 'Bea Lund', 'Carla Diaz']);
  });

  test('the header of the sorted column reverses the order', async ({ page }) => {
    await clickButton(page, 'Issued');

    await expect(getRowNames(page)).toHaveText(['Carla Diaz', 'Amir Khan', 'Bea Lund']);
  });

  test('a narrow window sorts from a menu', async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.smallPhone);

    await clickButton(page, 'Sort');
    await page.getByRole('menuitem', { name: 'Latest expiry first' }).click();

    await expect(getRowNames(page)).toHaveText(['Bea Lund', 'Amir Khan', 'Carla Diaz']);
  });
});

test('"Reported" lists a reported card and one checked after it ended', async ({
  page,
  request,
}) => {
  const company = await createCompany();
  const reported = await createAuthorization({ company, status: 'pending', name: 'Amir Khan' });
  const revoked = await createAuthorization({ company, status: 'revoked', name: 'Bea Lund' });
  await createAuthorization({ company, status: 'revoked', name: 'Carla Diaz' });
  await request.post(`/verify/${reported.public_id}/reports`, { data: { reason: 'misconduct' } });
  await request.get(`/verify/${revoked.public_id}`);
  await signInToDashboard(page, company.admin);

  await clickButton(page, 'Reported 2');

  await expect(getRowNames(page)).toHaveText(['Bea Lund', 'Amir Khan']);
});

test('"No photo" lists the active people who show initials', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, name: 'Amir Khan' });
  await createAuthorization({ company, representative: await createAccount({ photo: 'maya' }) });
  await createAuthorization({ company, status: 'pending', name: 'Bea Lund' });
  await signInToDashboard(page, company.admin);

  await clickButton(page, 'No photo 1');

  await expect(getRowNames(page)).toHaveText(['Amir Khan']);
});

test.describe('on the second page, sorted by name', () => {
  test.beforeEach(async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/authorizations?sort=rep_name');
    await clickButton(page, 'Next page');
    await page.getByText(/^26–/).waitFor();
  });

  test('a reload shows the same rows', async ({ page }) => {
    const names = await getRowNames(page).allTextContents();

    await page.reload();

    await expect(getRowNames(page)).toHaveText(names);
  });

  test('Back from another screen shows the same rows', async ({ page }) => {
    const names = await getRowNames(page).allTextContents();
    await page.getByRole('link', { name: 'Admins' }).click();
    await page.waitForURL(/admins/);

    await page.goBack();

    await expect(getRowNames(page)).toHaveText(names);
  });
});
