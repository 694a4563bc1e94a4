import { waitUntil } from '../wait-until';
import { spawnNpmScript } from './npm-script';

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

/** Runs `npm start`. `sendSignal` addresses npm, as a process supervisor would. */
export function spawnServerProcess(environment: Record<string, string>) {
  const { child, getOutput, waitForExit } = spawnNpmScript('start', [], environment);

  /** Skips lines that are incomplete or that Node printed, such as warnings. */
  function listLogEntries() {
    return (getOutput().match(/^\{.*\}\n/gm) ?? []).map((line) => JSON.parse(line));
  }

  function isRunning() {
    return child.exitCode === null && child.signalCode === null;
  }

  function waitForLogEntry(message: string) {
    return waitUntil(() => {
      const entry = listLogEntries().find(({ msg }) => msg === message);
      if (!entry && child.stdout.readableEnded) {
        throw new Error(`The server exited without logging "${message}":\n${getOutput()}`);
      }
      return entry;
    });
  }

  async function kill() {
    // npm cannot forward SIGKILL, so that signal goes to the process id in the server's log.
    const [firstEntry] = listLogEntries();
    if (firstEntry && isRunning()) {
      process.kill(firstEntry.pid, 'SIGKILL');
    } else {
      child.kill('SIGTERM');
    }
    await waitForExit();
  }

  return {
    listLogEntries,
    waitForLogEntry,
    waitForExit,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    kill,
  };
}
