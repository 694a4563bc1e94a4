import { convertDigitsToAscii } from './digits';

const PUNCTUATION = '()[\\]./_\\u00b7\\u30fb\\uff08\\uff09\\uff0e\\uff0f';
const DASHES = '\\-\\u2010-\\u2015\\u2212\\u30fc\\uff0d';
/** Zero-width and text-direction marks, which arrive with copied numbers. */
const FORMAT_CHARACTERS = '\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069';

/** A regular expression source that matches one character written between groups of digits. */
export const DIGIT_SEPARATOR_PATTERN = `[\\s${PUNCTUATION}${DASHES}${FORMAT_CHARACTERS}]`;

const DIGIT_SEPARATORS = new RegExp(DIGIT_SEPARATOR_PATTERN, 'g');
const CALLER_ID_PREFIX = /^(?:[*#]31#|\*67|\*82)/;
/** Shorter runs belong to a label, as in "Home 2". */
const FIRST_DIGIT_RUN = /([*#]?)(\+?\d{4,})/;

/**
 * Returns the digits of the number in `input`, with its plus sign, and without a label, an
 * extension or a pause. Returns null for a service code or for text that holds no number.
 */
export function extractDialString(input: string): string | null {
  const compactText = convertDigitsToAscii(input)
    .replace(DIGIT_SEPARATORS, '')
    .replace('\uff0b', '+')
    .replace(CALLER_ID_PREFIX, '');
  const [, serviceCodeMark, dialString] = FIRST_DIGIT_RUN.exec(compactText) ?? [];
  return dialString && !serviceCodeMark ? dialString : null;
}
