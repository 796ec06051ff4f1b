import { getLogoPath, getPhotoPath } from '@/dev/images';
import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  findAccessibilityViolations,
  getUrl,
  openApp,
  readNextCode,
  requireSuccess,
  scanQrCode,
  test,
} from '@/e2e/support';

import {
  choosePhoto,
  confirmPasswordSheet,
  deleteAccount,
  fillCredentials,
  getField,
  openAccount,
  pressButton,
} from './accountSteps';
import { signInToTab } from './representativeSteps';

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
  await expect(page.getByText('Compare this photo with their face')).toBeVisible();
});

test('a transparent PNG is saved on white', async ({ page }) => {
  await openAccount(page, await createAccount());
  await pressButton(page, 'Add a photo');
  await choosePhoto(page, getLogoPath('transparent'));
  const upload = page.waitForResponse(getUrl('server', '/me/photo'));

  await pressButton(page, 'Save');

  const cornerPixel = await page.evaluate(
    async (url) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(await createImageBitmap(await (await fetch(url)).blob()), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    (await (await upload).json()).photo_url,
  );
  expect(cornerPixel).toEqual([255, 255, 255, 255]);
});

test('a new password signs out the other devices', async ({ page }) => {
  const account = await createAccount();
  await openAccount(page, account);
  await pressButton(page, 'Set a new password');
  await confirmPasswordSheet(page);

  await getField(page, '6-digit code').fill(await readNextCode(account.email));
  await getField(page, 'New password').fill('seven green doors');
  await pressButton(page, 'Save password');

  await expect(page.getByText('Password saved.')).toBeVisible();
  expect((await account.client.GET('/me')).response.status).toBe(401);
});

test('a deletion whose response is lost is reported as done', async ({ page }) => {
  await openAccount(page, await createAccount());
  await page.route(getUrl('server', '/account'), async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test("a new account does not list a deleted account's authorizations", async ({ page }) => {
  const representative = await createAccount();
  await createAuthorization({ representative });
  await requireSuccess(representative.client.DELETE('/account'));

  await signInToTab(page, await createAccount({ email: representative.email }), 'Authorizations');

  await expect(page.getByText('No authorizations yet.')).toBeVisible();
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
