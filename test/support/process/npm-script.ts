import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a root script and collects both of its output streams. */
export function spawnNpmScript(
  scriptName: string,
  args: string[],
  environment: Record<string, string>,
) {
  const npmArgs = ['run', '--silent', '--no-update-notifier', scriptName, '--', ...args];
  const child = spawn('npm', npmArgs, { env: { ...process.env, ...environment } });
  const closeEvent = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }

  return {
    child,
    getOutput: () => output,
    waitForExit: async () => {
      const [exitCode] = await closeEvent;
      return { exitCode, output };
    },
  };
}
