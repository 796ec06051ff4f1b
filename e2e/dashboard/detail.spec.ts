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

import {
  clickButton,
  clickDialogButton,
  createPendingAuthorizations,
  getDetailPanel,
  getRow,
} from './helpers';

async function openDetail(page: Page, options: Parameters<typeof createAuthorization>[0] = {}) {
  const company = await createCompany();
  const authorization = await createAuthorization({ company, ...options });
  await signInToDashboard(page, company.admin, `/authorizations/${authorization.id}`);
  await getDetailPanel(page).waitFor();
  return { ...authorization, company, admin: company.admin };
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
  await page.reload();

  await expect(page.getByRole('list', { name: 'History' })).toContainText('Checked 2 times');
});

test('a check after the end is marked in the history and on the row', async ({ page, request }) => {
  const { public_id } = await openDetail(page, { status: 'revoked' });

  await request.get(`/verify/${public_id}`);
  await page.reload();

  await expect(getDetailPanel(page)).toContainText('Checked once after it ended');
  await expect(getRow(page, public_id)).toContainText('Reported');
});

test("the history gives a report's reason", async ({ page, request }) => {
  const { public_id } = await openDetail(page);

  await request.post(`/verify/${public_id}/reports`, { data: { reason: 'misconduct' } });
  await page.reload();

  await expect(getDetailPanel(page)).toContainText('Reported: “They behaved badly”');
});

test('a corrected name keeps the ID and is recorded in the history', async ({ page }) => {
  const { public_id } = await openDetail(page, { name: 'Maya Okafro' });

  await clickButton(page, 'Edit name or role');
  await page.getByLabel('Full name').fill('Maya Okafor');
  await clickButton(page, 'Save changes');

  await expect(getRow(page, public_id)).toContainText('Maya Okafor');
  await expect(getDetailPanel(page)).toContainText('from “Maya Okafro” to “Maya Okafor”');
});

test('a corrected role that duplicates another is refused at the field', async ({ page }) => {
  const { company, rep_email } = await openDetail(page, { status: 'pending' });
  await createAuthorization({ company, status: 'pending', email: rep_email, role: 'Supervisor' });
  const roleField = page.getByRole('combobox', { name: 'Role' });

  await clickButton(page, 'Edit name or role');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await roleField.fill('Supervisor');
  await roleField.press('Enter');

  await expect(roleField).toHaveAccessibleDescription(/already has a pending or active/);
});

test('saving an unchanged expiry records nothing', async ({ page }) => {
  await openDetail(page, { status: 'pending', expiresAt: new Date('2099-03-04T10:20:30Z') });

  await clickButton(page, 'Change expiry');
  await clickButton(page, 'Save expiry');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await expect(getDetailPanel(page).getByRole('listitem')).toHaveText([/^Issued/]);
});

test('revoking does not scroll the table', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 25);
  await signInToDashboard(page, company.admin);
  await page.getByRole('link', { name: 'Person 25' }).click();

  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');
  await expect(getDetailPanel(page)).toBeFocused();

  expect(await page.evaluate(() => window.scrollY)).toBe(0);
});

test('a suspended company is offered only Revoke', async ({ page }) => {
  const suspension = { reason: 'Reported as fake', support_email: 'support@example.test' };
  await page.route('/company', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), suspension } }),
  );

  await openDetail(page, { status: 'pending' });
  await page.getByLabel('Select this page').check();

  await expect(
    page.getByRole('button', { name: /^(Issue |Edit|Change|Resend|Revoke)/ }),
  ).toHaveText(['Revoke', 'Revoke']);
  await expect(page.getByRole('link', { name: 'Import' })).toBeHidden();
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

test('"Issue again" carries a future expiry over', async ({ page }) => {
  await openDetail(page, { status: 'revoked', expiresAt: new Date('2099-03-04T17:30Z') });

  await clickButton(page, 'Issue again');
  await clickButton(page, 'Issue and email');
  await page.getByText('Issued to').waitFor();

  await expect(page.getByRole('dialog')).toContainText('Mar 4, 2099, 9:30 AM');
});

test('"Issue again" asks for an expiry when the previous one has passed', async ({ page }) => {
  await openDetail(page, { status: 'expired' });

  await clickButton(page, 'Issue again');
  await clickButton(page, 'Issue and email');

  await expect(page.getByLabel('Expiry date')).toHaveAccessibleDescription(/Choose a date/);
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
