import { vi } from 'vitest';

import { readCircleStatement } from '../../../apps/server/src/features/circle/circle-queries';
import { sendRequest } from './requests';
import type { TestServer } from './test-server';
import type { TestUser } from './test-users';

/**
 * Polls with the user's current version, and returns once the poll has made its first read, so
 * that only a notification can complete it. With `origin`, the poll uses a real connection.
 */
export async function openPoll(server: TestServer, { api, authToken }: TestUser, origin?: string) {
  const { circleVersion } = await api.getCircle();
  const url = `/circle?knownVersion=${circleVersion}`;
  const readSpy = vi.spyOn(readCircleStatement, 'execute').mockClear();
  const response = origin
    ? fetch(origin + url, { headers: { authorization: `Bearer ${authToken}` } })
    : sendRequest(server, { url, authToken });
  await vi.waitUntil(() => readSpy.mock.results.length > 0, { interval: 2, timeout: 20_000 });
  await readSpy.mock.results[0].value;
  readSpy.mockRestore();
  return { response };
}
