import { getAndroidPreset, getIOSPreset } from 'jest-expo/config/index.js';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function buildProject(platform, preset) {
  const [babelJestPath, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Metro sets this flag for the app's own source when `experiments.reactCompiler` is on.
  const compilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/apps/mobile/src/platform/**/*.test.ts'],
    // These tests select the platform through the fake phone, so one preset covers both.
    testPathIgnorePatterns: [
      '/node_modules/',
      ...(platform === 'android' ? ['<rootDir>/test/app/'] : []),
    ],
    testEnvironment: '<rootDir>/test/support/app/jest-environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/app/jest-setup.ts'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: {
      '/apps/mobile/src/.+\\.tsx?$': [babelJestPath, { ...babelOptions, caller: compilerCaller }],
      '\\.mjs$': [babelJestPath, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

export default {
  projects: [buildProject('ios', getIOSPreset()), buildProject('android', getAndroidPreset())],
  // Each worker runs a server process with its own pool of database connections.
  maxWorkers: 2,
  // With an empty cache, a file's first test also compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
