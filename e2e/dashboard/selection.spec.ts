import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  requireSuccess,
  signInToDashboard,
  test,
} from '@/e2e/support';

import {
  clickButton,
  clickDialogButton,
  createPendingAuthorizations,
  getDateInDays,
  getRow,
  getRowNames,
} from './helpers';

test('selected rows are revoked after a confirmation that states the count', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 3);
  await signInToDashboard(page, company.admin, '/authorizations?status=pending');

  await page.getByLabel('Select Person 1').check();
  await page.getByLabel('Select Person 3').check();
  await clickButton(page, 'Revoke');
  await clickButton(page.getByRole('dialog', { name: 'Revoke 2 authorizations?' }), 'Revoke');

  await expect(getRowNames(page)).toHaveText(['Person 2']);
});

test('selecting the page selects only open authorizations', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 2);
  await createAuthorization({ company, status: 'revoked' });
  await signInToDashboard(page, company.admin);

  await page.getByLabel('Select this page').check();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test('"Select all" covers only the matches of the search', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 3);
  await createAuthorization({ company, status: 'pending', name: 'Lena Novak' });
  await signInToDashboard(page, company.admin, '/authorizations?search=Person');

  await page.getByLabel('Select Person 1').check();
  await clickButton(page, 'Select all 3');
  await page.getByText('3 selected').waitFor();
  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');

  await expect(page.getByText('Revoked 3 authorizations')).toBeVisible();
});

test('the selection survives paging and a search without matches', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 26);
  await signInToDashboard(page, company.admin);
  await page.getByLabel('Select Person 26').check();

  await clickButton(page, 'Next page');
  await page.getByLabel('Select Person 1,').check();
  await page.getByRole('searchbox').fill('nobody');
  await page.getByRole('heading', { name: 'No matches' }).waitFor();

  await expect(page.getByRole('button', { name: '2 selected' })).toBeVisible();
});

test('the selection can be opened and pruned', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 3);
  await signInToDashboard(page, company.admin);
  await page.getByLabel('Select this page').check();

  await clickButton(page, '3 selected');
  await clickButton(page, 'Remove Person 2, Field Technician');
  await clickButton(page, 'Done');

  await expect(page.getByLabel('Select Person 2')).not.toBeChecked();
  await expect(page.getByRole('button', { name: '2 selected' })).toBeVisible();
});

test('the opened selection is in alphabetical order', async ({ page }) => {
  const company = await createCompany();
  for (const name of ['Łukasz Nowak', 'Amir Khan', 'Zoe Hart']) {
    await createAuthorization({ company, status: 'pending', name });
  }
  await signInToDashboard(page, company.admin);
  await page.getByLabel('Select this page').check();

  await clickButton(page, '3 selected');

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Amir/,
    /Łukasz/,
    /Zoe/,
  ]);
});

test('the revoke dialog names selected people whom a search hides', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 2);
  await signInToDashboard(page, company.admin);
  await page.getByLabel('Select this page').check();
  await page.getByRole('searchbox').fill('nobody');

  await clickButton(page, 'Revoke');

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([/Person 2/, /Person 1/]);
});

test('a person who accepted after being selected is skipped and named', async ({ page }) => {
  const company = await createCompany();
  const representative = await createAccount();
  const { id, public_id } = await createAuthorization({
    company,
    representative,
    status: 'pending',
  });
  await createPendingAuthorizations(company, 2);
  await signInToDashboard(page, company.admin, '/authorizations?status=pending');
  await page.getByLabel('Select this page').check();
  await requireSuccess(
    representative.client.POST('/authorizations/{id}/accept', { params: { path: { id } } }),
  );

  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');

  const report = page.getByRole('dialog', { name: 'Revoked 2 authorizations' });
  await expect(report.getByRole('group', { name: 'Skipped' })).toContainText('Maya Okafor');
  const response = await page.request.get(`/verify/${public_id}`);
  expect(await response.json()).toMatchObject({ effective_status: 'active' });
});

test.describe('with a pending and an active row selected', () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany();
    await createAuthorization({ company });
    await createPendingAuthorizations(company, 1);
    await signInToDashboard(page, company.admin);
    await page.getByLabel('Select this page').check();
  });

  test('Resend covers only the pending row', async ({ page }) => {
    await clickButton(page, 'Resend');
    await clickButton(page.getByRole('dialog', { name: 'Resend 1 email?' }), 'Resend');

    await expect(page.getByText('Sending 1 email again')).toBeVisible();
  });

  test('the focus moves to the results after a bulk action', async ({ page }) => {
    await clickButton(page, 'Revoke');
    await clickDialogButton(page, 'Revoke');

    await expect(page.getByRole('group', { name: 'Results' })).toBeFocused();
  });

  test('rows whose request failed stay selected', async ({ page }) => {
    await page.route('/company/bulk/revoke', (route) =>
      route.request().postDataJSON().expected_status === 'pending'
        ? route.abort()
        : route.continue(),
    );

    await clickButton(page, 'Revoke');
    await clickDialogButton(page, 'Revoke');
    await clickButton(page.getByRole('dialog', { name: 'Revoked 1 authorization' }), 'Done');

    await expect(page.getByRole('button', { name: '1 selected' })).toBeVisible();
    await expect(page.getByLabel('Select Person 1')).toBeChecked();
  });
});

test.describe('with a new expiry between the selected ones', () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany();
    for (const [name, expiresAt] of [
      ['Ends Sooner', getDateInDays(5)],
      ['Ends Later', new Date('2099-03-04T20:00Z')],
      ['Never Ends', undefined],
    ] as const) {
      await createAuthorization({ company, status: 'pending', name, expiresAt });
    }
    await signInToDashboard(page, company.admin);
    await page.getByLabel('Select this page').check();
    await clickButton(page, 'Change expiry');
    await page.getByLabel('Expiry date').fill('2050-06-01');
  });

  test('renewing only extends', async ({ page }) => {
    await page.getByLabel('Expiry date').press('Enter');

    await expect(getRow(page, 'Ends Sooner')).toContainText('Jun 1, 2050');
    await expect(getRow(page, 'Ends Later')).toContainText('Mar 4, 2099');
    await expect(getRow(page, 'Never Ends')).toContainText('No end date');
  });

  test('the dialog counts only those that will change', async ({ page }) => {
    await expect(page.getByRole('dialog')).toContainText('1 authorization will change');
  });

  test('shortening takes an explicit choice', async ({ page }) => {
    await page.getByLabel('Shorten to this date as well').check();

    await clickButton(page, 'Save and shorten');

    await expect(getRow(page, 'Jun 1, 2050')).toHaveCount(3);
  });

  test('another date withdraws the choice to shorten', async ({ page }) => {
    await page.getByLabel('Shorten to this date as well').check();

    await clickButton(page, 'In 1 month');

    await expect(page.getByLabel('Shorten to this date as well')).not.toBeChecked();
  });
});

test('a bulk revoke that empties the page returns to the last one', async ({ page }) => {
  const company = await createCompany();
  await createPendingAuthorizations(company, 27);
  await signInToDashboard(page, company.admin, '/authorizations?status=pending&page=2');
  await page.getByLabel('Select this page').check();

  await clickButton(page, 'Revoke');
  await clickDialogButton(page, 'Revoke');

  await expect(page.getByRole('navigation', { name: 'Pages' })).toHaveText('1–25 of 25');
});
