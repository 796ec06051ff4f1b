import {
  createAccount,
  createAuthorization,
  createCompany,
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
  const company = await createCompany();
  const { rep_email: email } = await createAuthorization({ status: 'pending', company });
  await openSignUp(page);

  await fillCredentials(page, { email, password: 'seven green doors' });
  await pressButton(page, 'Create account');
  await getField(page, '6-digit code').fill(await readNextCode(email));
  await expect(getField(page, 'Your name')).toHaveValue('Maya Okafor');
  await pressButton(page, 'Save and continue');

  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await expect(getRow(page, 'Pending')).toHaveAccessibleName(
    `${company.name}, Field Technician, Pending`,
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

test('a repeated tap on Accept does not accept the next company', async ({ page }) => {
  const representative = await createAccount();
  await createAuthorization({ status: 'pending', representative });
  await createAuthorization({ status: 'pending', representative });
  await signInToTab(page, representative, 'Authorizations');
  const box = (await page
    .getByRole('button', { name: /^Accept/ })
    .first()
    .boundingBox())!;
  const tapAccept = () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await tapAccept();
  await page.getByText('Accepted', { exact: true }).waitFor();

  await tapAccept();

  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await expect(page.getByText('1 is waiting for your answer')).toBeVisible();
});

test('the Accepted toast covers neither Back nor Show card', async ({ page }) => {
  const representative = await createAccount();
  await createAuthorization({ status: 'pending', representative });
  await signInToTab(page, representative, 'Authorizations');
  await getRow(page, 'Pending').click();

  await page.getByRole('button', { name: /^Accept/ }).click();

  const showCard = (await page.getByRole('button', { name: /^Show card/ }).boundingBox())!;
  const back = (await page.getByRole('button', { name: 'Back' }).boundingBox())!;
  await expect(async () => {
    const toast = (await page.getByText('Accepted. Your card').locator('..').boundingBox())!;
    expect(toast.y).toBeGreaterThan(back.y + back.height);
    expect(toast.y + toast.height).toBeLessThan(showCard.y);
  }).toPass();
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
