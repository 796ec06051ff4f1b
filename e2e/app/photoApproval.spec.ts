import { getPhotoPath } from '@/dev/images';
import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  getUrl,
  requireSuccess,
  test,
} from '@/e2e/support';

import { choosePhoto, openAccount, pressButton } from './accountSteps';
import { createChangedPhoto, reviewPhoto } from './photoSteps';
import { openTab, signInToTab } from './representativeSteps';

test('the profile form names the company that a changed photo will wait for', async ({ page }) => {
  const company = await createCompany();
  const representative = await createAccount({ photo: 'maya' });
  await createAuthorization({ company, representative });
  await openAccount(page, representative);
  await pressButton(page, 'Edit profile');

  await choosePhoto(page, getPhotoPath('amara'));

  await expect(page.getByText(`will need approval from ${company.name}.`)).toBeVisible();
});

test('Account lists the company that declined, and not the one that approved', async ({ page }) => {
  const [approving, declining] = [await createCompany(), await createCompany()];
  const representative = await createChangedPhoto({ company: approving }, { company: declining });
  await reviewPhoto(approving, 'approve');
  await reviewPhoto(declining, 'decline');

  await openAccount(page, representative);

  await expect(page.getByText(declining.name)).toBeVisible();
  await expect(page.getByText('Latest photo declined')).toBeVisible();
  await expect(page.getByText(approving.name)).toBeHidden();
});

test('an offline card shows the photo that its verifiers see', async ({ page, request }) => {
  const representative = await createChangedPhoto({ company: await createCompany() });
  const { items } = await requireSuccess(representative.client.GET('/authorizations'));
  const visiblePhoto = await (await request.get(items[0]!.rep_photo_url!)).body();
  const savedPhoto = page
    .getByRole('img', { name: 'Photo of Maya Okafor' })
    .and(page.locator('[src^="data:"]'));
  await signInToTab(page, representative, 'My Card');
  await savedPhoto.waitFor();
  await page.route(getUrl('server', '/**'), (route) => route.abort());

  await page.reload();
  await openTab(page, 'My Card');

  await expect(savedPhoto).toHaveAttribute(
    'src',
    `data:image/jpeg;base64,${visiblePhoto.toString('base64')}`,
  );
});
