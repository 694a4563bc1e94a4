import { configDefaults, defineConfig } from 'vitest/config';

const SERVER_TESTS = ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'];

// Jest runs the tests that load React Native: `*.test.tsx` and those of the native adapters.
export default defineConfig({
  test: {
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/**'],
    // A test can run two servers of 16 connections each; PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
    projects: [
      // The server has no module state, and importing it once per file would double the run time.
      {
        extends: true,
        test: { name: 'server', include: SERVER_TESTS, isolate: false, restoreMocks: true },
      },
      {
        extends: true,
        test: { name: 'default', include: ['**/*.test.ts'], exclude: SERVER_TESTS },
      },
    ],
  },
});
