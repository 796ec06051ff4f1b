import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

// A test's directory decides which clients are built before it runs.
export default defineConfig(baseConfig, {
  testDir: 'e2e',
  outputDir: '.output/e2e',
  retries: process.env.CI ? 2 : 0,
  projects: [
    { name: 'app', testDir: 'e2e/app', dependencies: ['build-preview'] },
    { name: 'dashboard', testDir: 'e2e/dashboard', dependencies: ['build-dashboard'] },
    { name: 'check-page', testDir: 'e2e/check-page' },
    {
      name: 'all-clients',
      testMatch: 'e2e/*.spec.ts',
      dependencies: ['build-preview', 'build-dashboard'],
    },
  ],
});
