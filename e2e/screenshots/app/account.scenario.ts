import { getPhotoPath } from '@/dev/images';
import {
  choosePhoto,
  confirmPasswordSheet,
  deleteAccount,
  getField,
  openAccount,
  pressButton,
} from '@/e2e/app/accountSteps';
import {
  createAccount,
  createCompany,
  openApp,
  SAMPLE_REPRESENTATIVE,
  signInToApp,
  test,
} from '@/e2e/support';
import { EXTREME_CASES } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

test('account, signed out', async ({ page }) => {
  await openAccount(page);
  await captureScreen(page, 'account-signed-out');
});

test('account and its sheets', async ({ page }) => {
  await openAccount(page, SAMPLE_REPRESENTATIVE);
  await captureScreen(page, 'account');

  await pressButton(page, 'Remove photo');
  await captureScreen(page, 'account-remove-photo');
  await pressButton(page, 'Keep my photo');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'account-delete');
});

test('new password', async ({ page }) => {
  await openAccount(page, await createAccount());
  await pressButton(page, 'Set a new password');
  await captureScreen(page, 'account-password');

  await confirmPasswordSheet(page);
  await getField(page, '6-digit code').fill('482713');
  await captureScreen(page, 'account-password-code');
});

test('account of a last admin', async ({ page }) => {
  await openAccount(page, (await createCompany()).admin);
  await deleteAccount(page);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-delete-last-admin');
});

for (const { label, name } of EXTREME_CASES) {
  test(`account, ${label}`, async ({ page }) => {
    await openAccount(page, await createAccount({ displayName: name }));
    await captureScreen(page, `account-${label}`);
  });
}

test('profile setup', async ({ page }) => {
  await signInToApp(page, await createAccount({ displayName: null }));
  await getField(page, 'Your name').waitFor();
  await captureScreen(page, 'profile-setup');

  await getField(page, 'Your name').fill('Maya Okafor');
  await choosePhoto(page, getPhotoPath('maya'));
  await page.context().setOffline(true);
  await pressButton(page, 'Save and continue');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-setup-upload-failed');
});

test('profile setup, camera denied', async ({ page }) => {
  await signInToApp(page, await createAccount({ displayName: null }));
  await openApp(page, { camera: 'denied' });
  await getField(page, 'Your name').fill('Maya Okafor');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'profile-setup-camera-denied');
});

test('edit profile', async ({ page }) => {
  await openAccount(page, SAMPLE_REPRESENTATIVE);
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');

  await getField(page, 'Your name').fill('Maya Lindqvist');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-edit-discard');
});
