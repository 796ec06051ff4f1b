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

test('exports only the rows that match the filters', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, status: 'pending', name: 'Zoë O’Neil' });
  await createAuthorization({ company, status: 'revoked', name: 'Zoë Adams' });
  await createAuthorization({ company, status: 'pending', name: 'Ben Ode' });
  await signInToDashboard(page, company.admin, '/authorizations?status=pending&search=zoe');

  const { text } = await downloadTextFile(page, 'Export');

  expect(text).toMatch(/^\uFEFFName,.*\r\nZoë O’Neil,.*\r\n$/);
});

test('names the exported file after the status tab', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN, '/authorizations?status=pending');

  const { name } = await downloadTextFile(page, 'Export');

  expect(name).toBe('pending-authorizations.csv');
});

test("exports times in the admin's time zone", async ({ page }) => {
  const company = await createCompany();
  const expiresAt = new Date('2045-01-16T01:00:00Z');
  await createAuthorization({ company, status: 'pending', expiresAt });
  await signInToDashboard(page, company.admin);

  const { text } = await downloadTextFile(page, 'Export');

  expect(text).toContain('2045-01-15T17:00:00.000-08:00');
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

test('downloads the skipped rows with their reasons', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(
    page,
    createStaffList('Ann Lee,ann@depot.example,Installer', 'Ben,ben@depot.example,,25 Mar 2045'),
  );

  const { name, text } = await downloadTextFile(page, 'Download skipped rows');

  expect(name).toBe('staff-skipped.csv');
  expect(text.split('\r\n')).toEqual([
    '\uFEFFName,Email,Role,Expires,Original row,Reason,Status,Leaving date',
    'Ben,ben@depot.example,,25 Mar 2045,3,The role is missing.,,',
  ]);
});

test('writes a formula in a skipped row as text', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList('=1+1,ben@depot.example,'));

  const { text } = await downloadTextFile(page, 'Download skipped rows');

  expect(text).toContain(`"'=1+1",ben@depot.example`);
});
