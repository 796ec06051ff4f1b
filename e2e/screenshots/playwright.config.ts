import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.scenario.ts',
  outputDir: '../../.output/screenshot-failures',
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'app', testDir: 'app', dependencies: ['build-preview'] },
    {
      name: 'dashboard',
      testDir: 'dashboard',
      dependencies: ['build-dashboard'],
      use: { deviceScaleFactor: 1 },
    },
    { name: 'check-page', testDir: 'check-page' },
    { name: 'mail', testDir: 'mail', use: { deviceScaleFactor: 1 } },
  ],
});
