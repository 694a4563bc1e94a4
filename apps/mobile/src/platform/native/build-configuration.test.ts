import { expect, test } from '@jest/globals';

import { parseBuildConfiguration } from './build-configuration';

const PRIMARY_PIN = `${'A'.repeat(43)}=`;
const BACKUP_PIN = `${'E'.repeat(43)}=`;
const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_API_KEY_PINS: `${PRIMARY_PIN},${BACKUP_PIN}`,
  EXPO_PUBLIC_INVITE_URL: 'https://example.com/invite',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

test.each([
  ['clean values', {}],
  ['a trailing slash', { EXPO_PUBLIC_API_URL: 'https://api.example.com/' }],
  ['whitespace around a URL', { EXPO_PUBLIC_API_URL: ' https://api.example.com\n' }],
  ['whitespace around pins', { EXPO_PUBLIC_API_KEY_PINS: ` ${PRIMARY_PIN}, ${BACKUP_PIN},\n` }],
  ['prefixed pins', { EXPO_PUBLIC_API_KEY_PINS: `sha256/${PRIMARY_PIN},sha256/${BACKUP_PIN}` }],
])('parses a release environment with %s', (_description, overrides) => {
  const environment = { ...RELEASE_ENVIRONMENT, ...overrides };

  const configuration = parseBuildConfiguration(environment, 'release');

  expect(configuration).toEqual({
    apiUrl: 'https://api.example.com',
    apiKeyPins: [PRIMARY_PIN, BACKUP_PIN],
    inviteUrl: 'https://example.com/invite',
    privacyPolicyUrl: 'https://example.com/privacy',
  });
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'missing', undefined],
  ['EXPO_PUBLIC_API_URL', 'plain HTTP', 'http://api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'an IP address', 'https://192.0.2.1'],
  ['EXPO_PUBLIC_API_KEY_PINS', 'missing', undefined],
  ['EXPO_PUBLIC_API_KEY_PINS', 'a single pin', PRIMARY_PIN],
  ['EXPO_PUBLIC_API_KEY_PINS', 'a repeated pin', `${PRIMARY_PIN},${PRIMARY_PIN}`],
  ['EXPO_PUBLIC_API_KEY_PINS', 'hexadecimal', `${'a'.repeat(64)},${'b'.repeat(64)}`],
  ['EXPO_PUBLIC_INVITE_URL', 'empty', ''],
  ['EXPO_PUBLIC_PRIVACY_POLICY_URL', 'without a scheme', 'example.com/privacy'],
])('refuses a release build whose %s is %s', (name, _description, value) => {
  const environment = { ...RELEASE_ENVIRONMENT, [name]: value };

  const parseEnvironment = () => parseBuildConfiguration(environment, 'release');

  expect(parseEnvironment).toThrow(name);
});

test('accepts an unpinned HTTP API in a development build', () => {
  const environment = {
    ...RELEASE_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: 'http://10.0.2.2:3000',
    EXPO_PUBLIC_API_KEY_PINS: undefined,
  };

  const configuration = parseBuildConfiguration(environment, 'development');

  expect(configuration).toMatchObject({ apiUrl: 'http://10.0.2.2:3000', apiKeyPins: [] });
});
