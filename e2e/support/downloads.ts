import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the button named `buttonName` and returns the text file that it downloads. */
export async function downloadTextFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
