import type { Page } from '@playwright/test';

import {
  createAccount,
  createApiClient,
  createAuthorization,
  createCompany,
  expect,
  requireSuccess,
  signInToDashboard,
  test,
  type Company,
} from '@/e2e/support';

import {
  clickButton,
  clickDialogButton,
  getDetailPanel,
  getRow,
  getRowNames,
  uploadPhoto,
} from './helpers';

/** Returns the photo that verifiers see. */
async function getVisiblePhotoUrl(publicId: string) {
  const result = await requireSuccess(
    createApiClient().GET('/verify/{publicId}', { params: { path: { publicId } } }),
  );
  return result.rep_photo_url;
}

async function createCardWithPhoto(company: Company, name = 'Maya Okafor') {
  const representative = await createAccount({ photo: 'maya' });
  const { id, public_id: publicId } = await createAuthorization({ company, representative, name });
  return { representative, id, publicId, firstPhotoUrl: await getVisiblePhotoUrl(publicId) };
}

function getNewPhotoUrl(page: Page) {
  return page.getByRole('figure', { name: 'New, added' }).getByRole('img').getAttribute('src');
}

async function decide(page: Page, decision: 'Approve' | 'Decline') {
  await clickButton(page, decision);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test("a friend's face stays off the result, and the history shows the change", async ({ page }) => {
  const company = await createCompany();
  const { representative, id, publicId, firstPhotoUrl } = await createCardWithPhoto(company);

  await uploadPhoto(representative, 'amara');

  await page.goto(`/check?id=${publicId}`);
  const photo = page.getByRole('img', { name: 'Photo of Maya Okafor' }).first();
  await expect(photo).toHaveAttribute('src', firstPhotoUrl!);
  await signInToDashboard(page, company.admin, `/authorizations/${id}`);
  await expect(getDetailPanel(page)).toContainText('Photo to review');
  await expect(page.getByRole('list', { name: 'History' })).toContainText('Photo changed');
});

test('approving shows the new photo to verifiers', async ({ page }) => {
  const company = await createCompany();
  const { representative, publicId } = await createCardWithPhoto(company);
  await uploadPhoto(representative, 'amara');
  await signInToDashboard(page, company.admin);
  await clickButton(page, 'Photo to review');
  const newPhotoUrl = await getNewPhotoUrl(page);

  await decide(page, 'Approve');

  expect(await getVisiblePhotoUrl(publicId)).toBe(newPhotoUrl);
});

test('declining keeps the earlier photo', async ({ page }) => {
  const company = await createCompany();
  const { representative, id, publicId, firstPhotoUrl } = await createCardWithPhoto(company);
  await uploadPhoto(representative, 'amara');
  await signInToDashboard(page, company.admin, `/authorizations/${id}`);
  await clickButton(page, 'Review photo');

  await decide(page, 'Decline');

  expect(await getVisiblePhotoUrl(publicId)).toBe(firstPhotoUrl);
  await expect(getDetailPanel(page)).toContainText(`Photo declined by ${company.admin.email}`);
});

test("a photo that changes after the admin's look is shown instead of approved", async ({
  page,
}) => {
  const company = await createCompany();
  const { representative, publicId, firstPhotoUrl } = await createCardWithPhoto(company);
  await uploadPhoto(representative, 'priya');
  await signInToDashboard(page, company.admin);
  await clickButton(page, 'Photo to review');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  const seenPhotoUrl = await getNewPhotoUrl(page);
  await uploadPhoto(representative, 'amara');

  await clickButton(page, 'Approve');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('has just changed');
  expect(await getNewPhotoUrl(page)).not.toBe(seenPhotoUrl);
  expect(await getVisiblePhotoUrl(publicId)).toBe(firstPhotoUrl);
});

test('a photo added after a removal waits for review', async ({ page }) => {
  const company = await createCompany();
  const { representative, publicId } = await createCardWithPhoto(company);

  await requireSuccess(representative.client.DELETE('/me/photo'));
  await uploadPhoto(representative, 'amara');

  expect(await getVisiblePhotoUrl(publicId)).toBeNull();
  await signInToDashboard(page, company.admin);
  await clickButton(page, 'Photo to review');
  await expect(page.getByRole('figure', { name: 'People see now' })).toContainText('No photo');
});

test('a second authorization from the same company shows the approved photo', async () => {
  const company = await createCompany();
  const { representative, firstPhotoUrl } = await createCardWithPhoto(company);
  await uploadPhoto(representative, 'amara');

  const second = await createAuthorization({ company, representative, role: 'Supervisor' });

  expect(await getVisiblePhotoUrl(second.public_id)).toBe(firstPhotoUrl);
});

test("one decision covers all of a person's authorizations", async ({ page }) => {
  const company = await createCompany();
  const { representative, publicId } = await createCardWithPhoto(company);
  await createAuthorization({ company, representative, role: 'Supervisor' });
  await uploadPhoto(representative, 'amara');
  await signInToDashboard(page, company.admin);
  await clickButton(getRow(page, 'Supervisor'), 'Photo to review');
  const newPhotoUrl = await getNewPhotoUrl(page);

  await decide(page, 'Approve');

  expect(await getVisiblePhotoUrl(publicId)).toBe(newPhotoUrl);
});

test("one company's approval does not change another company's card", async ({ page }) => {
  const company = await createCompany();
  const { representative, firstPhotoUrl } = await createCardWithPhoto(company);
  const otherCard = await createAuthorization({ representative });
  await uploadPhoto(representative, 'amara');
  await signInToDashboard(page, company.admin);
  await clickButton(page, 'Photo to review');

  await decide(page, 'Approve');

  expect(await getVisiblePhotoUrl(otherCard.public_id)).toBe(firstPhotoUrl);
});

test.describe('in a review of two people', () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany();
    for (const name of ['Lena Novak', 'Jonas Weber']) {
      await uploadPhoto((await createCardWithPhoto(company, name)).representative, 'amara');
    }
    await signInToDashboard(page, company.admin, '/authorizations?filter=photo_pending_review');
    await clickButton(page, 'Review photos');
  });

  test('a decision shows the next person', async ({ page }) => {
    await clickButton(page.getByRole('dialog', { name: 'Is this still Jonas Weber?' }), 'Approve');

    await expect(page.getByRole('dialog', { name: 'Is this still Lena Novak?' })).toContainText(
      '2 of 2',
    );
  });

  test('the second half of a double click does not approve the next person', async ({ page }) => {
    const nextDialog = page.getByRole('dialog', { name: 'Is this still Lena Novak?' });
    await clickButton(page, 'Approve');
    await nextDialog.getByRole('button', { name: 'Approve', disabled: false }).hover();

    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });

    await clickButton(nextDialog, 'Skip');
    await page.reload();
    await expect(getRowNames(page)).toHaveText(['Lena Novak']);
  });
});

test('a photo that did not load cannot be approved', async ({ page }) => {
  const company = await createCompany();
  await uploadPhoto((await createCardWithPhoto(company)).representative, 'amara');
  await page.route('/media/**', (route) => route.abort());
  await signInToDashboard(page, company.admin);

  await clickButton(page, 'Photo to review');

  await expect(page.getByRole('figure', { name: 'New, added' })).toContainText('didn’t load');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('declining the visible photo leaves initials', async ({ page }) => {
  const company = await createCompany();
  const { id, publicId } = await createCardWithPhoto(company);
  await signInToDashboard(page, company.admin, `/authorizations/${id}`);

  await clickButton(page, 'Decline photo');
  await clickDialogButton(page, 'Decline photo');

  await getDetailPanel(page).getByText('Photo declined by').waitFor();
  expect(await getVisiblePhotoUrl(publicId)).toBeNull();
});

test('declining a photo that has just been removed returns to the panel', async ({ page }) => {
  const company = await createCompany();
  const { id, representative } = await createCardWithPhoto(company);
  await signInToDashboard(page, company.admin, `/authorizations/${id}`);
  await clickButton(page, 'Decline photo');
  await page.getByRole('dialog').waitFor();
  await requireSuccess(representative.client.DELETE('/me/photo'));

  await clickDialogButton(page, 'Decline photo');

  await expect(page.getByRole('alert')).toContainText('has just changed');
  await expect(page.getByRole('dialog')).toBeHidden();
});
