import { expect, getUrl, openApp, SAMPLE_IDS, scanQrCode, test } from '@/e2e/support';
import { getHeading, submitTypedId } from '@/e2e/support/verification';

const STATUS_LABELS = [
  ['active', 'Active'],
  ['pending', 'Pending'],
  ['revoked', 'Revoked'],
  ['rejected', 'Rejected'],
  ['expired', 'Expired'],
] as const;

test('manual entry: an ID in lower case with spaces shows its result', async ({ page }) => {
  await openApp(page);

  await submitTypedId(page, 'au 7k4m q9tx');

  await expect(getHeading(page, 'Active')).toBeVisible();
  await expect(page.getByText('Maya Okafor')).toBeVisible();
  await expect(page.getByText('Field Technician')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Northgate Energy logo' })).toBeVisible();
});

test('unknown ID: the app says that no authorization was found', async ({ page }) => {
  await openApp(page);

  await submitTypedId(page, 'AU-ZZZZ-ZZZZ');

  await expect(getHeading(page, 'No authorization found with this ID')).toBeVisible();
});

test('camera denied: the notice shows and the field still works', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await expect(getHeading(page, 'The camera is turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await submitTypedId(page, SAMPLE_IDS.active);

  await expect(getHeading(page, 'Active')).toBeVisible();
});

for (const [status, label] of STATUS_LABELS) {
  test(`a scanned QR image yields ${label}`, async ({ page }) => {
    await openApp(page);

    await scanQrCode(page, `repauth:v1:${SAMPLE_IDS[status]}`);

    await expect(getHeading(page, label)).toBeVisible();
  });
}

test('status, face, name, role and company show without scrolling', async ({ page }) => {
  await openApp(page);

  await scanQrCode(page, SAMPLE_IDS.active);

  for (const locator of [
    getHeading(page, 'Active'),
    page.getByRole('img', { name: 'Photo of Maya Okafor' }),
    page.getByText('Maya Okafor'),
    page.getByText('Field Technician'),
    page.getByText('Northgate Energy', { exact: true }),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('the company shows without scrolling when its request and the photo fail', async ({
  page,
}) => {
  await openApp(page);
  await page.route(getUrl('server', '/verify/*/company'), (route) => route.abort());
  await page.route(getUrl('server', '/media/**'), (route) => route.abort());

  await scanQrCode(page, SAMPLE_IDS.active);

  await expect(page.getByRole('button', { name: /^(Check|Try) again$/ })).toHaveCount(2);
  await expect(page.getByText('Northgate Energy', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the status needs one round trip after a scan', async ({ page }) => {
  await openApp(page);
  // Every other request stays unanswered, including a second one for the same ID.
  await page.route(getUrl('server', '/**'), () => {});
  await page.route(getUrl('server', '/verify/*'), (route) => route.continue(), { times: 1 });

  await scanQrCode(page, SAMPLE_IDS.active);

  await expect(getHeading(page, 'Active')).toBeVisible();
});

test('backspace removes one character at a time, dashes included', async ({ page }) => {
  await openApp(page);
  const field = page.getByLabel('Enter ID');
  await field.pressSequentially('au7k4mq');

  for (const expectedText of ['AU-7K4M-', 'AU-7K4M', 'AU-7K4']) {
    await field.press('Backspace');

    await expect(field).toHaveValue(expectedText);
  }
});

test('Edit ID returns to the field with the cursor in it', async ({ page }) => {
  await openApp(page);
  await scanQrCode(page, 'AU-ZZZZ-ZZZZ');

  await page.getByRole('button', { name: 'Edit ID' }).click();

  await expect(page.getByLabel('Enter ID')).toBeFocused();
});

test('replacing characters inside an ID keeps the cursor position', async ({ page }) => {
  await openApp(page);
  const field = page.getByLabel('Enter ID');
  await field.pressSequentially('AU-7X5M-Q9TX');
  await field.evaluate((input: HTMLInputElement) => input.setSelectionRange(6, 6));

  for (const key of ['Backspace', 'Backspace', 'K', '4']) await page.keyboard.press(key);

  await expect(field).toHaveValue('AU-7K4M-Q9TX');
});

test('a photo that failed loads on Try again', async ({ page }) => {
  await page.route(getUrl('server', '/media/**'), (route) => route.abort());
  await openApp(page);
  await scanQrCode(page, SAMPLE_IDS.active);
  await expect(page.getByText('Authorized by')).toBeVisible();
  await expect(page.getByText("The photo didn't load.")).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Enlarge photo of Maya Okafor' })).toBeVisible();
});
