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

const LIBRARY_BABEL_CONFIG_PATH = `${import.meta.dirname}/test/support/app/library-babel-config.cjs`;

function buildProject(platform, preset) {
  const [babelJestPath, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Metro passes the same flags. Without `engine`, Babel also rewrites classes and async functions.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const appCaller = { ...caller, supportsReactCompiler: true };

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
      '/node_modules/.+\\.(mjs|[jt]sx?)$': [
        babelJestPath,
        { configFile: LIBRARY_BABEL_CONFIG_PATH, caller },
      ],
      '/apps/mobile/src/.+\\.tsx?$': [babelJestPath, { ...babelOptions, caller: appCaller }],
      '\\.[jt]sx?$': [babelJestPath, { ...babelOptions, caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      // Large bundles that are plain CommonJS.
      '/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)',
    ],
  };
}

export default {
  projects: [buildProject('ios', getIOSPreset()), buildProject('android', getAndroidPreset())],
  globalSetup: '<rootDir>/test/support/app/jest-global-setup.js',
  testSequencer: '<rootDir>/test/support/app/jest-sequencer.js',
  // Each worker's server has its own pool of database connections.
  maxWorkers: 2,
  // On a busy machine, a worker with a large heap needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  // With an empty cache, a file's first test also compiles the lazily imported library modules.
  testTimeout: 120_000,
};
