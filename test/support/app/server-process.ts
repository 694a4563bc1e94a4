import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { DevServerUrls } from '../../../dev/server/control-protocol';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the dev server on a throwaway database, outside Jest's React Native environment. */
export async function startServerProcess() {
  const child = fork(require.resolve('./server-entry'), { execArgv: ['--import', 'tsx'] });
  const exitEvent = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitEvent]);
  if (!message?.urls) {
    throw new Error(`The server process exited with code ${child.exitCode} before listening`);
  }

  return {
    urls: message.urls as DevServerUrls,
    stop: async () => {
      child.disconnect();
      await exitEvent;
    },
  };
}
