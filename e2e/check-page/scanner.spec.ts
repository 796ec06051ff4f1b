import type { Page } from '@playwright/test';

import { expect, SAMPLE_IDS } from '@/e2e/support';

import { drawQrCode, test } from './fakeCamera';
import { failCamera, getMainHeading, setPageHidden, startScanning, submitId } from './support';

const INVALID_CODE = 'Not a valid authorization code';
const LINK_PAYLOAD = `https://forged.example/check?id=${SAMPLE_IDS.active}`;
const DECODER_URL = '**/assets/qrDecoder-*';

async function scanUntilInvalidCode(page: Page) {
  await page.goto('/check');
  await startScanning(page);
  await expect(page.getByText(INVALID_CODE)).toBeVisible();
}

function isCameraOn(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) =>
      Boolean((video.srcObject as MediaStream | null)?.active),
    );
}

test('says that another code is not valid, and keeps scanning', async ({
  page,
  createCameraPage,
}) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, LINK_PAYLOAD));

  await scanUntilInvalidCode(cameraPage);

  expect(await isCameraOn(cameraPage)).toBe(true);
});

test('requests the decoder on the first tap, and sends nothing while scanning', async ({
  page,
  createCameraPage,
}) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, LINK_PAYLOAD));
  await cameraPage.goto('/check', { waitUntil: 'networkidle' });
  const requestedUrls: string[] = [];
  cameraPage.on('request', (request) => requestedUrls.push(request.url()));

  await startScanning(cameraPage);

  await expect(cameraPage.getByText(INVALID_CODE)).toBeVisible();
  expect(requestedUrls).toEqual([expect.stringContaining('/assets/qrDecoder-')]);
});

test('Stop scanning turns the camera off', async ({ page, createCameraPage }) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, LINK_PAYLOAD));
  await scanUntilInvalidCode(cameraPage);

  await cameraPage.getByRole('button', { name: 'Stop scanning' }).click();

  expect(await isCameraOn(cameraPage)).toBe(false);
});

test('hiding the page turns the camera off', async ({ page, createCameraPage }) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, LINK_PAYLOAD));
  await scanUntilInvalidCode(cameraPage);

  await setPageHidden(cameraPage, true);

  expect(await isCameraOn(cameraPage)).toBe(false);
});

test('a scanned ID turns the camera off and stays in the field until the result', async ({
  page,
  createCameraPage,
}) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, SAMPLE_IDS.active));
  await cameraPage.goto('/check');
  // A browser stays on its page after a 204.
  await cameraPage.route('**/check?id=*', (route) => route.fulfill({ status: 204 }));

  await startScanning(cameraPage);

  await expect(cameraPage.getByLabel('Enter ID')).toHaveValue(SAMPLE_IDS.active);
  expect(await isCameraOn(cameraPage)).toBe(false);
});

test('says when the decoder does not load', async ({ page, createCameraPage }) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, SAMPLE_IDS.active));
  await cameraPage.route(DECODER_URL, (route) => route.abort());
  await cameraPage.goto('/check');

  await startScanning(cameraPage);

  await expect(cameraPage.getByRole('alert')).toContainText("The scanner didn't load");
});

for (const [errorName, title] of [
  ['NotAllowedError', 'The camera is turned off'],
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is in use'],
] as const) {
  test(`says "${title}" after ${errorName}, and still verifies a typed ID`, async ({ page }) => {
    await failCamera(page, errorName);
    await expect(page.getByRole('alert')).toContainText(title);

    await submitId(page, SAMPLE_IDS.active);

    await expect(getMainHeading(page)).toHaveText('Active');
  });
}
