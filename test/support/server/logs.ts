import { waitUntil } from '../wait-until';
import type { TestServer } from './test-server';

export async function waitForLogMessage({ logLines }: TestServer, message: string) {
  await waitUntil(() => logLines.some((line) => line.includes(message)));
}
