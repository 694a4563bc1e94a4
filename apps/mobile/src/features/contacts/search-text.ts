import { convertDigitsToAscii } from '@awake-now/protocol';

/** Latin, Greek, Cyrillic, Arabic letters with hamza, ligatures and full-width forms. */
const DECOMPOSABLE_RANGES = [
  [0x00c0, 0x04ff],
  [0x0622, 0x0626],
  [0x1e00, 0x1fff],
  [0xfb00, 0xfb06],
  [0xff01, 0xff5e],
] as const;

/** Lower-case letters that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

const PLAIN_ASCII_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]|\ufe0f/g;
const APOSTROPHES_AND_FORMAT_CHARACTERS =
  /['`\u00ad\u00b4\u02bb\u02bc\u2018\u2019\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const WORD_SEPARATORS = /[\s.,/()"\u201c\u201d\u2010-\u2015-]+/g;
const LEADING_LETTER = /^[a-z\u00c0-\u1fff\u3040-\ud7ff]/;

const FOLDED_CHARACTERS = buildFoldTable();

/** On Hermes each `normalize` call crosses into platform code, so one call builds a table. */
function buildFoldTable(): ReadonlyMap<string, string | undefined> {
  const characters = DECOMPOSABLE_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)),
  );
  const foldedCharacters = characters
    .join('\n')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => BASE_LETTERS[character] ?? character)
    .split('\n');
  return new Map(characters.map((character, index) => [character, foldedCharacters[index]]));
}

/** Returns the words of `text`, separated by single spaces, without case, accents or apostrophes. */
export function foldSearchText(text: string): string {
  if (PLAIN_ASCII_WORDS.test(text)) {
    return text.toLowerCase();
  }
  return convertDigitsToAscii(text)
    .replace(NON_ASCII_CHARACTERS, (character) => FOLDED_CHARACTERS.get(character) ?? character)
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES_AND_FORMAT_CHARACTERS, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .toLowerCase();
}

/** Returns a key whose code-unit order is the order of `compareNames`. */
export function buildSortKey(foldedName: string): string {
  return (LEADING_LETTER.test(foldedName) ? '0' : '1') + foldedName;
}

export function compareSortKeys(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Orders names by their folded text. Names that start with a digit or a symbol come last. */
export function compareNames(first: string, second: string): number {
  return compareSortKeys(buildSortKey(foldSearchText(first)), buildSortKey(foldSearchText(second)));
}
