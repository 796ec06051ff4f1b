import type { Page } from '@playwright/test';

import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  listMail,
  readNextMail,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { clickButton, clickDialogButton, getDetailPanel } from './helpers';

async function openDetail(page: Page, options: Parameters<typeof createAuthorization>[0] = {}) {
  const company = await createCompany();
  const authorization = await createAuthorization({ company, ...options });
  await signInToDashboard(page, company.admin, `/authorizations/${authorization.id}`);
  return { ...authorization, admin: company.admin };
}

test("an active authorization shows the representative's photo", async ({ page }) => {
  await openDetail(page, { representative: await createAccount({ photo: 'maya' }) });

  await expect(page.getByRole('img', { name: 'Photo of Maya Okafor' })).toBeVisible();
});

test('the history names who issued', async ({ page }) => {
  const { admin } = await openDetail(page);

  await expect(page.getByRole('list', { name: 'History' })).toContainText(
    `Issued by ${admin.email}`,
  );
});

test("the history groups a day's checks", async ({ page, request }) => {
  const { public_id } = await openDetail(page);

  await request.get(`/verify/${public_id}`);
  await request.get(`/verify/${public_id}`);

  await expect(page.getByRole('list', { name: 'History' })).toContainText('Checked 2 times');
});

test('changing the expiry is recorded in the history', async ({ page }) => {
  await openDetail(page);

  await clickButton(page, 'Change expiry');
  await page.getByLabel('Expiry date').fill('2099-03-04');
  await page.getByLabel('Time (optional)').fill('09:30');
  await clickButton(page, 'Save expiry');

  await expect(getDetailPanel(page)).toContainText('Expiry changed to Mar 4, 2099, 9:30 AM');
});

test('"No end date" removes the expiry', async ({ page }) => {
  await openDetail(page, { expiresAt: new Date('2099-03-04') });

  await clickButton(page, 'Change expiry');
  await page.getByLabel('No end date').check();
  await clickButton(page, 'Save expiry');

  await expect(getDetailPanel(page)).toContainText('No end date');
});

test.describe('after a revocation with a reason', () => {
  async function revokeWithReason(page: Page, reason: string) {
    await clickButton(page, 'Revoke');
    await page.getByLabel('Reason').fill(reason);
    await clickDialogButton(page, 'Revoke');
  }

  test('admins see the reason', async ({ page }) => {
    await openDetail(page);

    await revokeWithReason(page, 'Left the company');

    await expect(getDetailPanel(page)).toContainText('Left the company');
  });

  test("the representative's email omits the reason", async ({ page }) => {
    const { rep_email } = await openDetail(page);

    await revokeWithReason(page, 'Left the company');

    expect((await readNextMail(rep_email, /revoked/i)).text).not.toContain('Left the company');
  });
});

test('an expiry change after a concurrent revocation shows an error', async ({ page }) => {
  const { id, admin } = await openDetail(page);
  await clickButton(page, 'Change expiry');
  await clickButton(page, 'In 1 year');
  await page.route(`/company/authorizations/${id}`, async (route) => {
    if (route.request().method() === 'PATCH') {
      await admin.client.POST('/authorizations/{id}/revoke', {
        params: { path: { id } },
        body: {},
      });
    }
    await route.continue();
  });

  await clickButton(page, 'Save expiry');

  await expect(page.getByRole('alert')).toContainText('status has just changed');
});

test('"Issue again" opens the form filled in', async ({ page }) => {
  const { rep_name, rep_email, role } = await openDetail(page, { status: 'revoked' });

  await clickButton(page, 'Issue again');

  await expect(page.getByLabel('Full name')).toHaveValue(rep_name);
  await expect(page.getByLabel('Work email')).toHaveValue(rep_email);
  await expect(page.getByRole('combobox', { name: 'Role' })).toHaveValue(role);
});

test('"Resend email" sends a second email', async ({ page }) => {
  const { rep_email } = await openDetail(page, { status: 'pending' });
  await page.getByText('We’ve emailed them').waitFor();

  await clickButton(page, 'Resend email');

  await expect.poll(() => listMail(rep_email)).toHaveLength(2);
});

test("another company's authorization is not found", async ({ page }) => {
  await openDetail(page, { company: await createCompany(), status: 'pending' });

  await expect(getDetailPanel(page)).toContainText('Authorization not found');
});
