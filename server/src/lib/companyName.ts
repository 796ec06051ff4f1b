import anyAscii from 'any-ascii';
import unhomoglyph from 'unhomoglyph';

const LEGAL_FORMS =
  `LTD LIMITED INC INCORPORATED LLC LLP LP PLC CO COMPANY CORP CORPORATION CIC PTY PTE
  PVT GMBH AG KG UG SA SAS SARL SL SRL SPA LTDA BV NV AB AS APS OY`.split(/\s+/);
// The Hangul fillers are letters that are drawn as a space.
const BLANK_LETTER_PATTERN = /[\u115F\u1160]/g;

/** `unhomoglyph` maps the look-alikes of a capital I to a small L. */
function replaceLookAlike(letter: string): string {
  const replacement = unhomoglyph(letter);
  return replacement === 'l' && /\p{Uppercase}/u.test(letter) ? 'I' : replacement;
}

/** Latin letters are not mapped to each other, so that Mail and Mall stay distinct. */
function foldLetters(word: string): string {
  return word
    .replace(/(?!\p{Script=Latin})\p{Letter}/gu, replaceLookAlike)
    .replace(/(\p{Script=Latin})\p{Mark}*/gu, (_match, letter: string) => anyAscii(letter));
}

/** A Greek ν looks like v and its capital like N, so a partly Latin word is first read as typed. */
function foldWord(word: string): string {
  return foldLetters(
    (/\p{Script=Latin}/u.test(word) ? foldLetters(word) : word).toUpperCase(),
  ).toUpperCase();
}

/** An abbreviation such as L.L.C. or A/S is one word, and Co.Ltd is two. */
function listFoldedWords(name: string): string[] {
  const plainName = name
    .replace(/[™℠]/g, '')
    .normalize('NFKD')
    .replace(BLANK_LETTER_PATTERN, ' ')
    .replace(/[\u0300-\u036F\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/(?<!\p{Letter})(\p{Letter})[./](?=\p{Letter}(?!\p{Letter}))/gu, '$1');
  return (plainName.match(/([\p{Letter}\p{Number}]\p{Mark}*)+/gu) ?? []).map(foldWord);
}

/** Names that a reader would take for the same have one key. It is empty without a letter or digit. */
export function getCompanyNameKey(name: string): string {
  const words = listFoldedWords(name);
  const lastIndex = words.findLastIndex(
    (word, index) => index === 0 || !LEGAL_FORMS.includes(word),
  );
  return words.slice(0, lastIndex + 1).join('');
}

/** The key with the legal form kept, by which "AcmeLtd" and "Acme L td" match "Acme Ltd". */
export function getFullNameKey(name: string): string {
  return listFoldedWords(name).join('');
}
