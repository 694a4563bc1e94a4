import { expect, test } from 'vitest';

import { formatProblemReports } from './format-problem-reports';

const REPORT = {
  id: '5f0c1f4e-8a7b-4c3d-9e2f-1a2b3c4d5e6f',
  createdOn: new Date('2027-01-09'),
  appVersion: '1.0.0',
  osVersion: 'iOS 26.1',
  deviceModel: 'iPhone 15',
  errorCodes: ['network_timeout', 'rate_limited'],
  note: 'The list was empty.\r\nIt came back later.',
};

test('prints every field of a report', () => {
  const text = formatProblemReports([REPORT]);

  expect(text.split('\n')).toEqual([
    '2027-01-09  5f0c1f4e-8a7b-4c3d-9e2f-1a2b3c4d5e6f',
    '  App version:  1.0.0',
    '  OS version:   iOS 26.1',
    '  Device model: iPhone 15',
    '  Error codes:  network_timeout, rate_limited',
    '  > The list was empty.',
    '  > It came back later.',
  ]);
});

test('states that there are no reports', () => {
  expect(formatProblemReports([])).toBe('No problem reports.');
});

test.each([
  ['an escape sequence', 'note', 'a\u001b[2Jb', String.raw`a\u001b[2Jb`],
  ['an 8-bit control sequence', 'note', 'a\u009b2Jb', String.raw`a\u009b2Jb`],
  ['a carriage return', 'note', 'a\rb', String.raw`a\u000db`],
  ['a right-to-left override', 'note', 'a\u202eb', String.raw`a\u202eb`],
  ['a bell character', 'appVersion', 'a\u0007b', String.raw`a\u0007b`],
  ['a line separator', 'osVersion', 'a\u2028b', String.raw`a\u2028b`],
  ['a line feed', 'deviceModel', 'a\nb', String.raw`a\u000ab`],
])('escapes %s in %s', (_description, fieldName, value, expectedText) => {
  const text = formatProblemReports([{ ...REPORT, [fieldName]: value }]);

  expect(text).toContain(expectedText);
});

test.each(['Ça ne marche pas', 'لا يعمل', '👩‍🦳'])('prints the note %s unchanged', (note) => {
  const text = formatProblemReports([{ ...REPORT, note }]);

  expect(text).toContain(`> ${note}`);
});
