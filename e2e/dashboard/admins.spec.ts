import {
  createAccount,
  createCompany,
  expect,
  generateEmail,
  readNextMail,
  requireSuccess,
  signInToDashboard,
  test,
  type Company,
} from '@/e2e/support';

import { clickButton, clickDialogButton } from './helpers';

async function createInvitee(company: Company) {
  const invitee = await createAccount();
  const { id } = await requireSuccess(
    company.admin.client.POST('/company/invitations', { body: { email: invitee.email } }),
  );
  return { ...invitee, invitationId: id };
}

async function addAdmin(company: Company) {
  const invitee = await createInvitee(company);
  const params = { path: { id: invitee.invitationId } };
  await requireSuccess(invitee.client.POST('/me/invitations/{id}/accept', { params }));
  return invitee;
}

test('inviting an admin emails them', async ({ page }) => {
  const company = await createCompany();
  const email = generateEmail();
  await signInToDashboard(page, company.admin, '/admins');

  await page.getByLabel('Work email').fill(email);
  await clickButton(page, 'Send invitation');

  await expect(page.getByRole('region', { name: 'Invited' })).toContainText(email);
  expect((await readNextMail(email)).text).toContain(company.name);
});

test('canceling an invitation removes it from the list', async ({ page }) => {
  const company = await createCompany();
  const { email } = await createInvitee(company);
  await signInToDashboard(page, company.admin, '/admins');

  await clickButton(page, `Cancel the invitation to ${email}`);

  await expect(page.getByText(email)).toBeHidden();
});

test('accepting an invitation opens the company', async ({ page }) => {
  const company = await createCompany();
  await signInToDashboard(page, await createInvitee(company));

  await clickButton(page, 'Accept invitation');

  await expect(page.getByText(`Everyone who can act for ${company.name}`)).toBeVisible();
});

test('declining an invitation leads to company setup', async ({ page }) => {
  await signInToDashboard(page, await createInvitee(await createCompany()));

  await clickButton(page, 'Decline');

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});

test('a removed admin loses access on their next request', async ({ page, createPage }) => {
  const company = await createCompany();
  const removedAdmin = await addAdmin(company);
  const removedAdminPage = await createPage();
  await signInToDashboard(removedAdminPage, removedAdmin, '/company');
  await removedAdminPage.getByRole('button', { name: 'Check now' }).waitFor();
  await signInToDashboard(page, company.admin, '/admins');
  await clickButton(page, `Remove ${removedAdmin.email}`);
  await clickDialogButton(page, 'Remove');
  await page.getByText('Admin removed').waitFor();

  await clickButton(removedAdminPage, 'Save changes');

  await expect(removedAdminPage).toHaveURL('/dashboard/welcome');
});

test('an admin can leave while another remains', async ({ page }) => {
  await signInToDashboard(page, await addAdmin(await createCompany()), '/admins');

  await clickButton(page, 'Leave');
  await clickDialogButton(page, 'Leave');

  await expect(page).toHaveURL('/dashboard/welcome');
});

test('the only admin is not offered Leave', async ({ page }) => {
  await signInToDashboard(page, (await createCompany()).admin, '/admins');

  await expect(page.getByText('You’re the only admin')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave' })).toBeHidden();
});
