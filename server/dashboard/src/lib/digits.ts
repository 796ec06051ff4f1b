const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const DIGIT_BY_CHARACTER = new Map(
  Intl.supportedValuesOf('numberingSystem').flatMap((numberingSystem) => {
    const numberFormat = new Intl.NumberFormat('en', { numberingSystem });
    return DIGITS.map((digit) => [numberFormat.format(digit), digit] as const);
  }),
);

/** Returns the digits of `text` as ASCII, whichever script they were typed in. */
export function extractDigits(text: string): string {
  return Array.from(text, (character) => DIGIT_BY_CHARACTER.get(character) ?? '').join('');
}
