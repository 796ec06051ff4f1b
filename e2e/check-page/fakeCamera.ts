import { writeFile } from 'node:fs/promises';

import type { Browser, Page } from '@playwright/test';
import { toDataURL } from 'qrcode';

import { test as base } from '@/e2e/support';

type Fixtures = {
  /** Opens a page in a new Chromium whose camera sees `jpeg` and needs no permission. */
  createCameraPage: (jpeg: Buffer) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  createCameraPage: async ({ playwright, launchOptions }, provide, testInfo) => {
    const browsers: Browser[] = [];
    await provide(async (jpeg) => {
      const videoPath = testInfo.outputPath(`camera-${browsers.length}.mjpeg`);
      await writeFile(videoPath, jpeg);
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      browsers.push(browser);
      return browser.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

/** Returns a JPEG of a QR code for `text`, which `page` draws. */
export async function drawQrCode(page: Page, text: string): Promise<Buffer> {
  await page.setContent(
    `<body style="height: 95vh; background: url(${await toDataURL(text, { width: 220 })}) center no-repeat">`,
  );
  return page.screenshot({ type: 'jpeg', scale: 'css' });
}
