import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './app-copy';

const EXPO_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_API_KEY_PINS: `${'A'.repeat(43)}=,${'E'.repeat(43)}=`,
  EXPO_PUBLIC_INVITE_URL: 'https://example.com/awake-now',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/awake-now/privacy',
};

/** Runs an installed Expo executable offline, with valid release variables. Returns its stdout. */
export function runExpoCommand(
  appDirectory: string,
  executableName: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
): string {
  const executablePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', executableName);
  return execFileSync(executablePath, commandArguments, {
    cwd: appDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
