import { configDefaults, defineConfig } from 'vitest/config';

/** These start first, so that their waits overlap with the other tests. */
const LONG_TESTS = [
  'test/faults/job-recovery.test.ts',
  'test/faults/two-processes.test.ts',
  'test/preview/preview.test.ts',
  'test/providers/operator-commands.test.ts',
  'test/providers/production-server.test.ts',
  'test/server/model/model.test.ts',
];

/** These fake the timers, so they must not share a worker with libraries that keep their own. */
const APP_TESTS = 'apps/mobile/**/*.test.ts';

/** Long enough for pg-boss to reassign a job, and for fast-check to shrink a failing sequence. */
const TIMEOUT_MS = 180_000;

// Jest runs the tests that load React Native: `*.test.tsx` and those of the native adapters.
export default defineConfig({
  test: {
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/**'],
    // A worker holds up to about 30 database connections; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // The source has no module state, so a worker imports it and creates its database only once.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    teardownTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
    // Vitest starts projects in the alphabetical order of their names.
    projects: [
      { extends: true, test: { name: 'long', include: LONG_TESTS } },
      {
        extends: true,
        test: { name: 'short', include: ['**/*.test.ts'], exclude: [...LONG_TESTS, APP_TESTS] },
      },
      { extends: true, test: { name: 'mobile', include: [APP_TESTS] } },
    ],
  },
});
