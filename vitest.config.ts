import { configDefaults, defineConfig } from 'vitest/config';

// Jest runs the tests that load React Native: `*.test.tsx` and those of the native adapters.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/**'],
    // A test can run two servers of 16 connections each; PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
