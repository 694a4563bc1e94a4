import { createRequire } from 'node:module';

import expoPreset from 'jest-expo/jest-preset.js';

const ExpoEnvironment = createRequire(import.meta.url)(expoPreset.testEnvironment);

/** Exposes Node's `fetch` as `nodeFetch`, because the preset replaces `fetch` with a stub. */
export default class AppEnvironment extends ExpoEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
}
