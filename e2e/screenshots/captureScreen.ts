import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test, type Page, type PageScreenshotOptions, type ViewportSize } from '@playwright/test';

import { VIEWPORTS } from '@/e2e/support';
import { ROOT_DIRECTORY } from '@/e2e/support/baseConfig';

type CaptureOptions = Pick<PageScreenshotOptions, 'fullPage'> & { extraViewports?: ViewportSize[] };

const PHONE_PROJECTS = ['app', 'check-page'];
const PHONE_VIEWPORTS = [VIEWPORTS.smallPhone, VIEWPORTS.phone];
const BROWSER_VIEWPORTS = [VIEWPORTS.narrowBrowser, VIEWPORTS.smallLaptop, VIEWPORTS.desktop];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_RETAKE_COUNT = 4;

// Two equal frames mean that transitions have ended. A skeleton pulses forever, hence the limit.
async function takeStableScreenshot(page: Page, options: PageScreenshotOptions): Promise<Buffer> {
  let image = await page.screenshot(options);
  for (let retakeCount = 0; retakeCount < MAX_RETAKE_COUNT; retakeCount += 1) {
    const previousImage = image;
    image = await page.screenshot(options);
    if (image.equals(previousImage)) break;
  }
  return image;
}

/**
 * Writes .output/screenshots/<project>/<name>.<width>.<color scheme>.png for each viewport and
 * color scheme, and leaves `page` light and at the larger viewport.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { extraViewports = [], ...options }: CaptureOptions = {},
): Promise<void> {
  const projectName = test.info().project.name;
  const viewports = PHONE_PROJECTS.includes(projectName) ? PHONE_VIEWPORTS : BROWSER_VIEWPORTS;
  const outputDirectory = path.join(ROOT_DIRECTORY, '.output/screenshots', projectName);
  const style = projectName === 'app' ? '.preview-control { display: none }' : undefined;
  await mkdir(outputDirectory, { recursive: true });

  // A page can miss a color scheme change during a render or directly after a resize.
  await takeStableScreenshot(page, {});
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [...extraViewports, ...viewports]) {
      await page.setViewportSize(viewport);
      const image = await takeStableScreenshot(page, { animations: 'disabled', style, ...options });
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await writeFile(path.join(outputDirectory, fileName), image);
    }
  }
}
