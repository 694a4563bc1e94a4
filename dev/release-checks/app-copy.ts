import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const APP_PATH = 'apps/mobile';
const GENERATED_DIRECTORY_NAMES = ['ios', 'android', '.expo', 'dist'];
const LINKED_ROOT_ENTRIES = ['node_modules', 'packages', 'dev', 'package.json', 'tsconfig.json'];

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

/**
 * Copies the app into `workspaceDirectory` and returns the copy's path. `expo prebuild` has no
 * output option, and in the working tree it would replace a developer's `ios` and `android`.
 */
export function copyApp(workspaceDirectory: string): string {
  const sourceDirectory = path.join(REPOSITORY_DIRECTORY, APP_PATH);
  const appDirectory = path.join(workspaceDirectory, APP_PATH);
  cpSync(sourceDirectory, appDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORY_NAMES.includes(path.relative(sourceDirectory, source)),
  });
  for (const name of LINKED_ROOT_ENTRIES) {
    symlinkSync(path.join(REPOSITORY_DIRECTORY, name), path.join(workspaceDirectory, name));
  }
  return appDirectory;
}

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
