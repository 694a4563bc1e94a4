import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import { createPinnedFetch } from './pinned-fetch';

jest.mock('react-native-ssl-public-key-pinning', () => ({ initializeSslPinning: jest.fn() }));

const CONFIGURATION = { apiUrl: 'https://api.example.com:8443', apiKeyPins: ['primary', 'backup'] };
const CIRCLE_URL = `${CONFIGURATION.apiUrl}/circle`;

beforeEach(() => {
  jest.mocked(initializeSslPinning).mockReset().mockResolvedValue();
  jest
    .spyOn(globalThis, 'fetch')
    .mockReset()
    .mockResolvedValue({ status: 204 } as Response);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('pins the API host with no expiration date', async () => {
  const pinnedFetch = createPinnedFetch(CONFIGURATION);

  await pinnedFetch(CIRCLE_URL, {});

  expect(initializeSslPinning).toHaveBeenCalledWith({
    'api.example.com': { publicKeyHashes: ['primary', 'backup'] },
  });
});

test('sends the first request only after pinning has started', async () => {
  let requestCountBeforePinning;
  jest.mocked(initializeSslPinning).mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    requestCountBeforePinning = jest.mocked(fetch).mock.calls.length;
  });

  await createPinnedFetch(CONFIGURATION)(CIRCLE_URL, { method: 'GET' });

  expect(requestCountBeforePinning).toBe(0);
  expect(fetch).toHaveBeenCalledWith(CIRCLE_URL, { method: 'GET' });
});

test('starts pinning once for concurrent requests', async () => {
  const pinnedFetch = createPinnedFetch(CONFIGURATION);

  await Promise.all([pinnedFetch(CIRCLE_URL, {}), pinnedFetch(CIRCLE_URL, {})]);

  expect(initializeSslPinning).toHaveBeenCalledTimes(1);
});

test('sends no request when pinning fails to start', async () => {
  jest.mocked(initializeSslPinning).mockRejectedValue(new Error('Module is not linked'));

  const response = createPinnedFetch(CONFIGURATION)(CIRCLE_URL, {});

  await expect(response).rejects.toThrow('Module is not linked');
  expect(fetch).not.toHaveBeenCalled();
});

test.each(['https://other.example.com/circle', `${CONFIGURATION.apiUrl}@other.example.com/`])(
  'sends no request to the unpinned URL %s',
  async (url) => {
    const pinnedFetch = createPinnedFetch(CONFIGURATION);

    const response = pinnedFetch(url, {});

    await expect(response).rejects.toThrow('no other host is pinned');
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('skips pinning when no pins are configured', async () => {
  const unpinnedFetch = createPinnedFetch({ ...CONFIGURATION, apiKeyPins: [] });

  const response = await unpinnedFetch(CIRCLE_URL, {});

  expect(response.status).toBe(204);
  expect(initializeSslPinning).not.toHaveBeenCalled();
});
