import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const APP_PATH = 'apps/mobile';
const GENERATED_DIRECTORY_NAMES = ['ios', 'android', '.expo', 'dist'];
const LINKED_ROOT_ENTRIES = ['node_modules', 'packages', 'dev', 'package.json', 'tsconfig.json'];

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
