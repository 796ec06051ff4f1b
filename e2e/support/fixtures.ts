import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { generateClientAddress } from './randomValues';
import { getUrl } from './urls';

type Fixtures = {
  /** Opens a page in a new browser context, as on another person's device. */
  createPage: () => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getUrl('server')),

  // The server trusts one proxy, so each test has its own rate limit counters.
  extraHTTPHeaders: ({}, provide) => provide({ 'X-Forwarded-For': generateClientAddress() }),

  createPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
