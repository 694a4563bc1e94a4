import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './android-checks';
import { copyApp } from './app-copy';
import { checkBundle } from './bundle-checks';
import type { CheckResult } from './check-result';
import { runExpoCommand } from './expo-command';
import { checkIosProject } from './ios-checks';

async function checkRelease(workspaceDirectory: string): Promise<void> {
  const appDirectory = copyApp(workspaceDirectory);

  console.log('Generating the native projects');
  runExpoCommand(appDirectory, 'expo', ['prebuild', '--no-install']);
  reportResults(checkIosProject(appDirectory));
  reportResults(await checkAndroidProject(appDirectory));

  console.log('Exporting the release bundles');
  const outputDirectory = path.join(appDirectory, 'dist');
  runExpoCommand(appDirectory, 'expo', [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  reportResults(checkBundle(outputDirectory, 'ios'));
  reportResults(checkBundle(outputDirectory, 'android'));
}

/** Prints each result, and sets a failing exit code if any has violations. */
function reportResults(results: CheckResult[]): void {
  for (const { description, violations } of results) {
    if (violations.length === 0) {
      console.log(`  PASS ${description}`);
    } else {
      console.log([`  FAIL ${description}`, ...violations].join('\n         '));
      process.exitCode = 1;
    }
  }
}

const workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'awake-now-release-'));
try {
  await checkRelease(workspaceDirectory);
} finally {
  rmSync(workspaceDirectory, { recursive: true });
}
