import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  markInvitationEmailsAsFailed,
  openProfile,
  submitCompanyRemoval,
} from '@/e2e/dashboard/companySteps';
import { clickButton } from '@/e2e/dashboard/helpers';
import {
  addAdmin,
  createAccount,
  createCompany,
  createInvitee,
  inviteAdmin,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
  type Credentials,
} from '@/e2e/support';
import { ROOT_DIRECTORY } from '@/e2e/support/baseConfig';
import { LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

async function printLeaflet(page: Page, admin: Credentials, name: string) {
  await signInToDashboard(page, admin, '/company/leaflet');
  await page.getByRole('figure', { name: 'Leaflet' }).waitFor();
  await page.waitForLoadState('networkidle');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.pdf({
    path: path.join(ROOT_DIRECTORY, `.output/screenshots/dashboard/${name}.pdf`),
    preferCSSPageSize: true,
  });
}

test('printed leaflet', ({ page }) => printLeaflet(page, SAMPLE_ADMIN, 'leaflet'));

test('printed leaflet with the longest values', async ({ page }) => {
  const { admin } = await createCompany({
    // Confirming the unchanged name would protect it against the other scenarios.
    name: LONGEST.companyName.replace('Atlantic', 'Adriatic'),
    website: 'customer-services.adriatic-intercontinental-water.example',
    logo: 'wide',
    isDomainVerified: true,
  });
  await printLeaflet(page, admin, 'leaflet-longest');
});

test('company setup states', async ({ page }) => {
  const company = await createCompany();
  const invitee = await createInvitee(company);
  await signInToDashboard(page, invitee, '/welcome/company');
  await page.getByLabel('Company name').fill('Northgate Energy Ltd');
  await clickButton(page, 'Create company');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'setup-protected-name');

  await addAdmin(await createCompany(), invitee);
  await page.getByLabel('Company name').fill('Northgate Heating');
  await clickButton(page, 'Create company');
  await page.getByText('Nothing was created').waitFor();
  await captureScreen(page, 'setup-conflict');
});

test('website-warning', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN, '/company');
  await page.getByLabel('Website (optional)').fill('northgate-power.example');
  await clickButton(page, 'Save changes');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'website-warning');
});

test('remove-company-code', async ({ page }) => {
  await submitCompanyRemoval(page, (await openProfile(page)).name);
  await page.getByLabel('Code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'remove-company-code');
});

test('admins states', async ({ page }) => {
  const admin = await addAdmin(await createCompany());
  await inviteAdmin(admin, 'noor@northgate.example');
  await signInToDashboard(page, admin, '/admins');
  await page.getByText('Can accept until').waitFor();
  await captureScreen(page, 'admins-invited', { fullPage: true });

  await markInvitationEmailsAsFailed(page);
  await page.getByText('Email failed').waitFor();
  await captureScreen(page, 'admins-email-failed', { fullPage: true });

  await clickButton(page, 'Leave');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'leave-with-invitations');
});

test('set-password', async ({ page }) => {
  await signInToDashboard(page, await createAccount(), '/account');
  await clickButton(page, 'Set a new password');
  await page.getByLabel('Code').fill('482716');
  await captureScreen(page, 'set-password');
});
