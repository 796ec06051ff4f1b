import { getPhotoPath } from '@/dev/images';
import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  findAccessibilityViolations,
  getUrl,
  openApp,
  scanQrCode,
  test,
} from '@/e2e/support';

import {
  choosePhoto,
  deleteAccount,
  fillCredentials,
  openAccount,
  pressButton,
} from './accountSteps';

const PHOTO = { name: 'Photo of Maya Okafor' };

test('after Remove photo, the Account tab and the result show initials', async ({
  page,
  createPage,
}) => {
  const representative = await createAccount({ photo: 'maya' });
  const authorization = await createAuthorization({ representative });
  await openAccount(page, representative);
  await expect(page.getByRole('img', PHOTO)).toBeVisible();

  await pressButton(page, 'Remove photo');
  await pressButton(page.getByRole('dialog'), 'Remove photo');

  await expect(page.getByText('MO', { exact: true })).toBeVisible();
  const verifierPage = await createPage();
  await openApp(verifierPage);
  await scanQrCode(verifierPage, authorization.public_id);
  await expect(verifierPage.getByText('MO', { exact: true })).toBeVisible();
});

test('after Delete account, sign-in fails and the former ID shows Revoked', async ({ page }) => {
  const representative = await createAccount();
  const authorization = await createAuthorization({ representative });
  await openAccount(page, representative);

  await deleteAccount(page);

  await pressButton(page, 'Sign in');
  await fillCredentials(page, representative);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  await openApp(page);
  await scanQrCode(page, authorization.public_id);
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
});

test("a company's last admin is told to remove the company first", async ({ page }) => {
  const { admin } = await createCompany();
  await openAccount(page, admin);

  await deleteAccount(page);

  await expect(page.getByRole('alert')).toContainText('Remove the company');
});

test('an added photo appears on the result', async ({ page }) => {
  const representative = await createAccount();
  const authorization = await createAuthorization({ representative });
  await openAccount(page, representative);

  await pressButton(page, 'Add a photo');
  await choosePhoto(page, getPhotoPath('maya'));
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Verify' }).click();
  await scanQrCode(page, authorization.public_id);
  await expect(page.getByText('Check that this photo matches')).toBeVisible();
});

test('a failed upload can be retried without choosing the photo again', async ({ page }) => {
  await openAccount(page, await createAccount());
  await pressButton(page, 'Add a photo');
  await choosePhoto(page, getPhotoPath('maya'));
  await page.route(getUrl('server', '/me/photo'), (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('img', PHOTO)).toBeVisible();
});

test('the Account tab has no accessibility violations', async ({ page }) => {
  await openAccount(page, await createAccount({ photo: 'maya' }));
  await expect(page.getByRole('img', PHOTO)).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
