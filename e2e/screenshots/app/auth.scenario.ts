import {
  fillCredentials,
  getField,
  openSignIn,
  openSignUp,
  pressButton,
} from '@/e2e/app/accountSteps';
import { getUrl, test } from '@/e2e/support';

import { captureScreen } from '../captureScreen';

const CREDENTIALS = { email: 'noor@northgate.example', password: 'seven green doors' };

test('sign in', async ({ page }) => {
  await openSignIn(page);
  await captureScreen(page, 'sign-in');

  await fillCredentials(page, CREDENTIALS);
  await pressButton(page, 'Sign in');
  await page.getByText('Wrong email or password').waitFor();
  await captureScreen(page, 'sign-in-wrong-password');
});

test('sign-in lockout', async ({ page }) => {
  await page.route(getUrl('server', '/auth/login'), (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '840', 'Access-Control-Expose-Headers': 'Retry-After' },
      json: { code: 'rate_limited', message: 'Rate limit exceeded' },
    }),
  );
  await openSignIn(page);
  await fillCredentials(page, CREDENTIALS);
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-lockout');
});

test('sign-in code', async ({ page }) => {
  await page.clock.install();
  await openSignIn(page);
  await getField(page, 'Work email').fill(
    'maximiliana.wolfeschlegelsteinhausen@atlantic-intercontinental-water.example',
  );
  await pressButton(page, 'Email me a code');
  await getField(page, '6-digit code').fill('482713');
  await page.getByRole('alert').waitFor();
  await page.clock.fastForward('00:30');
  await captureScreen(page, 'sign-in-code-wrong');
});

test('sign up', async ({ page }) => {
  await openSignUp(page);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');

  await fillCredentials(page, CREDENTIALS);
  await captureScreen(page, 'sign-up');

  await pressButton(page, 'Create account');
  await getField(page, '6-digit code').fill('4827');
  await captureScreen(page, 'confirm-email');

  await page.reload();
  await getField(page, '6-digit code').fill('482713');
  await captureScreen(page, 'confirm-email-resumed');
});

test('reset password', async ({ page }) => {
  await openSignIn(page);
  await getField(page, 'Work email').fill(CREDENTIALS.email);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');

  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill('482713');
  await captureScreen(page, 'reset-password');
});
