import type { Page } from '@playwright/test';

import {
  createAccount,
  createApiClient,
  expect,
  findAccessibilityViolations,
  generateEmail,
  readNextCode,
  test,
} from '@/e2e/support';

import {
  fillCredentials,
  getField,
  openAccount,
  openSignIn,
  openSignUp,
  pressButton,
} from './accountSteps';

const NEW_PASSWORD = 'seven green doors';

async function enterEmailedCode(page: Page, email: string) {
  await getField(page, '6-digit code').fill(await readNextCode(email));
}

async function expectSignedIn(page: Page) {
  await expect(page.getByRole('tab', { name: 'Authorizations', selected: true })).toBeVisible();
}

async function getLoginStatus(email: string, password: string) {
  const { response } = await createApiClient().POST('/auth/login', { body: { email, password } });
  return response.status;
}

test('signs up with a password, confirms the email and sets up a profile', async ({ page }) => {
  const email = generateEmail();
  await openSignUp(page);

  await fillCredentials(page, { email, password: NEW_PASSWORD });
  await pressButton(page, 'Create account');
  await enterEmailedCode(page, email);
  await getField(page, 'Your name').fill('Maya Okafor');
  await pressButton(page, 'Save and continue');

  await expectSignedIn(page);
  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
});

test('keeps a sign-up and its password over a restart', async ({ page }) => {
  const email = generateEmail();
  await openSignUp(page);
  await fillCredentials(page, { email, password: NEW_PASSWORD });
  await pressButton(page, 'Create account');
  await getField(page, '6-digit code').waitFor();

  await page.reload();
  await enterEmailedCode(page, email);
  await getField(page, 'Enter your password again').fill(NEW_PASSWORD);
  await pressButton(page, 'Confirm email');

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
});

test('signs up with a code only', async ({ page }) => {
  const email = generateEmail();
  await openSignUp(page);

  await getField(page, 'Work email').fill(email);
  await pressButton(page, 'Sign up with a code');
  await enterEmailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('refuses a common password', async ({ page }) => {
  await openSignUp(page);

  await fillCredentials(page, { email: generateEmail(), password: 'password123' });
  await pressButton(page, 'Create account');

  await expect(page.getByRole('alert')).toContainText('too easy to guess');
});

test('signs in with a password', async ({ page }) => {
  await openSignIn(page);

  await fillCredentials(page, await createAccount());
  await pressButton(page, 'Sign in');

  await expectSignedIn(page);
});

test('signs in with an emailed code', async ({ page }) => {
  const { email } = await createAccount();
  await openSignIn(page);

  await getField(page, 'Work email').fill(email);
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, email);

  await expectSignedIn(page);
});

test('takes the right code typed straight after a wrong one', async ({ page }) => {
  const { email } = await createAccount();
  await openSignIn(page);
  await getField(page, 'Work email').fill(email);
  await pressButton(page, 'Email me a code');
  const code = await readNextCode(email);
  await getField(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();

  await page.keyboard.type(code);

  await expectSignedIn(page);
});

test('finishes an abandoned sign-up with a sign-in code', async ({ page }) => {
  const email = generateEmail();
  await createApiClient().POST('/auth/signup', { body: { email, password: NEW_PASSWORD } });
  await readNextCode(email);
  await openSignIn(page);

  await getField(page, 'Work email').fill(email);
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('resets a forgotten password', async ({ page }) => {
  const { email } = await createAccount();
  await openSignIn(page);

  await getField(page, 'Work email').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await enterEmailedCode(page, email);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expectSignedIn(page);
  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
});

test('stays signed in after a restart', async ({ page }) => {
  await openSignIn(page);
  await fillCredentials(page, await createAccount());
  await pressButton(page, 'Sign in');
  await expectSignedIn(page);

  await page.reload();
  await page.getByRole('tab', { name: 'Authorizations' }).click();

  await expect(page.getByText('No authorizations yet.')).toBeVisible();
});

test('stays signed out after a restart', async ({ page }) => {
  await openAccount(page, await createAccount());
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab')).toHaveCount(2);
});

test('the sign-in screen has no accessibility violations', async ({ page }) => {
  await openSignIn(page);
  await expect(getField(page, 'Work email')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
