import type { Page } from '@playwright/test';

import {
  createAccount,
  createApiClient,
  createCompany,
  expect,
  openDashboard,
  readNextCode,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { clickButton, clickDialogButton, submitSignIn } from './helpers';

async function deleteAccount(page: Page) {
  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickDialogButton(page, 'Delete account');
}

test('a reload and a second tab at the same time both keep the session', async ({
  page,
  context,
}) => {
  const { admin } = await createCompany();
  await signInToDashboard(page, admin);
  await page.waitForURL('/dashboard/authorizations');
  const secondTab = await context.newPage();

  await Promise.all([page.reload(), openDashboard(secondTab)]);

  await expect(page.getByText('No authorizations yet')).toBeVisible();
  await expect(secondTab.getByText('No authorizations yet')).toBeVisible();
});

test('an unreachable server at startup offers a retry that keeps the session', async ({ page }) => {
  await page.route('/auth/refresh', (route) => route.abort(), { times: 1 });
  await signInToDashboard(page, await createAccount());

  await clickButton(page, 'Try again');

  await expect(page).toHaveURL('/dashboard/welcome/company');
});

test('signing out lasts across a page load', async ({ page }) => {
  await signInToDashboard(page, await createAccount(), '/account');

  await clickButton(page, 'Sign out');
  await page.waitForURL('/dashboard/sign-in');
  await openDashboard(page, '/account');

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page }) => {
  const account = await createAccount();
  await signInToDashboard(page, account, '/account');

  await deleteAccount(page);
  await submitSignIn(page, account.email, account.password);

  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test("a company's last admin is told to remove the company first", async ({ page }) => {
  const { admin } = await createCompany();
  await signInToDashboard(page, admin, '/account');

  await deleteAccount(page);

  await expect(page.getByRole('alert')).toContainText('remove the company first');
});

test.describe('setting a new password', () => {
  const NEW_PASSWORD = 'lantern-orchard-57';

  async function submitNewPassword(page: Page) {
    const account = await createAccount();
    await signInToDashboard(page, account, '/account');
    await clickButton(page, 'Set a new password');
    await page.getByLabel('Code').fill(await readNextCode(account.email));
    await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
    await clickButton(page, 'Save password');
    return account;
  }

  async function setNewPassword(page: Page) {
    const account = await submitNewPassword(page);
    await page.getByText('Password saved').waitFor();
    return account;
  }

  test('makes that password sign in', async ({ page }) => {
    const { email } = await setNewPassword(page);

    await clickButton(page, 'Sign out');
    await submitSignIn(page, email, NEW_PASSWORD);

    await expect(page).toHaveURL('/dashboard/welcome/company');
  });

  test('ends the other sessions', async ({ page }) => {
    const { client } = await setNewPassword(page);

    expect((await client.GET('/me')).response.status).toBe(401);
  });

  test('keeps this session across a reload', async ({ page }) => {
    await setNewPassword(page);

    await page.reload();

    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('says which password to use when a lost response ends the session', async ({ page }) => {
    // `route.fetch` would store the response's session cookie in the browser.
    await page.route('/auth/reset-password', async (route) => {
      await createApiClient().POST('/auth/reset-password', {
        body: route.request().postDataJSON(),
      });
      await route.abort();
    });

    await submitNewPassword(page);

    await page.waitForURL('/dashboard/sign-in');
    await expect(page.getByRole('alert')).toContainText('sign in with your new password');
  });
});

test('the daily summary stays off after a reload', async ({ page }) => {
  await signInToDashboard(page, (await createCompany()).admin, '/account');

  await page.getByRole('switch', { name: 'daily summary', checked: true }).press('Space');
  await page.getByText('Daily summary turned off').waitFor();
  await page.reload();

  await expect(
    page.getByRole('switch', { name: 'daily summary', disabled: false }),
  ).not.toBeChecked();
});

test('Account links to the privacy page', async ({ page }) => {
  await signInToDashboard(page, await createAccount(), '/account');

  const [privacyPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('link', { name: 'Read about privacy' }).click(),
  ]);

  await expect(privacyPage.getByRole('heading', { level: 1 })).toContainText(/privacy/i);
});
