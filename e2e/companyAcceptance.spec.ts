import {
  createAuthorization,
  createCompany,
  expect,
  generateEmail,
  openApp,
  readNextMail,
  signInToDashboard,
  test,
} from '@/e2e/support';
import { getHeading, submitTypedId } from '@/e2e/support/verification';

import {
  clickButton,
  clickDialogButton,
  fillIssueForm,
  getDetailPanel,
  getRow,
} from './dashboard/helpers';

const MS_PER_MINUTE = 60_000;

// In UTC, the date and time fields take the parts of an ISO timestamp.
test.use({ timezoneId: 'UTC' });

test('issue: an issued authorization is pending, has an ID and is emailed', async ({ page }) => {
  const email = generateEmail('new');
  await signInToDashboard(page, (await createCompany()).admin);
  await page.getByText('No authorizations yet').waitFor();

  await fillIssueForm(page, { email, role: 'Field Technician' });
  await clickButton(page, 'Issue and email');
  const publicId = await page.getByRole('group', { name: 'ID', exact: true }).innerText();
  await clickButton(page, 'Done');

  expect(publicId).toMatch(/^AU-[A-Z2-9]{4}-[A-Z2-9]{4}$/);
  await expect(getRow(page, publicId)).toContainText('Pending');
  expect((await readNextMail(email)).text).toContain('Field Technician');
});

test('revoke: a revoked authorization verifies as Revoked in red', async ({ page, createPage }) => {
  const company = await createCompany();
  const { id, public_id } = await createAuthorization({ company });
  const app = await createPage();
  await openApp(app);
  await submitTypedId(app, public_id);
  await getHeading(app, 'Active').waitFor();

  await signInToDashboard(page, company.admin, `/authorizations/${id}`);
  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');
  await page.getByText('Authorization revoked').waitFor();
  await clickButton(app, 'Verify another');
  await submitTypedId(app, public_id);

  await expect(getHeading(app, 'Revoked')).toBeVisible();
  await expect(app.locator('[style*="linear-gradient"]', { hasText: 'Revoked' })).toHaveCSS(
    'background-image',
    /rgb\(200, 30, 30\)/,
  );
});

test('expiry: an authorization verifies as Expired once its expiry has passed', async ({
  page,
  createPage,
}) => {
  test.slow();
  const company = await createCompany();
  const { id, public_id } = await createAuthorization({ company });
  await signInToDashboard(page, company.admin, `/authorizations/${id}`);
  await clickButton(page, 'Change expiry');

  // The time field has no seconds, so this is the whole minute nearest to one minute ahead.
  const expiry = new Date(Date.now() + 1.5 * MS_PER_MINUTE).toISOString();
  await page.getByLabel('Expiry date').fill(expiry.slice(0, 10));
  await page.getByLabel('Time (optional)').fill(expiry.slice(11, 16));
  await clickButton(page, 'Save expiry');
  await getDetailPanel(page).getByText('Expiry changed to').waitFor();
  await expect(getRow(page, public_id)).toContainText('Active');
  await expect(getRow(page, public_id)).toContainText('Expired', { timeout: 2 * MS_PER_MINUTE });
  const app = await createPage();
  await openApp(app);
  await submitTypedId(app, public_id);

  await expect(getHeading(app, 'Expired')).toBeVisible();
});
