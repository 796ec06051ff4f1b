import {
  createAuthorization,
  createCompany,
  expect,
  findAccessibilityViolations,
  generateEmail,
  readNextMail,
  test,
} from '@/e2e/support';
import {
  chooseStaffList,
  createStaffList,
  generateStaffList,
  IMPORTS_URL,
  openImportPage,
} from '@/e2e/support/staffLists';

const ANN = 'Ann Lee,ann@depot.example,Installer';
const WITHOUT_ROLE = 'Ben Ode,ben@depot.example,';

test('issues the valid rows and emails their representatives', async ({ page }) => {
  const email = generateEmail();
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(`José Muñoz,${email},Installer`, WITHOUT_ROLE));

  await page.getByRole('button', { name: 'Issue 1 authorization' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    '1 authorization issued',
    '1 row skipped',
  ]);
  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(page.getByRole('row', { name: 'José Muñoz' })).toContainText('Pending');
  await readNextMail(email, /sent you an authorization/);
});

test('shows each row with its spreadsheet number, status and reason', async ({ page }) => {
  await openImportPage(page);

  await chooseStaffList(page, createStaffList(`${ANN},2045-03-25`, '', ANN, WITHOUT_ROLE));

  await expect(page.getByRole('row', { name: '@depot.example' })).toHaveText([
    /^2Ann Lee.*Mar 25, 2045Valid$/,
    /^4Ann Lee.*DuplicateSame email and role as row 2\.$/,
    /^5Ben Ode.*InvalidThe role is missing\.$/,
  ]);
});

test('filters the rows by status', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(ANN, WITHOUT_ROLE));

  await page.getByRole('tab', { name: 'Invalid 1' }).click();

  await expect(page.getByRole('row', { name: '@depot.example' })).toHaveText([/Ben Ode/]);
});

test('asks for the order of ambiguous dates, and lets the answer change', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(`${ANN},03/04/2045`));

  await page.getByRole('button', { name: 'April 3 Day first' }).click();
  await expect(page.getByRole('row', { name: 'Ann Lee' })).toContainText('Apr 3, 2045');
  await page.getByRole('button', { name: 'Change the order' }).click();
  await page.getByRole('button', { name: 'March 4 Month first' }).click();
  await page.getByRole('button', { name: 'Issue 1 authorization' }).click();
  await page.getByRole('link', { name: 'View authorizations' }).click();

  await expect(page.getByRole('row', { name: 'Ann Lee' })).toContainText('Mar 4, 2045');
});

test('issues to a previously revoked person only once they are included', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, status: 'revoked', email: 'ann@depot.example' });
  await openImportPage(page, company);
  await chooseStaffList(page, createStaffList(ANN));
  await expect(page.getByRole('button', { name: 'Nothing to issue' })).toBeDisabled();

  await page.getByLabel('Include 1 previously revoked row').check();
  await page.getByRole('button', { name: 'Issue 1 authorization' }).click();

  await expect(page.getByText('1 authorization issued')).toBeVisible();
});

test('renders 10,000 rows one page at a time', async ({ page }) => {
  await openImportPage(page, await createCompany({ isDomainVerified: true }));
  await chooseStaffList(page, generateStaffList(10_000));

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByText('51–100 of 10,000')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Person' })).toHaveCount(50);
});

test('replaces the Issue button with progress while issuing', async ({ page }) => {
  const issueButton = page.getByRole('button', { name: 'Issue 1 authorization' });
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(ANN));
  await issueButton.waitFor();
  await page.route(IMPORTS_URL, () => {});

  await issueButton.click();

  await expect(page.getByRole('progressbar', { name: 'Issuing' })).toBeVisible();
  await expect(issueButton).toBeHidden();
});

test('keeps the review for a retry when issuing fails', async ({ page }) => {
  const issueButton = page.getByRole('button', { name: 'Issue 1 authorization' });
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(ANN));
  await issueButton.waitFor();
  await page.route(IMPORTS_URL, (route) => route.abort(), { times: 1 });
  await issueButton.click();
  await expect(page.getByText('Can’t reach Sentby')).toBeVisible();

  await issueButton.click();

  await expect(page.getByText('1 authorization issued')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no accessibility violation at any step in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    const company = await createCompany();
    const { rep_email } = await createAuthorization({ company, status: 'revoked' });
    const content = createStaffList(
      `${ANN},03/04/2045`,
      ANN,
      WITHOUT_ROLE,
      `Cy Ong,${rep_email},Fitter`,
    );

    async function expectAccessibleStep(text: string): Promise<void> {
      await expect(page.getByText(text)).toBeVisible();
      expect(await findAccessibilityViolations(page)).toEqual([]);
    }

    await openImportPage(page, company);
    await chooseStaffList(page, createStaffList());
    await expectAccessibleStep('has nobody in it');
    await chooseStaffList(page, content);
    await expectAccessibleStep('Which date is');
    await page.getByRole('button', { name: 'Day first' }).click();
    await expectAccessibleStep('1 ready, 3 skipped');
    await page.getByRole('button', { name: 'Issue 1 authorization' }).click();
    await expectAccessibleStep('1 authorization issued');
  });
}
