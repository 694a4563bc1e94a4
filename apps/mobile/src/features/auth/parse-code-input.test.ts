import { expect, test } from 'vitest';

import { parseCodeInput } from './parse-code-input';

test.each([
  ['a typed digit', '04', '042', '042'],
  ['a deletion', '042917', '04291', '04291'],
  ['a pasted code with a space', '', '042 917', '042917'],
  ['a pasted message', '', 'Your code is 042917. It works for 10 minutes.', '042917'],
  ['a digit typed after a full code', '111111', '1111110', '0'],
  ['a code pasted after some digits', '11', '11042917', '042917'],
  ['a code autofilled over another', '111111', '042917', '042917'],
])('reads %s', (_description, previousCode, input, expected) => {
  expect(parseCodeInput(input, previousCode)).toBe(expected);
});
