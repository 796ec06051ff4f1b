import { CODE_LENGTH } from './schemas';

function isDigit(character: string): boolean {
  return /\p{Nd}/u.test(character);
}

// Unicode encodes the digits of every script consecutively, from zero to nine.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingCount = 0;
  while (isDigit(String.fromCodePoint(codePoint - precedingCount - 1))) precedingCount += 1;
  return precedingCount % 10;
}

/**
 * Keeps the digits of `text`, in any script, as ASCII. Digits that are added to `previousCode`
 * replace it when either it or they are a whole code.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = [...text].filter(isDigit).map(getDigitValue).join('');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isNewCode =
    addedDigits !== '' && Math.max(previousCode.length, addedDigits.length) >= CODE_LENGTH;
  return (isNewCode ? addedDigits : digits).slice(0, CODE_LENGTH);
}
