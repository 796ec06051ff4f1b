import type { Page } from '@playwright/test';

import {
  clickButton,
  clickDialogButton,
  fillIssueForm,
  getDateInDays,
  getRow,
  uploadPhoto,
} from '@/e2e/dashboard/helpers';
import {
  createAccount,
  createAuthorization,
  createCompany,
  generateEmail,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
  VIEWPORTS,
} from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

function captureAtEachWidth(page: Page, name: string) {
  return captureScreen(page, name, {
    extraViewports: [{ width: 1100, height: 700 }, VIEWPORTS.smallLaptop],
  });
}

test('filters and selection', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('button', { name: 'Expiring soon' }).waitFor();
  await captureAtEachWidth(page, 'team-filters');

  await page.getByLabel('Select this page').check();
  await page.mouse.wheel(0, 400);
  await captureAtEachWidth(page, 'team-selection-bar');

  await page.getByRole('button', { name: 'Expiring soon' }).click();
  await captureAtEachWidth(page, 'team-expiring-soon');

  await clickButton(page, 'Revoke');
  await captureAtEachWidth(page, 'team-bulk-revoke');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Resend');
  await captureAtEachWidth(page, 'team-bulk-resend');
});

test('renewal', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, status: 'pending', expiresAt: getDateInDays(3) });
  await createAuthorization({ company, status: 'pending', name: LONGEST.name, role: LONGEST.role });
  await signInToDashboard(page, company.admin);
  await page.getByLabel('Select this page').check();
  await clickButton(page, 'Change expiry');
  await clickButton(page, 'In 1 year');
  await captureAtEachWidth(page, 'team-renew');

  await clickButton(page, 'Renew');
  await page.getByRole('group', { name: 'Skipped' }).waitFor();
  await captureAtEachWidth(page, 'team-skipped');
});

test('photos and corrections', async ({ page, request }) => {
  const company = await createCompany({ isDomainVerified: true });
  const representative = await createAccount({ photo: 'maya' });
  const { public_id } = await createAuthorization({ company, representative });
  await uploadPhoto(representative, 'priya');
  await request.post(`/verify/${public_id}/reports`, { data: { reason: 'identity_mismatch' } });
  await signInToDashboard(page, company.admin);
  await getRow(page, public_id).getByRole('link').click();
  await page.getByRole('list', { name: 'History' }).waitFor();
  await captureAtEachWidth(page, 'team-detail');

  await clickButton(page, 'Edit name or role');
  await captureAtEachWidth(page, 'team-edit');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Decline photo');
  await captureAtEachWidth(page, 'team-decline-photo');

  await clickDialogButton(page, 'Cancel');
  await clickButton(page, 'Review photo');
  await page.getByRole('button', { name: 'Approve', disabled: false }).waitFor();
  await uploadPhoto(representative, 'amara');
  await clickButton(page, 'Approve');
  await page.getByRole('alert').waitFor();
  await captureAtEachWidth(page, 'team-photo-changed');
});

test('dialog guards', async ({ page }) => {
  await page.route('/authorizations', (route) => route.abort());
  await signInToDashboard(page, SAMPLE_ADMIN);
  await fillIssueForm(page, { email: generateEmail() });
  await clickButton(page, 'Issue and email');
  await page.getByRole('alert').waitFor();
  await captureAtEachWidth(page, 'team-issue-error');

  await clickButton(page, 'Cancel');
  await captureAtEachWidth(page, 'team-discard');
});
