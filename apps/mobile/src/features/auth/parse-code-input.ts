import { extractDigits, VERIFICATION_CODE_LENGTH } from '@awake-now/protocol';

/** Returns the code after an edit. Digits typed or pasted after a full code start a new one. */
export function parseCodeInput(input: string, previousCode: string): string {
  const digits = extractDigits(input);
  const isAppended = digits.length > VERIFICATION_CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isAppended ? previousCode.length : 0).slice(0, VERIFICATION_CODE_LENGTH);
}
