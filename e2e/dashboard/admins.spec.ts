import {
  addAdmin,
  createAccount,
  createCompany,
  createInvitee,
  expect,
  generateEmail,
  inviteAdmin,
  removeAdmin,
  requireSuccess,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { markInvitationEmailsAsFailed } from './companySteps';
import { clickButton, clickDialogButton } from './helpers';

test.describe('the Admins page', () => {
  test('canceling an invitation removes it from the list', async ({ page }) => {
    const company = await createCompany();
    const { email } = await createInvitee(company);
    await signInToDashboard(page, company.admin, '/admins');

    await clickButton(page, `Cancel the invitation to ${email}`);

    await expect(page.getByText(email)).toBeHidden();
  });

  test('an invitation whose email failed says so', async ({ page }) => {
    const { admin } = await createCompany();
    await inviteAdmin(admin, generateEmail());
    await markInvitationEmailsAsFailed(page);

    await signInToDashboard(page, admin, '/admins');

    await expect(page.getByRole('region', { name: 'Invited' })).toContainText('Email failed');
  });

  test('an admin who joins appears without a reload', async ({ page }) => {
    const company = await createCompany();
    await signInToDashboard(page, company.admin, '/admins');
    await page.getByText('You’re the only admin').waitFor();

    const { email } = await addAdmin(company);

    await expect(page.getByRole('region', { name: 'Current admins' })).toContainText(email);
  });

  test('Remove names the invitations that it cancels', async ({ page }) => {
    const company = await createCompany();
    const otherAdmin = await addAdmin(company);
    await inviteAdmin(otherAdmin, 'ann@depot.example');
    await inviteAdmin(company.admin, 'ben@depot.example');
    await signInToDashboard(page, company.admin, '/admins');

    await clickButton(page, `Remove ${otherAdmin.email}`);

    await expect(page.getByRole('dialog')).toContainText(
      'cancels the invitation to ann@depot.example.',
    );
  });

  test('Leave names the invitations that it cancels', async ({ page }) => {
    const admin = await addAdmin(await createCompany());
    await inviteAdmin(admin, 'ann@depot.example');
    await signInToDashboard(page, admin, '/admins');

    await clickButton(page, 'Leave');

    await expect(page.getByRole('dialog')).toContainText(
      'cancels the invitation to ann@depot.example.',
    );
  });

  test('an admin can leave while another remains', async ({ page }) => {
    await signInToDashboard(page, await addAdmin(await createCompany()), '/admins');

    await clickButton(page, 'Leave');
    await clickDialogButton(page, 'Leave');

    await expect(page).toHaveURL('/dashboard/welcome/company');
  });

  test('the only admin is not offered Leave', async ({ page }) => {
    await signInToDashboard(page, (await createCompany()).admin, '/admins');

    await expect(page.getByText('You’re the only admin')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Leave' })).toBeHidden();
  });
});

test.describe('a received invitation', () => {
  test('opens the company when accepted', async ({ page }) => {
    const company = await createCompany();
    await signInToDashboard(page, await createInvitee(company));

    await clickButton(page, 'Accept invitation');

    await expect(page.getByText(`Everyone who can act for ${company.name}`)).toBeVisible();
  });

  test('is declined after a confirmation', async ({ page }) => {
    await signInToDashboard(page, await createInvitee(await createCompany()));

    await clickButton(page, 'Decline');
    await clickDialogButton(page, 'Decline');

    await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
  });

  test('is reachable again from company setup', async ({ page }) => {
    await signInToDashboard(page, await createInvitee(await createCompany()));
    await page.getByRole('link', { name: 'Set up a new company instead' }).click();

    await page.getByRole('link', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Accept invitation' })).toBeVisible();
  });

  test('is announced above a half-filled company form', async ({ page }) => {
    const account = await createAccount();
    await signInToDashboard(page, account);
    await page.getByLabel('Company name').fill('Harbor');

    await inviteAdmin((await createCompany()).admin, account.email);

    await expect(page.getByText('You have 1 invitation')).toBeVisible();
    await expect(page.getByLabel('Company name')).toHaveValue('Harbor');
  });

  test('tells an admin of another company what accepting needs', async ({ page }) => {
    const { admin, name } = await createCompany();
    await inviteAdmin((await createCompany()).admin, admin.email);
    await signInToDashboard(page, admin);

    await page.getByRole('link', { name: 'View', exact: true }).click();

    await expect(page.getByText('To accept, first')).toContainText(`leave ${name}`);
    await expect(page.getByRole('button', { name: 'Accept invitation' })).toBeDisabled();
  });
});

test.describe('losing access', () => {
  test('a removed admin who saves the profile is told who removed them', async ({ page }) => {
    const company = await createCompany();
    const removedAdmin = await addAdmin(company);
    await signInToDashboard(page, removedAdmin, '/company');
    await page.getByRole('button', { name: 'Check now' }).waitFor();
    await removeAdmin(company.admin, removedAdmin);

    await clickButton(page, 'Save changes');

    await expect(page.getByText(`${company.admin.email} removed you`)).toBeVisible();
  });

  test('an admin of a removed company is told who removed it', async ({ page }) => {
    const company = await createCompany();
    const otherAdmin = await addAdmin(company);
    await requireSuccess(company.admin.client.DELETE('/company'));

    await signInToDashboard(page, otherAdmin);

    await expect(page.getByText(`${company.admin.email} removed the company`)).toBeVisible();
  });
});
