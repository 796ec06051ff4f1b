import { clickButton, fillIssueForm, submitSignIn } from '@/e2e/dashboard/helpers';
import { openSampleDetail } from '@/e2e/dashboard/screens';
import {
  createAuthorization,
  createCompany,
  generateEmail,
  openDashboard,
  SAMPLE_ADMIN,
  SAMPLE_IDS,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { captureScreen } from '../captureScreen';

test('sign-in states', async ({ page }) => {
  await openDashboard(page);
  await submitSignIn(page, generateEmail(), 'not-the-password');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-password');

  await page.getByRole('link', { name: 'Email me a code' }).click();
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill('482716');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('issue states', async ({ page }) => {
  const email = generateEmail();
  await signInToDashboard(page, (await createCompany()).admin);
  await fillIssueForm(page, { email });
  await clickButton(page, 'Issue and email');
  await page.getByText('Issued to').waitFor();
  await captureScreen(page, 'issue-done');

  await clickButton(page, 'Done');
  await fillIssueForm(page, { email });
  await clickButton(page, 'Issue and email');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'issue-duplicate');
});

test('email states', async ({ page }) => {
  const company = await createCompany();
  const items = [
    { ...(await createAuthorization({ company, status: 'pending' })), email_status: 'failed' },
    {
      ...(await createAuthorization({ company, status: 'pending', name: 'Jonas Weber' })),
      email_status: 'pending',
    },
  ];
  await page.route('/company/authorizations?*', (route) =>
    route.fulfill({ json: { items, next_cursor: null } }),
  );
  await page.route('/company/authorizations/*', (route) => route.fulfill({ json: items[0] }));
  await signInToDashboard(page, company.admin);
  await page.getByRole('table').waitFor();
  await captureScreen(page, 'table-email-status');

  await page.getByRole('link', { name: 'Maya Okafor' }).click();
  await page.getByRole('list', { name: 'History' }).waitFor();
  await captureScreen(page, 'detail-email-failed');
});

for (const [status, rowText] of Object.entries({
  pending: 'Daniel Reyes',
  expired: SAMPLE_IDS.expired,
})) {
  test(`detail-${status}`, async ({ page }) => {
    await openSampleDetail(page, rowText);
    await captureScreen(page, `detail-${status}`);
  });
}

for (const { name, path, text } of [
  { name: 'table-no-matches', path: '/authorizations?search=nobody', text: 'No matches' },
  { name: 'detail-not-found', path: '/authorizations/unknown', text: 'Authorization not found' },
  { name: 'page-not-found', path: '/unknown', text: 'There’s nothing here' },
]) {
  test(name, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN, path);
    await page.getByText(text).waitFor();
    await captureScreen(page, name);
  });
}

for (const { name, path, button } of [
  { name: 'remove-company', path: '/company', button: 'Remove company' },
  { name: 'leave-company', path: '/admins', button: 'Leave' },
  { name: 'delete-account', path: '/account', button: 'Delete account' },
]) {
  test(name, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN, path);
    await clickButton(page, button);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, name);
  });
}
