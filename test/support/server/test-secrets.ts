export const TEST_SECRETS = {
  phoneHashPepper: 'test-phone-hash-pepper',
  hmacSecret: 'test-hmac-secret-of-32-characters',
};
