import { expect, test } from 'vitest';

import { parseEnrollmentArguments } from './enrollment-arguments';

const MAIL_ADDRESS = 'maya@example.com';

test.each([
  [['+12025550143'], '+12025550143'],
  [['+1 (202) 555-0143'], '+12025550143'],
  [['+44', '7700', '900123'], '+447700900123'],
  [['0044 7700 900123'], '+447700900123'],
  [['--region', 'gb', '07700 900123'], '+447700900123'],
])('parses the number %j as %s', (numberArguments, phoneNumber) => {
  const enrollment = parseEnrollmentArguments([...numberArguments, MAIL_ADDRESS]);

  expect(enrollment).toEqual({ phoneNumber, mailAddress: MAIL_ADDRESS });
});

test.each([
  [[], /^Usage:/],
  [['+12025550143'], /^Usage:/],
  [[MAIL_ADDRESS, '+12025550143'], /^mailAddress must/],
  [['+12025550143', 'maya@example.com,ruth@example.com'], /^mailAddress must/],
  [['07700 900123', MAIL_ADDRESS], /^phoneNumber must/],
  [['+1 555 0143', MAIL_ADDRESS], /^phoneNumber must/],
  [['--region', 'UK', '07700 900123', MAIL_ADDRESS], /^--region is "UK"/],
])('refuses %j with %s', (args, expectedMessage) => {
  expect(() => parseEnrollmentArguments(args)).toThrow(expectedMessage);
});
