import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import { createThrowawayDatabase } from '../../../dev/database';
import { startDevServer } from '../../../dev/server/dev-server';
import { LOOPBACK_HOST } from '../../../dev/tooling/ports';

/** Runs a dev server on a throwaway database until the test file ends `socket` or is killed. */
async function runTestServer(socket: Socket) {
  const endEvent = once(socket.resume(), 'end');
  const { databaseUrl, dropDatabase } = await createThrowawayDatabase();
  try {
    const { urls, stop } = await startDevServer({ databaseUrl });
    socket.write(JSON.stringify({ urls, databaseUrl }));
    await endEvent.finally(stop);
  } finally {
    await dropDatabase();
    socket.end();
  }
}

const listener = createServer({ allowHalfOpen: true }, runTestServer);
listener.listen(0, LOOPBACK_HOST, () => process.send?.(listener.address()));
process.once('disconnect', () => listener.close());
// The default action would exit before the databases are dropped.
process.once('SIGINT', () => listener.close());
