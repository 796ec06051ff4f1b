import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './chromium';
import { VIEWPORTS } from './viewports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const TIME_ZONE = 'America/Los_Angeles';

/** Shared by the acceptance tests and the screenshots. */
export const baseConfig = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx dev/acceptanceServer.ts',
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    // The sample authorizations expire at the end of a local day.
    env: { TZ: TIME_ZONE },
    // Playwright copies each named group into an upper-case environment variable.
    wait: {
      stdout:
        /server=(?<e2e_server_url>\S+) preview=(?<e2e_preview_url>\S+) inbox=(?<e2e_inbox_url>\S+) dns=(?<e2e_dns_url>\S+)\n/,
    },
    stdout: 'pipe',
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  projects: [
    { name: 'build-preview', testDir: __dirname, testMatch: 'preview.setup.ts', timeout: 600_000 },
    {
      name: 'build-dashboard',
      testDir: __dirname,
      testMatch: 'dashboard.setup.ts',
      timeout: 600_000,
    },
  ],
});
