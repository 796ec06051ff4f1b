import type { Page } from '@playwright/test';

import {
  createAccount,
  createCompany,
  generateEmail,
  openDashboard,
  requireSuccess,
  SAMPLE_ADMIN,
  SAMPLE_IDS,
  signInToDashboard,
} from '@/e2e/support';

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
    const { admin } = await createCompany({ isDomainVerified: true });
    const invitee = await createAccount();
    await requireSuccess(
      admin.client.POST('/company/invitations', { body: { email: invitee.email } }),
    );
    await signInToDashboard(page, invitee);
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
  admins: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/admins');
    await page.getByRole('button', { name: 'Leave' }).waitFor();
  },
  account: async (page) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/account');
    await page.getByRole('button', { name: 'Sign out' }).waitFor();
  },
};
