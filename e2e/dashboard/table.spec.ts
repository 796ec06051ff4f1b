import type { Page } from '@playwright/test';

import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  requireSuccess,
  SAMPLE_ADMIN,
  SAMPLE_IDS,
  signInToDashboard,
  test,
} from '@/e2e/support';

import {
  clickButton,
  createPendingAuthorizations,
  getDateInDays,
  getRow,
  getRowNames,
} from './helpers';

const POLL_INTERVAL_MS = 10_000;

async function pollRows(page: Page) {
  const response = page.waitForResponse('/company/authorizations?*');
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await (await response).finished();
}

test('the Expired tab counts and lists only expired authorizations', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, status: 'expired', name: 'Lena Novak' });
  await createAuthorization({ company, status: 'pending' });
  await signInToDashboard(page, company.admin);

  await page.getByRole('tab', { name: 'Expired 1' }).click();

  await expect(getRowNames(page)).toHaveText(['Lena Novak']);
});

for (const search of ['tom becker', 'TOM@northgate', SAMPLE_IDS.revoked.toLowerCase()]) {
  test(`searching for "${search}" finds the authorization`, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN);

    await page.getByRole('searchbox').pressSequentially(search);

    await expect(getRowNames(page)).toHaveText(['Tom Becker']);
  });
}

for (const search of ['%', '_']) {
  test(`"${search}" is not a wildcard in the search`, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN);

    await page.getByRole('searchbox').fill(search);

    await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  });
}

test('filters survive a reload', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('searchbox').fill('tom');
  await page.getByRole('tab', { name: 'Revoked' }).click();
  await page.waitForURL(/status=revoked/);

  await page.reload();

  await expect(page.getByRole('tab', { selected: true })).toContainText('Revoked');
  await expect(page.getByRole('searchbox')).toHaveValue('tom');
});

test('"Show all authorizations" clears the search field', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('searchbox').fill('nobody');

  await clickButton(page, 'Show all authorizations');

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('the next page holds the older authorizations', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 27);
  await signInToDashboard(page, company.admin);

  await clickButton(page, 'Next page');

  await expect(getRowNames(page)).toHaveText(['Person 2', 'Person 1']);
  await expect(page.getByText('26–27 of 27')).toBeVisible();
});

test('changing a filter returns to the first page', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await clickButton(page, 'Next page');

  await page.getByRole('tab', { name: 'Active' }).click();

  await expect(page.getByRole('navigation', { name: 'Pages' })).toHaveText(/^1–/);
});

test("a representative's answer changes the row and the counts without a reload", async ({
  page,
}) => {
  const company = await createCompany();
  const representative = await createAccount();
  const { id, public_id } = await createAuthorization({
    company,
    representative,
    status: 'pending',
  });
  await page.clock.install();
  await signInToDashboard(page, company.admin);
  await getRow(page, public_id).waitFor();

  await requireSuccess(
    representative.client.POST('/authorizations/{id}/accept', { params: { path: { id } } }),
  );
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(getRow(page, public_id)).toContainText('Active');
  await expect(page.getByRole('tab', { name: 'Active 1' })).toBeVisible();
});

test('only an authorization that expires within 14 days shows the days left', async ({ page }) => {
  const company = await createCompany();
  for (const dayCount of [13, 15]) {
    const expiresAt = getDateInDays(dayCount);
    await createAuthorization({ company, status: 'pending', name: `Day ${dayCount}`, expiresAt });
  }

  await signInToDashboard(page, company.admin);

  await expect(getRow(page, 'Day 13')).toContainText(/In \d+ days/);
  await expect(getRow(page, 'Day 15')).not.toContainText(/In \d+ days/);
});

for (const emailStatus of ['pending', 'failed']) {
  test(`a row shows "email ${emailStatus}" with Resend`, async ({ page }) => {
    const company = await createCompany();
    const authorization = await createAuthorization({ company, status: 'pending' });
    const items = [{ ...authorization, email_status: emailStatus }];
    await page.route('/company/authorizations?*', (route) =>
      route.fulfill({ json: { items, next_cursor: null } }),
    );

    await signInToDashboard(page, company.admin);

    await expect(getRow(page, authorization.public_id)).toContainText(
      `email ${emailStatus} Resend`,
    );
  });
}

test('rows are marked as not current while offline', async ({ page, context }) => {
  await page.clock.install();
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('table').waitFor();

  await context.setOffline(true);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByText('We can’t refresh this right now')).toBeVisible();
});

test('the counts are not polled while the rows stay the same', async ({ page }) => {
  await page.clock.install();
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByText(/^1–25 of/).waitFor();
  await pollRows(page);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await pollRows(page);

  expect(requestedUrls).not.toContainEqual(expect.stringContaining('status-counts'));
});

test('a failed search keeps its error while it is retried', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('table').waitFor();
  await page.route('/company/authorizations?*', (route) => route.abort());
  await page.getByRole('searchbox').fill('tom');
  await page.getByRole('heading', { name: 'No connection' }).waitFor();
  await page.route('/company/authorizations?*', () => {});

  await Promise.all([page.waitForRequest(/search=tom/), clickButton(page, 'Try again')]);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeDisabled();
  await expect(page.getByRole('table')).toBeHidden();
});
