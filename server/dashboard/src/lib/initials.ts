// In these scripts, two adjacent initials read as an unrelated word.
const SINGLE_INITIAL_PATTERN =
  /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Arabic}]/u;

const segmenter = new Intl.Segmenter();

/** The first grapheme of the first and of the last word, ignoring leading punctuation. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const lastWord = SINGLE_INITIAL_PATTERN.test(firstWord) ? '' : (otherWords.at(-1) ?? '');
  return [firstWord, lastWord]
    .map((word) => segmenter.segment(word).containing(0)?.segment)
    .join('')
    .toUpperCase();
}
