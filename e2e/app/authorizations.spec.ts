import {
  createAccount,
  createAuthorization,
  expect,
  findAccessibilityViolations,
  readNextCode,
  SAMPLE_REPRESENTATIVE,
  scanQrCode,
  test,
} from '@/e2e/support';

import { fillCredentials, getField, openSignUp, pressButton } from './accountSteps';
import { getQrCode, getRow, openTab, signInToTab } from './representativeSteps';

test('a new account finds the authorization issued to its email under Pending', async ({
  page,
}) => {
  const { rep_email: email } = await createAuthorization({ status: 'pending' });
  await openSignUp(page);

  await fillCredentials(page, { email, password: 'seven green doors' });
  await pressButton(page, 'Create account');
  await getField(page, '6-digit code').fill(await readNextCode(email));
  await getField(page, 'Your name').fill('Maya Okafor');
  await pressButton(page, 'Save and continue');

  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await expect(getRow(page, 'Pending')).toHaveAccessibleName(
    'Northgate Energy, Field Technician, Pending',
  );
});

test('Accept moves the row to Active and puts a QR code on My Card', async ({ page }) => {
  const representative = await createAccount();
  await createAuthorization({ status: 'pending', representative });
  await signInToTab(page, representative, 'Authorizations');

  await page.getByRole('button', { name: /^Accept/ }).click();

  await expect(page.getByRole('heading', { name: /^(Pending|Active)$/ })).toHaveText(['Active']);
  await openTab(page, 'My Card');
  await expect(getQrCode(page)).toBeVisible();
});

test('after Reject, the row and a verification show Rejected', async ({ page }) => {
  const representative = await createAccount();
  const authorization = await createAuthorization({ status: 'pending', representative });
  await signInToTab(page, representative, 'Authorizations');

  await page.getByRole('button', { name: /^Reject/ }).click();
  await pressButton(page, 'Reject authorization');

  await expect(getRow(page, 'Rejected')).toBeVisible();
  await openTab(page, 'Verify');
  await scanQrCode(page, authorization.public_id);
  await expect(page.getByRole('heading', { name: 'Rejected' })).toBeVisible();
});

test('Authorizations has no accessibility violations', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Authorizations');
  await expect(getRow(page, 'Pending')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('Authorization Detail has no accessibility violations', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Authorizations');
  await getRow(page, 'Pending').click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
