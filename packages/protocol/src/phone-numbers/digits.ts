/** The code point of zero in each script. Unicode encodes one to nine directly after it. */
const ZERO_CODE_POINTS = Object.values({
  arabicIndic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

const ASCII_DIGITS_BY_CHARACTER = new Map(
  ZERO_CODE_POINTS.flatMap((zeroCodePoint) =>
    Array.from({ length: 10 }, (_, digit): [string, string] => [
      String.fromCharCode(zeroCodePoint + digit),
      String(digit),
    ]),
  ),
);

/** Replaces the digits of other scripts with ASCII digits. Every character keeps its index. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(
    /[\u0660-\uff19]/g,
    (character) => ASCII_DIGITS_BY_CHARACTER.get(character) ?? character,
  );
}

/** Returns only the digits of `input`, in ASCII. */
export function extractDigits(input: string): string {
  return convertDigitsToAscii(input).replace(/\D/g, '');
}
