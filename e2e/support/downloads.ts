import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the button named `buttonName` and returns the file that it downloads. */
export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function downloadTextFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; text: string }> {
  const { name, content } = await downloadFile(page, buttonName);
  return { name, text: content.toString() };
}
