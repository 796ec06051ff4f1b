import type { Page } from '@playwright/test';

import {
  addAdmin,
  createAccount,
  createCompany,
  createInvitee,
  generateEmail,
  inviteAdmin,
  openDashboard,
  removeAdmin,
  SAMPLE_ADMIN,
  SAMPLE_IDS,
  signInToDashboard,
} from '@/e2e/support';

import { openProfile, openSuspendedProfile, submitInvitation, updateCompany } from './companySteps';
import { clickButton, fillIssueForm, getRow } from './helpers';

export async function openSampleDetail(
  page: Page,
  rowText: string = SAMPLE_IDS.active,
): Promise<void> {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await getRow(page, rowText).getByRole('link').click();
  await page.getByRole('list', { name: 'History' }).waitFor();
}

/** Opens each main screen and waits for its content. Shared with the screenshot scenarios. */
export const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  'sign-in': async (page) => {
    await openDashboard(page);
    await page.getByLabel('Work email').waitFor();
  },
  'sign-up': async (page) => {
    await openDashboard(page, '/sign-up');
    await clickButton(page, 'Create account');
    await page.getByRole('alert').waitFor();
  },
  'reset-password': async (page) => {
    await openDashboard(page, '/reset-password');
    await page.getByLabel('Work email').fill(generateEmail());
    await clickButton(page, 'Send code');
    await page.getByLabel('Code').fill('4827');
  },
  'company-setup': async (page) => {
    await signInToDashboard(page, await createAccount());
    await page.getByLabel('Company name').waitFor();
  },
  invitation: async (page) => {
    await signInToDashboard(
      page,
      await createInvitee(await createCompany({ isDomainVerified: true })),
    );
    await page.getByRole('button', { name: 'Accept invitation' }).waitFor();
  },
  'table-empty': async (page) => {
    await signInToDashboard(page, (await createCompany({ logo: null })).admin);
    await page.getByText('No authorizations yet').waitFor();
  },
  table: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.getByRole('table').waitFor();
  },
  selection: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.getByLabel('Select this page').check();
  },
  'selection-list': async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.getByLabel('Select this page').check();
    await page.getByRole('button', { name: 'selected' }).click();
    await page.getByRole('dialog', { name: 'Your selection' }).waitFor();
  },
  'bulk-renew': async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.getByLabel('Select this page').check();
    await clickButton(page, 'Change expiry');
    await clickButton(page, 'In 1 year');
  },
  'photo-review': async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/authorizations?filter=photo_pending_review');
    await clickButton(page, 'Review photos');
    await page.getByRole('button', { name: 'Approve', disabled: false }).waitFor();
  },
  detail: openSampleDetail,
  issue: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await fillIssueForm(page, { name: 'Noor Rahman', email: 'noor@northgate.example' });
    await clickButton(page, 'In 1 year');
  },
  revoke: async (page) => {
    await openSampleDetail(page);
    await clickButton(page, 'Revoke');
    await page.getByLabel('Reason').fill('Left the company');
  },
  'change-expiry': async (page) => {
    await openSampleDetail(page);
    await clickButton(page, 'Change expiry');
    await page.getByLabel('Expiry date').waitFor();
  },
  'company-unconfirmed': async (page) => {
    await signInToDashboard(page, (await createCompany()).admin, '/company');
    await page.getByRole('button', { name: 'Check now' }).waitFor();
  },
  'company-confirmed': async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/company');
    await page.getByText('Keep this TXT record').waitFor();
  },
  'company-conflict': async (page) => {
    await updateCompany(await openProfile(page), { name: 'Northgate Power', website: null });
    await page.getByLabel('Description').fill('Gas, electricity and heat pumps.');
    await clickButton(page, 'Save changes');
    await page.getByText('Not saved yet').waitFor();
  },
  'company-suspended': openSuspendedProfile,
  leaflet: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/company/leaflet');
    await page.getByRole('figure', { name: 'Leaflet' }).waitFor();
  },
  'access-loss': async (page) => {
    const company = await createCompany();
    const removedAdmin = await addAdmin(company);
    await removeAdmin(company.admin, removedAdmin);
    await signInToDashboard(page, removedAdmin);
    await page.getByText('You’re no longer an admin').waitFor();
  },
  'invite-code': async (page) => {
    await signInToDashboard(page, (await createCompany()).admin, '/admins');
    await submitInvitation(page, 'noor@northgate.example');
    await page.getByLabel('Code').fill('4827');
  },
  'account-invited': async (page) => {
    const { admin } = await createCompany();
    await inviteAdmin(
      (await createCompany({ name: 'Harbor Fiber', logo: 'harbor' })).admin,
      admin.email,
    );
    await signInToDashboard(page, admin, '/account');
    await page.getByText('To accept, first').waitFor();
  },
  admins: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/admins');
    await page.getByRole('button', { name: 'Leave' }).waitFor();
  },
  account: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/account');
    await page.getByRole('button', { name: 'Sign out' }).waitFor();
  },
};
