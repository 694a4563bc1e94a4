import { configDefaults, defineConfig } from 'vitest/config';

// Jest runs the tests that load React Native: `*.test.tsx` and those of the native adapters.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'apps/mobile/src/platform/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
