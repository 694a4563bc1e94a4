import type { DevicePlatform } from '@awake-now/protocol';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { checkEquality, type CheckResult } from './check-result';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 4.5;

/** An error message in the code that installs `expo/fetch` as the global `fetch`. */
const UNPINNED_FETCH_MARKER = 'expo/fetch expected';
const UNPINNED_FETCH_PATTERN = /node_modules\/expo\/\w+\/winter\/fetch\//;
const PREVIEW_LIBRARY_PATTERN = /node_modules\/(react-native-web|react-dom|sql\.js)\//;
/** Libraries, Metro's virtual modules, the app and the protocol. */
const RELEASE_SOURCE_PATTERN =
  /node_modules\/|^\W?(polyfill|shim):|^__prelude__|apps\/mobile\/|packages\/protocol\//;

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Checks the Hermes bundle that `expo export --source-maps` wrote to `outputDirectory`. */
export function checkBundle(outputDirectory: string, platform: DevicePlatform): CheckResult[] {
  const metadata = readJson(path.join(outputDirectory, 'metadata.json'), exportMetadataSchema);
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const bytecode = readFileSync(bundlePath);
  const sizeMegabytes = bytecode.length / BYTES_PER_MEGABYTE;
  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
  const findSources = (pattern: RegExp): string[] =>
    sources.filter((source) => pattern.test(source));

  return [
    {
      description: `${sizeMegabytes.toFixed(2)} MB; the maximum is ${MAX_BUNDLE_MEGABYTES} MB`,
      violations: sizeMegabytes > MAX_BUNDLE_MEGABYTES ? [`${bytecode.length} bytes`] : [],
    },
    {
      description: 'no development code',
      violations: sources.filter((source) => !RELEASE_SOURCE_PATTERN.test(source)),
    },
    {
      description: 'no library of the browser preview',
      violations: findSources(PREVIEW_LIBRARY_PATTERN),
    },
    {
      description: 'no module of the unpinned expo/fetch',
      violations: findSources(UNPINNED_FETCH_PATTERN),
    },
    checkEquality(
      'the global fetch is not replaced',
      bytecode.includes(UNPINNED_FETCH_MARKER),
      false,
    ),
    checkEquality(
      'the pinned fetch is included',
      findSources(/native\/pinned-fetch\.ts$/).length,
      1,
    ),
    checkEquality(
      'React is included once',
      findSources(/node_modules\/react\/index\.js$/).length,
      1,
    ),
  ].map((result) => ({ ...result, description: `Bundle (${platform}): ${result.description}` }));
}

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}
