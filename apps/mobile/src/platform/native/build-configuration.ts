import { z } from 'zod';

import type { AppConfiguration } from '../app-dependencies';

export interface BuildConfiguration extends AppConfiguration {
  /** Base64 SHA-256 digests of the API's public keys. Empty only in a development build. */
  apiKeyPins: string[];
}

/** TrustKit, which pins on iOS, refuses a host without a backup pin. */
const MIN_PIN_COUNT = 2;

const pinListSchema = z
  .string()
  .default('')
  .transform(splitPinList)
  .pipe(z.array(z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be a base64 SHA-256 digest')));

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  hostname: z.regexes.domain,
  error: 'must be an HTTPS URL with a domain name',
});

const releaseSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_API_KEY_PINS: pinListSchema.refine(
    (pins) => pins.length >= MIN_PIN_COUNT,
    `must list at least ${MIN_PIN_COUNT} different pins`,
  ),
  EXPO_PUBLIC_INVITE_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema,
});

const developmentSchema = releaseSchema.extend({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }),
  EXPO_PUBLIC_API_KEY_PINS: pinListSchema,
});

/** Validates the `EXPO_PUBLIC_*` variables. Throws an error that names each invalid one. */
export function parseBuildConfiguration(
  environment: Record<string, string | undefined>,
  buildType: 'development' | 'release',
): BuildConfiguration {
  const schema = buildType === 'release' ? releaseSchema : developmentSchema;
  const { data, error } = schema.safeParse(environment);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid configuration for a ${buildType} build:\n${lines.join('\n')}`);
  }
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    apiKeyPins: data.EXPO_PUBLIC_API_KEY_PINS,
    inviteUrl: data.EXPO_PUBLIC_INVITE_URL,
    privacyPolicyUrl: data.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  };
}

/** Accepts commas or whitespace as separators, and the `sha256/` prefix that OkHttp prints. */
function splitPinList(text: string): string[] {
  const pins = text.match(/[^\s,]+/g) ?? [];
  return [...new Set(pins.map((pin) => pin.replace(/^sha256\//, '')))];
}
