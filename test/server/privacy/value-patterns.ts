import { createHash } from 'node:crypto';

// Each function returns regular-expression sources for the plausible encodings of one value.

function listByteEncodings(bytes: Buffer) {
  const base64 = bytes.toString('base64').replaceAll('=', '').replaceAll('+', '\\+');
  return [bytes.toString('hex'), base64, bytes.toString('base64url'), bytes.join(', ?')];
}

/** A value with few possibilities can be recovered from its unkeyed digest. */
function listReversibleEncodings(text: string) {
  return [Buffer.from(text), createHash('sha256').update(text).digest()].flatMap(listByteEncodings);
}

/** `phoneNumber` is a British number in E.164 format. */
export function listPhoneNumberPatterns(phoneNumber: string) {
  const nationalDigits = phoneNumber.slice('+44'.length);
  const formats = [phoneNumber, `44${nationalDigits}`, `0${nationalDigits}`, nationalDigits];
  return [nationalDigits.split('').join('[ ().-]*'), ...formats.flatMap(listReversibleEncodings)];
}

export function listCodePatterns(code: string) {
  // Six digits also occur by chance within digests and fractions of a second.
  return [`(?<![\\w.])${code}(?!\\w)`, ...listReversibleEncodings(code)];
}

/** `text` represents bytes in `encoding`, which could be stored instead of it. */
export function listEncodedValuePatterns(text: string, encoding: 'hex' | 'base64url') {
  return [text, ...[Buffer.from(text), Buffer.from(text, encoding)].flatMap(listByteEncodings)];
}

export function findMatchingLines(lines: string[], patterns: string[]) {
  const expression = new RegExp(patterns.join('|'), 'i');
  return lines.filter((line) => expression.test(line));
}
