import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the one process that hosts every test file's server, outside Jest's React Native
 * environment. It exits when Jest does.
 */
export default async function startServerProcess({ rootDir }) {
  const child = fork(`${rootDir}/test/support/app/server-entry.ts`, {
    execArgv: ['--import', 'tsx'],
  });
  const [address] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!address?.port) {
    throw new Error(`The server process exited with code ${child.exitCode} before listening`);
  }
  process.env.TEST_SERVER_PROCESS_ADDRESS = JSON.stringify({
    host: address.address,
    port: address.port,
  });
  child.unref();
  child.channel.unref();
}
