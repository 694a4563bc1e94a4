import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import type { Fetch } from '../app-dependencies';
import type { BuildConfiguration } from './build-configuration';

type PinningConfiguration = Pick<BuildConfiguration, 'apiUrl' | 'apiKeyPins'>;

/**
 * Returns a `fetch` that reaches only the API, and sends nothing if pinning failed to start.
 * Pinning covers only React Native's own `fetch`, which metro.config.ts keeps as the global one.
 */
export function createPinnedFetch(configuration: PinningConfiguration): Fetch {
  let initialization: Promise<void> | undefined;

  return async (url, options) => {
    if (!url.startsWith(`${configuration.apiUrl}/`)) {
      throw new Error(`url must start with ${configuration.apiUrl}/: no other host is pinned`);
    }
    initialization ??= enablePinning(configuration);
    await initialization;
    return fetch(url, options);
  };
}

async function enablePinning({ apiUrl, apiKeyPins }: PinningConfiguration): Promise<void> {
  if (apiKeyPins.length === 0) {
    return;
  }
  // No `expirationDate`: after it, the library would accept any key.
  await initializeSslPinning({ [new URL(apiUrl).hostname]: { publicKeyHashes: apiKeyPins } });
}
