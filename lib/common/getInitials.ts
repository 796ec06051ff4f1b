import { splitGraphemes } from 'unicode-segmenter/grapheme';

const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

// In these scripts, two adjacent initials read as an unrelated word.
const SINGLE_INITIAL_PATTERN =
  /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Arabic}]/u;

function getFirstGrapheme(word: string = ''): string {
  const [grapheme = ''] = splitGraphemes(word);
  return grapheme;
}

/** Returns the first grapheme of the first and the last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = name.trim(), ...otherWords] = name.match(WORD_PATTERN) ?? [];
  const lastWord = SINGLE_INITIAL_PATTERN.test(firstWord) ? undefined : otherWords.at(-1);
  return (getFirstGrapheme(firstWord) + getFirstGrapheme(lastWord)).toUpperCase();
}
