import { execSync } from 'node:child_process';

import { test as setup } from '@playwright/test';

import { ROOT_DIRECTORY } from './baseConfig';

setup('build the dashboard', () => {
  execSync('npm run build --prefix server --workspace dashboard', {
    cwd: ROOT_DIRECTORY,
    stdio: 'pipe',
  });
});
