import {
  createCompany,
  expect,
  generateDomain,
  requireSuccess,
  signInToDashboard,
  test,
  type Company,
} from '@/e2e/support';

import { clickButton, clickDialogButton, getDateInDays, getRowNames } from './helpers';

const ROW_COUNT = 3000;

/** Every 50th person expires within a week, and the others in 2045. */
async function importTeam({ admin }: Company) {
  const domain = generateDomain();
  const lines = Array.from({ length: ROW_COUNT }, (_, index) => {
    const expiry = index % 50 === 0 ? getDateInDays(7).toISOString() : '2045-03-25';
    return `Person ${1000 + index},person${1000 + index}@${domain},Installer,${expiry}`;
  });
  const body = { file: 'staff.csv', time_zone: 'UTC', dry_run: false };
  const form = new FormData();
  form.append('time_zone', body.time_zone);
  form.append('dry_run', 'false');
  form.append('file', new File([['Name,Email,Role,Expires', ...lines].join('\n')], body.file));
  await requireSuccess(admin.client.POST('/company/imports', { body, bodySerializer: () => form }));
}

let company: Company;

test.beforeEach(async ({ page }) => {
  test.slow();
  company = await createCompany({ isDomainVerified: true });
  await importTeam(company);
  await signInToDashboard(page, company.admin);
});

// Removing the company cancels its queued mail, which would delay the mail of other tests.
test.afterEach(() => requireSuccess(company.admin.client.DELETE('/company')));

test('everyone who expires soon is renewed from the filter', async ({ page }) => {
  await clickButton(page, 'Expiring soon 60');
  await page.getByText('1–25 of 60').waitFor();

  await page.getByLabel('Select this page').check();
  await clickButton(page, 'Select all 60');
  await clickButton(page, 'Change expiry');
  await clickButton(page, 'In 1 year');
  await clickButton(page, 'Renew');

  await expect(page.getByText('Changed the expiry of 60 authorizations')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Expiring soon 0' })).toBeVisible();
});

test('three people found by separate searches are revoked in one action', async ({ page }) => {
  const names = ['Person 1007', 'Person 2512', 'Person 3999'];
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await expect(getRowNames(page)).toHaveText([name]);
    await page.getByLabel(`Select ${name}`).check();
  }

  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');

  await page.getByText('Revoked 3 authorizations').waitFor();
  await page.goto('/dashboard/authorizations?status=revoked&sort=rep_name');
  await expect(getRowNames(page)).toHaveText(names);
});
