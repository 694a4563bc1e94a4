import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import type { DevServerUrls } from '../server/control-protocol';
import { LOOPBACK_HOST, probePort } from './ports';

/** Long enough for Metro to build the bundle with an empty cache. */
export const PREVIEW_LOAD_TIMEOUT_MS = 240_000;

const PROJECT_DIRECTORY = new URL('..', import.meta.url);
const POLYFILL_URL = new URL('promise-polyfill.js', import.meta.url).href;
const POLL_INTERVAL_MS = 200;

/** Keeps Expo CLI from contacting Expo, downloading DevTools and advertising over Bonjour. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface PreviewServerOptions {
  /** Defaults to a port that the OS chooses. */
  port?: number;
  /** Whether Metro watches the source for Fast Refresh and prints its progress. */
  isInteractive?: boolean;
}

export interface PreviewServer {
  /** The page with two phones. */
  previewUrl: string;
  stop: () => Promise<void>;
}

/** Serves the browser preview with Metro. The first page load builds the bundle. */
export async function startPreviewServer(
  { apiUrl, controlUrl }: DevServerUrls,
  options: PreviewServerOptions = {},
): Promise<PreviewServer> {
  const port = options.port ?? (await probePort(0));
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expoArguments = [expoCliPath, 'start', '--localhost', `--port=${port}`];
  const metro = spawn(process.execPath, ['--import', POLYFILL_URL, ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', options.isInteractive ? 'inherit' : 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_ENV: 'development',
      CI: String(!options.isInteractive),
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_CONTROL_URL: controlUrl,
    },
  });
  const exitEvent = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  const previewUrl = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntilServing(metro, previewUrl);
  return {
    previewUrl,
    stop: async () => {
      metro.kill();
      await exitEvent;
    },
  };
}

async function waitUntilServing(metro: ChildProcess, url: string): Promise<void> {
  while (!(await isReachable(url))) {
    const exitStatus = metro.exitCode ?? metro.signalCode;
    if (exitStatus !== null) {
      throw new Error(`Expo CLI exited with status ${exitStatus} before serving ${url}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}
