// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import { getDefaultConfig } from 'expo/metro-config';

import { parseBuildConfiguration } from './src/platform/native/build-configuration';

// Every bundle is built through this file, whether by Expo CLI, EAS, Xcode or Gradle.

// Without this flag Expo replaces the global `fetch` with `expo/fetch`, which bypasses pinning.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

if (process.env.NODE_ENV === 'production') {
  parseBuildConfiguration(process.env, 'release');
}

export default getDefaultConfig(__dirname);
