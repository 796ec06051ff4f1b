import {
  createAccount,
  createAuthorization,
  expect,
  requireSuccess,
  SAMPLE_IDS,
  test,
} from '@/e2e/support';

import { getMainHeading, openCheck } from './support';

const REFUSAL_ADVICE = "Don't let them in or pay. Call the company on a number you already have.";
const PHOTO_FAILED_ADVICE = "The photo didn't load. Try again, or ask for photo ID.";

for (const [status, label, summary, advice] of [
  ['active', 'Active', 'Authorized by Northgate Energy', 'Compare this photo with their face.'],
  ['pending', 'Pending', 'Not authorized yet', "They haven't accepted this authorization."],
  ['revoked', 'Revoked', 'No longer authorized', REFUSAL_ADVICE],
  ['rejected', 'Rejected', 'This authorization was declined', REFUSAL_ADVICE],
  ['expired', 'Expired', /Ended on \w+ \d+, \d{4}/, REFUSAL_ADVICE],
] as const) {
  test(`shows the ${status} status with its summary and advice`, async ({ page }) => {
    await openCheck(page, SAMPLE_IDS[status]);

    await expect(getMainHeading(page)).toHaveText(label);
    await expect(page.getByText(summary)).toBeVisible();
    await expect(page.getByText(advice)).toBeVisible();
  });
}

test('shows the face, name, role and company without scrolling', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await expect(page.getByAltText('Photo of Maya Okafor')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeInViewport();
  await expect(page.getByText('Field Technician')).toBeInViewport();
  await expect(page.getByAltText('Northgate Energy logo')).toBeInViewport();
});

test('shows initials and says so when the photo fails to load', async ({ page }) => {
  await page.route('**/media/photos/*', (route) => route.abort());

  await openCheck(page, SAMPLE_IDS.active);

  await expect(page.getByText(PHOTO_FAILED_ADVICE)).toBeVisible();
  await expect(page.getByText('MO', { exact: true })).toBeVisible();
});

test('Try again loads a photo that failed', async ({ page }) => {
  await page.route('**/media/photos/*', (route) => route.abort(), { times: 1 });
  await openCheck(page, SAMPLE_IDS.active);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByAltText('Photo of Maya Okafor')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText(PHOTO_FAILED_ADVICE)).toBeHidden();
});

test('a photo that hangs shows progress, and then times out', async ({ page }) => {
  await page.clock.install();
  await page.route('**/media/photos/*', () => {});
  await page.goto(`/check?id=${SAMPLE_IDS.active}`, { waitUntil: 'domcontentloaded' });
  await expect(page.getByLabel('Loading photo')).toBeVisible();

  await page.clock.fastForward('00:08');

  await expect(page.getByText(PHOTO_FAILED_ADVICE)).toBeVisible();
});

test('shows initials when the logo fails to load', async ({ page }) => {
  await page.route('**/media/logos/*', (route) => route.abort());

  await openCheck(page, SAMPLE_IDS.active);

  await expect(page.getByAltText('Northgate Energy logo')).toBeHidden();
  await expect(page.getByText('NE', { exact: true })).toBeVisible();
});

test('Check again shows that a pending authorization was accepted', async ({ page }) => {
  const representative = await createAccount();
  const { id, public_id } = await createAuthorization({ status: 'pending', representative });
  await openCheck(page, public_id);
  await requireSuccess(
    representative.client.POST('/authorizations/{id}/accept', { params: { path: { id } } }),
  );

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(getMainHeading(page)).toHaveText('Active');
});

test.describe('in another locale and time zone', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Asia/Tokyo' });

  test('shows local times', async ({ page }) => {
    const { public_id } = await createAuthorization({
      expiresAt: new Date('2099-03-04T20:30:00Z'),
    });

    await openCheck(page, public_id);

    await expect(page.getByText('5 Mar 2099, 5:30')).toBeVisible();
    await expect(page.getByText(/^Checked today at [\d:]+$/)).toBeVisible();
  });
});
