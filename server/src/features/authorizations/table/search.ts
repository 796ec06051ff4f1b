import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import { normalizeSearchText } from '../../../database/derivedColumns.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { emailField } from '../../../lib/fields.ts';
import { parsePublicId } from '../../../lib/publicId.ts';

// Each character adds a trigram to look up, and a long term would have too many.
const INDEXED_PREFIX_LENGTH = 12;
// Leaves out the punctuation of `Smith, John` and `"John Smith" <address>;`.
const WORD_PATTERN = /[^\s,;<>"“”]+/g;
const BRACKETED_ADDRESS_PATTERN = /(?<=<)[^<>\s]+@[^<>\s]+(?=>)/;

function containsText(column: Column, text: string): SQL {
  return like(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`);
}

function containsTerm(term: string): SQL | undefined {
  const indexedPrefix = [...term].slice(0, INDEXED_PREFIX_LENGTH).join('');
  return and(
    containsText(authorizations.searchText, indexedPrefix),
    sql`strpos(${authorizations.searchText}, ${term}) <> 0`.if(term !== indexedPrefix),
  );
}

function matchesWord(word: string): SQL | undefined {
  const term = normalizeSearchText(word);
  // The search text holds no apostrophes.
  if (!term) return containsText(authorizations.repName, word);

  const address = emailField.safeParse(word).data ?? word.toLowerCase().replaceAll('’', "'");
  const matchesEmail = containsText(authorizations.repEmail, address);
  if (word.includes('@')) {
    // The local part lets the trigram index find the candidates.
    const localPart = address.slice(0, address.indexOf('@'));
    return and(containsTerm(normalizeSearchText(localPart)), matchesEmail);
  }
  return or(containsTerm(term), matchesEmail.if(word.includes('.')));
}

/**
 * Every word must occur, in any order. An address in angle brackets is searched alone, since the
 * name before it is the mail client's. A whole ID also matches however it was typed.
 */
export function matchesSearch(search: string): SQL | undefined {
  const words = search.match(BRACKETED_ADDRESS_PATTERN) ?? search.match(WORD_PATTERN) ?? [search];
  const publicId = parsePublicId(search);
  return or(and(...words.map(matchesWord)), publicId ? containsTerm(publicId) : undefined);
}
