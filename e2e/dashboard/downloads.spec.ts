import {
  createAuthorization,
  createCompany,
  expect,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
} from '@/e2e/support';
import { downloadTextFile } from '@/e2e/support/downloads';
import { chooseStaffList, createStaffList, openImportPage } from '@/e2e/support/staffLists';

test('exports the filtered table with a byte order mark and local times', async ({ page }) => {
  const company = await createCompany();
  const expiresAt = new Date('2045-01-16T01:00:00Z');
  await createAuthorization({ company, status: 'pending', name: 'Zoë O’Neil', expiresAt });
  await createAuthorization({ company, status: 'revoked', name: 'Zoë Adams' });
  await createAuthorization({ company, status: 'pending', name: 'Ben Ode' });
  await signInToDashboard(page, company.admin, '/authorizations?status=pending&search=zoe');

  const { name, text } = await downloadTextFile(page, 'Export');

  expect(name).toBe('pending-authorizations.csv');
  expect(text).toMatch(/^\uFEFFName,.*\r\nZoë O’Neil,.*,2045-01-15T17:00:00\.000-08:00\r\n$/);
});

test('says so when an export fails', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.route('**/company/export?*', (route) => route.abort());

  await page.getByRole('button', { name: 'Export' }).click();

  await expect(page.getByText('Can’t reach Sentby')).toBeVisible();
});

test('offers an example file whose rows are all valid', async ({ page }) => {
  await openImportPage(page);

  const { text } = await downloadTextFile(page, 'Download an example');

  await chooseStaffList(page, text);
  await expect(page.getByRole('tab')).toHaveText(['All 3', 'Valid 3']);
});

test('downloads the skipped rows with their reasons, and formulas as text', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(
    page,
    createStaffList('Ann Lee,ann@depot.example,Installer', '=1+1,ben@depot.example,,25 Mar 2045'),
  );

  const { name, text } = await downloadTextFile(page, 'Download skipped rows');

  expect(name).toBe('staff-skipped.csv');
  expect(text.split('\r\n')).toEqual([
    '\uFEFFName,Email,Role,Expires,Original row,Reason',
    `"'=1+1",ben@depot.example,,25 Mar 2045,3,The role is missing.`,
  ]);
});
