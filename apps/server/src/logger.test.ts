import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { createLogger } from './logger';

function createRecordingLogger() {
  const lines = [];
  const loggerInstance = createLogger({ write: (line) => lines.push(line) });
  return { lines, logger: Fastify({ loggerInstance }).log };
}

test('writes an entry as JSON with a level name', () => {
  const { lines, logger } = createRecordingLogger();

  logger.warn({ platform: 'ios' }, 'Push attempt failed');

  expect(JSON.parse(lines[0])).toMatchObject({
    level: 'warn',
    platform: 'ios',
    msg: 'Push attempt failed',
  });
});

test('omits the request that Fastify attaches to an entry', () => {
  const { lines, logger } = createRecordingLogger();

  logger.error({ req: { ip: '192.0.2.7', url: '/circle' } }, 'Request errored');

  expect(JSON.parse(lines[0])).not.toHaveProperty('req');
});

test("omits an error's message", () => {
  const { lines, logger } = createRecordingLogger();

  logger.error({ err: new Error('Failed query with +12025550143') }, 'Request errored');

  expect(lines).toEqual([expect.not.stringContaining('+12025550143')]);
});
