import { vi } from 'vitest';

import { readCircleStatement } from '../../../apps/server/src/features/circle/circle-queries';
import { waitUntil } from '../wait-until';
import { sendRequest } from './requests';
import type { TestServer } from './test-server';
import type { TestUser } from './test-users';

/**
 * Polls with the user's current version, and returns once the poll has made its first read, so
 * that only a notification can complete it.
 */
export async function openPoll(server: TestServer, { api, authToken }: TestUser) {
  const { circleVersion } = await api.getCircle();
  const readSpy = vi.spyOn(readCircleStatement, 'execute');
  const response = sendRequest(server, { url: `/circle?knownVersion=${circleVersion}`, authToken });
  const firstRead = await waitUntil(() => readSpy.mock.results[0]);
  await firstRead.value;
  readSpy.mockRestore();
  return { response };
}
