import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A test file can open about 30 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    restoreMocks: true,
  },
});
