import { CODE_LENGTH } from './schemas';

/** Keeps the digits of `text`. A whole code that is pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isAppendedCode = digits.length - previousCode.length >= CODE_LENGTH;
  return (isAppendedCode ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}
