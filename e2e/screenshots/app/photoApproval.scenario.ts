import { getPhotoPath } from '@/dev/images';
import { choosePhoto, getField, pressButton } from '@/e2e/app/accountSteps';
import { createChangedPhoto, reviewPhoto } from '@/e2e/app/photoSteps';
import { getQrCode, getRow, openTab, signInToTab } from '@/e2e/app/representativeSteps';
import { createCompany, getUrl, test } from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

const CASES = [
  { label: 'waiting' },
  { label: 'declined', isDeclined: true },
  { label: 'longest', companyName: LONGEST.companyName, name: LONGEST.name, role: LONGEST.role },
];

for (const { label, isDeclined, companyName, name, role } of CASES) {
  test(`photo approval, ${label}`, async ({ page }) => {
    const company = await createCompany({ name: companyName });
    const representative = await createChangedPhoto({ company, name, role });
    if (isDeclined) await reviewPhoto(company, 'decline');
    await signInToTab(page, representative, 'My Card');
    await getQrCode(page).waitFor();
    await captureScreen(page, `photo-${label}-card`);

    await openTab(page, 'Account');
    await captureScreen(page, `photo-${label}-account`);

    await openTab(page, 'Authorizations');
    await captureScreen(page, `photo-${label}-list`);

    await getRow(page, 'Active').click();
    await captureScreen(page, `photo-${label}-detail`);
  });
}

test('changing a photo, with a save that half fails', async ({ page }) => {
  const representative = await createChangedPhoto({ company: await createCompany() });
  await signInToTab(page, representative, 'Account');
  await pressButton(page, 'Edit profile');
  await choosePhoto(page, getPhotoPath('priya'));
  await getField(page, 'Your name').fill('Maya Lindqvist');
  await captureScreen(page, 'photo-change');

  await page.route(getUrl('server', '/me'), (route) => route.abort());
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'photo-change-half-saved');

  await pressButton(page, 'Back');
  await captureScreen(page, 'photo-change-discard');
});
