import type { Locator, Page } from '@playwright/test';

import {
  createAccount,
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

function getReviewedRows(page: Page): Locator {
  return page.getByRole('table', { name: 'Rows' }).getByRole('row', { name: '@' });
}

test('issues only the valid rows', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList('José Muñoz,jo@depot.example,Fitter', WITHOUT_ROLE));

  await page.getByRole('button', { name: 'Issue 1 authorization' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    '1 authorization issued',
    '1 row skipped',
  ]);
  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(page.getByRole('row', { name: 'José Muñoz' })).toContainText('Pending');
});

test('emails the representatives of the issued rows', async ({ page }) => {
  const email = generateEmail();
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(`Ann Lee,${email},Installer`));

  await page.getByRole('button', { name: 'Issue 1 authorization' }).click();

  expect((await readNextMail(email)).subject).toContain('sent you an authorization');
});

test('shows each row with its spreadsheet number, status and reason', async ({ page }) => {
  await openImportPage(page);

  await chooseStaffList(page, createStaffList(`${ANN},2045-03-25`, '', ANN, WITHOUT_ROLE));

  await expect(getReviewedRows(page)).toHaveText([
    /^2Ann Lee.*Mar 25, 2045Valid$/,
    /^4Ann Lee.*DuplicateSame email and role as row 2\.$/,
    /^5Ben Ode.*InvalidThe role is missing\.$/,
  ]);
});

test('filters the rows by status', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(ANN, WITHOUT_ROLE));

  await page.getByRole('tab', { name: 'Invalid 1' }).click();

  await expect(getReviewedRows(page)).toHaveText([/Ben Ode/]);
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

test('does not issue a row that became valid after the review', async ({ page }) => {
  const company = await createCompany();
  const representative = await createAccount();
  const { id, role } = await createAuthorization({ company, representative, status: 'pending' });
  const issueButton = page.getByRole('button', { name: 'Issue 1 authorization' });
  await openImportPage(page, company);
  await chooseStaffList(page, createStaffList(ANN, `Maya Okafor,${representative.email},${role}`));
  await issueButton.waitFor();
  await representative.client.POST('/authorizations/{id}/reject', { params: { path: { id } } });

  await issueButton.click();

  await page.getByRole('link', { name: 'View authorizations' }).click();
  await expect(page.getByRole('row', { name: 'Maya Okafor' })).toHaveText([/Rejected/]);
});

test('reviews a file over the daily limit and offers the rows within it', async ({ page }) => {
  await openImportPage(page);

  await chooseStaffList(page, generateStaffList(600));

  await expect(page.getByText('You can send 500 emails a day')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Issue 500 authorizations' })).toBeEnabled();
});

test('asks before leaving a review', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, createStaffList(ANN));
  await page.getByText('1 ready').waitFor();

  await page.getByRole('link', { name: 'Admins' }).click();
  await page.getByRole('button', { name: 'Keep reviewing' }).click();

  await expect(page.getByText('1 ready')).toBeVisible();
});

test('renders 10,000 rows one page at a time', async ({ page }) => {
  await openImportPage(page, await createCompany({ isDomainVerified: true }));
  await chooseStaffList(page, generateStaffList(10_000));

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByText('51–100 of 10,000')).toBeVisible();
  await expect(getReviewedRows(page)).toHaveCount(50);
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

const IMPORT_STEPS: Record<string, (page: Page) => Promise<void>> = {
  'file error': async (page) => {
    await openImportPage(page);
    await chooseStaffList(page, createStaffList());
    await page.getByText('has nobody in it').waitFor();
  },
  'review with questions': async (page) => {
    await openImportPage(page);
    await chooseStaffList(page, `Name,Email,Role,Expires,Status\n${ANN},03/04/2045,Active`);
    await page.getByText('Which date is').waitFor();
  },
  review: async (page) => {
    const company = await createCompany();
    const { rep_email } = await createAuthorization({ company, status: 'revoked' });
    await createAuthorization({ company, status: 'pending', email: 'ann@depot.example' });
    await openImportPage(page, company);
    await chooseStaffList(page, createStaffList(ANN, ANN, WITHOUT_ROLE, `Cy,${rep_email},Fitter`));
    await page.getByText('None ready, 4 skipped').waitFor();
  },
  summary: async (page) => {
    await openImportPage(page);
    await chooseStaffList(page, createStaffList(ANN, WITHOUT_ROLE));
    await page.getByRole('button', { name: 'Issue 1 authorization' }).click();
    await page.getByText('1 authorization issued').waitFor();
  },
};

for (const [name, openStep] of Object.entries(IMPORT_STEPS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the ${name} has no axe violation in the ${colorScheme} scheme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      await openStep(page);

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }
}
