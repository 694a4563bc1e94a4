import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runExpoCommand } from './expo-command';

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(projectSchema) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) })),
});

/**
 * Returns the sorted permissions that remain once Gradle merges the manifests of the autolinked
 * npm packages into `appManifest`. Maven dependencies are not on disk, so theirs are missing.
 */
export async function listMergedPermissions(
  appDirectory: string,
  appManifest: AndroidConfig.Manifest.AndroidManifest,
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths(appDirectory).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = [...libraryManifests, appManifest].flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);

  const permissions = new Set(declarations.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of appManifest.manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

function listLibraryManifestPaths(appDirectory: string): string[] {
  function runAutolinking(command: string): unknown {
    const commandArguments = [command, '--platform', 'android', '--json'];
    return JSON.parse(runExpoCommand(appDirectory, 'expo-modules-autolinking', commandArguments));
  }

  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking('react-native-config'));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}
