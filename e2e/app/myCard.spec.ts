import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  findAccessibilityViolations,
  getUrl,
  openApp,
  SAMPLE_IDS,
  SAMPLE_REPRESENTATIVE,
  scanImage,
  test,
  VIEWPORTS,
} from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { getQrCode, openTab, signInToTab } from './representativeSteps';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a signed-out phone verifies a card shown in the ${colorScheme} theme`, async ({
    page,
    createPage,
  }) => {
    const representative = await createAccount({ photo: 'maya' });
    const company = await createCompany();
    await createAuthorization({ company, representative });
    await page.emulateMedia({ colorScheme });
    await signInToTab(page, representative, 'My Card');
    await expect(getQrCode(page)).toBeVisible();
    const verifierPage = await createPage();
    await openApp(verifierPage);

    await scanImage(verifierPage, await page.screenshot());

    await expect(verifierPage.getByRole('heading', { name: 'Active' })).toBeVisible();
    await expect(verifierPage.getByText('Maya Okafor')).toBeVisible();
    await expect(verifierPage.getByText('Field Technician')).toBeVisible();
    await expect(verifierPage.getByRole('img', { name: `${company.name} logo` })).toBeVisible();
    await expect(verifierPage.locator('body')).not.toContainText(representative.email);
  });
}

test('a card with the longest values is whole and scannable on a small phone', async ({
  page,
  createPage,
}) => {
  const representative = await createAccount();
  const company = await createCompany({ name: LONGEST.companyName });
  await createAuthorization({ representative, company });
  const { public_id: publicId } = await createAuthorization({
    representative,
    company,
    name: LONGEST.name,
    role: LONGEST.role,
  });
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await signInToTab(page, representative, 'My Card');
  await expect(page.getByText(publicId)).toBeInViewport({ ratio: 1 });
  const verifierPage = await createPage();
  await openApp(verifierPage);

  await scanImage(verifierPage, await page.screenshot());

  await expect(verifierPage.getByText(LONGEST.name)).toBeVisible();
});

test('dragging a card past halfway shows the next one', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');
  await getQrCode(page).hover({ position: { x: 300, y: 150 } });

  await page.mouse.down();
  await page.mouse.move(30, 450, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Card 2 of 2' })).toBeVisible();
  await expect(page.getByText(SAMPLE_IDS.activeWithUnverifiedDomain)).toBeInViewport({ ratio: 1 });
});

test('Next card brings the next card into view', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');

  await page.getByRole('button', { name: 'Next card' }).click();

  await expect(page.getByText(SAMPLE_IDS.activeWithUnverifiedDomain)).toBeInViewport({ ratio: 1 });
});

test('Show card brings that card into view', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');
  await expect(page.getByText(SAMPLE_IDS.active)).toBeInViewport();
  await openTab(page, 'Authorizations');
  await page.getByRole('button', { name: /^Cedar Home Care/ }).click();

  await page.getByRole('button', { name: 'Show card for this authorization' }).click();

  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByText(SAMPLE_IDS.activeWithUnverifiedDomain)).toBeInViewport({ ratio: 1 });
});

test('a launch without a connection shows the saved card', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');
  await expect(getQrCode(page)).toBeVisible();
  await page.route(getUrl('server', '/**'), (route) => route.abort());

  await page.reload();
  await openTab(page, 'My Card');

  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('My Card has no accessibility violations', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'My Card');
  await expect(getQrCode(page)).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
