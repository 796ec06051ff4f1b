import {
  addAdmin,
  createCompany,
  expect,
  generateEmail,
  openDashboard,
  readNextCode,
  readNextMail,
  requireSuccess,
  signInToDashboard,
  test,
  type Company,
} from '@/e2e/support';

import { openProfile, submitCompanyRemoval, submitInvitation } from './companySteps';
import { clickButton, clickDialogButton } from './helpers';

const WRONG_CODE = '000000';

function listAdmins({ admin }: Company) {
  return requireSuccess(admin.client.GET('/company/admins'));
}

test.describe("with an admin's password but not their inbox", () => {
  test('an outside address cannot be invited', async ({ page }) => {
    const company = await createCompany();
    await signInToDashboard(page, company.admin, '/admins');

    await submitInvitation(page, generateEmail('outsider'));
    await page.getByLabel('Code').fill(WRONG_CODE);

    await expect(page.getByRole('dialog')).toContainText('That code is wrong');
    expect((await listAdmins(company)).invitations).toEqual([]);
  });

  test('another admin cannot be removed', async ({ page }) => {
    const company = await createCompany();
    const otherAdmin = await addAdmin(company);
    await signInToDashboard(page, company.admin, '/admins');

    await clickButton(page, `Remove ${otherAdmin.email}`);
    await clickDialogButton(page, 'Remove');
    await page.getByLabel('Code').fill(WRONG_CODE);

    await expect(page.getByRole('dialog')).toContainText('That code is wrong');
    expect((await listAdmins(company)).admins).toHaveLength(2);
  });

  test('the company cannot be removed', async ({ page }) => {
    const { admin, name } = await openProfile(page);

    await submitCompanyRemoval(page, name);
    await page.getByLabel('Code').fill(WRONG_CODE);

    await expect(page.getByRole('dialog')).toContainText('That code is wrong');
    expect(await requireSuccess(admin.client.GET('/company'))).toMatchObject({ name });
  });
});

test.describe('after the emailed code', () => {
  test('the invitation is sent', async ({ page }) => {
    const { admin, name } = await createCompany();
    const email = generateEmail();
    await signInToDashboard(page, admin, '/admins');
    await submitInvitation(page, email);

    await page.getByLabel('Code').fill(await readNextCode(admin.email));

    await expect(page.getByRole('region', { name: 'Invited' })).toContainText(email);
    expect((await readNextMail(email)).text).toContain(name);
  });

  test('the admin is removed', async ({ page }) => {
    const company = await createCompany();
    const otherAdmin = await addAdmin(company);
    await signInToDashboard(page, company.admin, '/admins');
    await clickButton(page, `Remove ${otherAdmin.email}`);
    await clickDialogButton(page, 'Remove');

    await page.getByLabel('Code').fill(await readNextCode(company.admin.email));

    await expect(page.getByText('You’re the only admin')).toBeVisible();
  });

  test('the company is removed', async ({ page }) => {
    const { admin, name } = await openProfile(page);
    await submitCompanyRemoval(page, name);

    await page.getByLabel('Code').fill(await readNextCode(admin.email));

    await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
  });

  test('a failed action is retried without another code', async ({ page }) => {
    const { admin, name } = await openProfile(page);
    await submitCompanyRemoval(page, name);
    const code = await readNextCode(admin.email);
    await page.route('/company?*', (route) => route.abort(), { times: 1 });
    await page.getByLabel('Code').fill(code);
    await page.getByText('Can’t reach Sentby').waitFor();

    await clickDialogButton(page, 'Remove company');

    await expect(page.getByText('Company removed')).toBeVisible();
  });
});

test('a session that just began with a code needs no other', async ({ page }) => {
  const { admin } = await createCompany();
  await openDashboard(page, '/sign-in/code?next=/admins');
  await page.getByLabel('Work email').fill(admin.email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill(await readNextCode(admin.email));
  await page.getByRole('heading', { name: 'Invite an admin' }).waitFor();

  await submitInvitation(page, generateEmail());

  await expect(page.getByRole('region', { name: 'Invited' })).toBeVisible();
});
