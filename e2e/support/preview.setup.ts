import { execSync } from 'node:child_process';

import { test as setup } from '@playwright/test';

import { OFFLINE_EXPO_ENVIRONMENT } from '@/dev/expoEnvironment';

import { ROOT_DIRECTORY } from './baseConfig';

setup('build the preview', () => {
  execSync('npx expo export --platform web dev/preview', {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    stdio: 'pipe',
  });
});
