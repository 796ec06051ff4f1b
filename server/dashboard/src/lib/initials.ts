const segmenter = new Intl.Segmenter();

/** The first grapheme of the first and of the last word, ignoring leading punctuation. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => segmenter.segment(word).containing(0)?.segment)
    .join('')
    .toUpperCase();
}
