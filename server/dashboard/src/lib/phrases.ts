const collator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Ignores case, accents, spaces and punctuation, which keyboards substitute while typing. */
export function matchesPhrase(input: string, phrase: string): boolean {
  return collator.compare(input, phrase) === 0;
}
