import { existsSync } from 'node:fs';

import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const ENV_FILE_PATH = '.env';

/** Returns the process's variables, plus those that only a `.env` in the working directory sets. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return process.env;
}

/**
 * Parses the trimmed variables; a blank one counts as unset. The error names every invalid
 * variable but quotes no value, since values are secrets.
 */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const trimmedEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(trimmedEntries));
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new Error(`Invalid configuration: ${descriptions.join('; ')}`);
}
