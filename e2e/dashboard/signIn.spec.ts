import type { Page } from '@playwright/test';

import {
  createAccount,
  createApiClient,
  createCompany,
  expect,
  generateEmail,
  openDashboard,
  readNextCode,
  test,
} from '@/e2e/support';

import { clickButton, submitSignIn } from './helpers';

const NEW_PASSWORD = 'lantern-orchard-57';

async function requestSignInCode(page: Page) {
  const { email } = await createAccount();
  await openDashboard(page, '/sign-in/code');
  await page.getByLabel('Work email').fill(email);
  await clickButton(page, 'Send code');
  return readNextCode(email);
}

test('signing up and confirming the email leads to company setup', async ({ page }) => {
  const email = generateEmail();
  await openDashboard(page, '/sign-up');

  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password (optional)').fill(NEW_PASSWORD);
  await clickButton(page, 'Create account');
  await page.getByLabel('Code').fill(await readNextCode(email));

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});

test('a reload during sign-up keeps the code step and asks for the password again', async ({
  page,
}) => {
  const credentials = { email: generateEmail(), password: NEW_PASSWORD };
  await openDashboard(page, '/sign-up');
  await page.getByLabel('Work email').fill(credentials.email);
  await page.getByLabel('Password (optional)').fill(credentials.password);
  await clickButton(page, 'Create account');
  await page.getByLabel('Code').waitFor();

  await page.reload();
  await page.getByLabel('Code').fill(await readNextCode(credentials.email));
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await clickButton(page, 'Confirm email');

  await page.waitForURL('/dashboard/welcome/company');
  const { response } = await createApiClient().POST('/auth/login', { body: credentials });
  expect(response.status).toBe(200);
});

test('a common password is refused at its field', async ({ page }) => {
  await openDashboard(page, '/sign-up');

  await page.getByLabel('Work email').fill(generateEmail());
  await page.getByLabel('Password (optional)').fill('password');
  await clickButton(page, 'Create account');

  await expect(page.getByLabel('Password (optional)')).toHaveAccessibleDescription(
    /too easy to guess/,
  );
});

test('signing in returns to the requested URL', async ({ page }) => {
  const { admin } = await createCompany();
  await openDashboard(page, '/authorizations?status=pending');

  await submitSignIn(page, ` ${admin.email.toUpperCase()} `, admin.password);

  await expect(page).toHaveURL('/dashboard/authorizations?status=pending');
});

test('a wrong password shows what to do next', async ({ page }) => {
  const { email } = await createAccount();
  await openDashboard(page);

  await submitSignIn(page, email, 'not-the-password');

  await expect(page.getByRole('alert')).toContainText('sign in with an emailed code');
});

test('an emailed code signs in when it is pasted with a space', async ({ page }) => {
  const { admin } = await createCompany();
  await openDashboard(page);

  await page.getByLabel('Work email').fill(admin.email);
  await page.getByRole('link', { name: 'Email me a code' }).click();
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill((await readNextCode(admin.email)).replace(/\d{3}/, '$& '));

  await expect(page).toHaveURL('/dashboard/authorizations');
});

test('a wrong code is refused at its field', async ({ page }) => {
  await openDashboard(page, '/sign-in/code');

  await page.getByLabel('Work email').fill(generateEmail());
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill('123456');

  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(/wrong or has expired/);
});

test('the right code can be typed directly after a wrong one', async ({ page }) => {
  const code = await requestSignInCode(page);
  await page.getByLabel('Code').fill('000000');
  await page.getByText('That code is wrong').waitFor();

  await page.keyboard.type(code);

  await expect(page).toHaveURL('/dashboard/welcome/company');
});

test('"Send a new code" clears the digits', async ({ page }) => {
  await page.clock.install();
  await requestSignInCode(page);
  await page.getByLabel('Code').fill('123');
  await page.clock.runFor('00:31');

  await clickButton(page, 'Send a new code');

  await expect(page.getByLabel('Code')).toHaveValue('');
});

test('a code in Persian digits signs in', async ({ page }) => {
  const code = await requestSignInCode(page);

  await page
    .getByLabel('Code')
    .fill(code.replace(/\d/g, (digit) => Number(digit).toLocaleString('fa')));

  await expect(page).toHaveURL('/dashboard/welcome/company');
});

test('a password reset sets a password that signs in', async ({ page, createPage }) => {
  const { email } = await createAccount();
  await openDashboard(page, '/reset-password');
  await page.getByLabel('Work email').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill(await readNextCode(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Set new password');
  await page.waitForURL('/dashboard/welcome/company');

  const otherPage = await createPage();
  await openDashboard(otherPage);
  await submitSignIn(otherPage, email, NEW_PASSWORD);

  await expect(otherPage).toHaveURL('/dashboard/welcome/company');
});
