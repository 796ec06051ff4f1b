const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;
// In these scripts, two adjacent initials read as an unrelated word.
const SINGLE_INITIAL_PATTERN =
  /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Arabic}]/u;

const segmenter = new Intl.Segmenter();

/** Returns the first grapheme of the first and the last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = name, ...otherWords] = name.match(WORD_PATTERN) ?? [];
  const lastWords = SINGLE_INITIAL_PATTERN.test(firstWord) ? [] : otherWords.slice(-1);
  return [firstWord, ...lastWords]
    .map((word) => segmenter.segment(word).containing(0)?.segment.toUpperCase())
    .join('');
}
