import type { Page } from '@playwright/test';

import { createAccount, createAuthorization, createCompany, expect, test } from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { COMPANY_PAGE_PATH, openCheck } from './support';

const MAX_PAGE_BYTES = 50_000;

/** Counts headers and bodies of the document and everything it loads, except images. */
function measureTransferredBytes(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .filter((entry) => entry.initiatorType !== 'img')
      .reduce((byteCount, entry) => byteCount + entry.transferSize, 0);
  });
}

test('the form is at most 50 kB', async ({ page }) => {
  await page.goto('/check');

  expect(await measureTransferredBytes(page)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

test("a company's form is at most 50 kB before its logo", async ({ page }) => {
  await page.goto(COMPANY_PAGE_PATH);

  expect(await measureTransferredBytes(page)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

test('a long result that needs every font file is at most 50 kB before images', async ({
  page,
}) => {
  const { public_id } = await createAuthorization({
    company: await createCompany({ name: LONGEST.companyName, description: LONGEST.description }),
    representative: await createAccount({ photo: 'daniel' }),
    name: 'Łukasz Żółć',
    role: 'Główny inżynier',
  });

  await openCheck(page, public_id);

  expect(await measureTransferredBytes(page)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});
