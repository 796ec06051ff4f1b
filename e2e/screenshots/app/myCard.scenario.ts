import { getQrCode, getRow, openTab, signInToTab } from '@/e2e/app/representativeSteps';
import {
  createAccount,
  createAuthorization,
  createCompany,
  SAMPLE_REPRESENTATIVE,
  test,
} from '@/e2e/support';
import { EXTREME_CASES } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

test('my card', async ({ page, context }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');
  await getQrCode(page).waitFor();
  await captureScreen(page, 'card');

  await page.getByRole('button', { name: 'Next card' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'card-offline');
});

test('my card without a photo, then revoked', async ({ page }) => {
  const company = await createCompany();
  const representative = await createAccount();
  const { id } = await createAuthorization({ company, representative });
  await signInToTab(page, representative, 'My Card');
  await getQrCode(page).waitFor();
  await captureScreen(page, 'card-no-photo');

  await company.admin.client.POST('/authorizations/{id}/revoke', {
    params: { path: { id } },
    body: {},
  });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await page.getByText('Card removed').waitFor();
  await captureScreen(page, 'card-removed');
});

test('a saved card past its end date', async ({ page, context }) => {
  const representative = await createAccount();
  const expiresAt = new Date(Date.now() + 3_600_000);
  await createAuthorization({ representative, expiresAt });
  await signInToTab(page, representative, 'Authorizations');
  await getRow(page, 'Active').waitFor();
  await context.setOffline(true);
  await page.clock.setSystemTime(expiresAt);

  await getRow(page, 'Expired').click();
  await captureScreen(page, 'detail-offline-expired');

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'My Card');
  await captureScreen(page, 'card-offline-expired');
});

for (const { label, name, role, company: companyOptions } of EXTREME_CASES) {
  test(`representative screens with ${label} values`, async ({ page }) => {
    const company = await createCompany(companyOptions);
    const representative = await createAccount();
    await createAuthorization({ status: 'pending', company, representative, name, role });
    await signInToTab(page, representative, 'Authorizations');
    await getRow(page, 'Pending').waitFor();
    await captureScreen(page, `authorizations-${label}`);

    await getRow(page, 'Pending').click();
    await captureScreen(page, `detail-${label}`);

    await page.getByRole('button', { name: /^Accept/ }).click();
    await page.getByRole('button', { name: /^Show card/ }).waitFor();
    await page.reload();
    await openTab(page, 'My Card');
    await getQrCode(page).waitFor();
    await captureScreen(page, `card-${label}`);
  });
}
