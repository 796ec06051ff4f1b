import type { Page } from '@playwright/test';

import {
  createCompany,
  requireSuccess,
  signInToDashboard,
  type Company,
  type CompanyOptions,
} from '@/e2e/support';

import { clickButton, clickDialogButton } from './helpers';

export const SUSPENSION = {
  reason: 'Several people reported that it poses as another company.',
  support_email: 'support@sentby.example',
};

export async function openProfile(page: Page, options?: CompanyOptions): Promise<Company> {
  const company = await createCompany(options);
  await signInToDashboard(page, company.admin, '/company');
  await page.getByLabel('Company name').waitFor();
  return company;
}

/** Changes only the response, since suspending needs the operator's command. */
export async function openSuspendedProfile(page: Page): Promise<void> {
  const { admin, ...company } = await createCompany();
  await page.route('/company', (route) =>
    route.fulfill({ json: { ...company, suspension: SUSPENSION } }),
  );
  await signInToDashboard(page, admin, '/company');
  await page.getByText('This profile is hidden').waitFor();
}

/** Saves `changes` through the API, as another window would. */
export async function updateCompany(
  { admin, name, website, description }: Company,
  changes: Pick<CompanyOptions, 'name' | 'website' | 'description'>,
): Promise<void> {
  const body = { name, website, description, ...changes };
  await requireSuccess(admin.client.PUT('/company', { body }));
}

export async function submitCompanyRemoval(page: Page, typedName: string): Promise<void> {
  await clickButton(page, 'Remove company');
  await page.getByLabel(/^Type .+ to confirm$/).fill(typedName);
  await clickDialogButton(page, 'Remove company');
}

export async function submitInvitation(page: Page, email: string): Promise<void> {
  await page.getByLabel('Work email').fill(email);
  await clickButton(page, 'Send invitation');
}

/** Changes only the response, since the test inbox accepts every email. */
export async function markInvitationEmailsAsFailed(page: Page): Promise<void> {
  await page.route('/company/admins', async (route) => {
    const json = await (await route.fetch()).json();
    for (const invitation of json.invitations) invitation.email_status = 'failed';
    await route.fulfill({ json });
  });
}
