import { and, eq, like, or, sql, type SQL } from 'drizzle-orm';
import { normalizeSearchText } from '../../../database/derivedColumns.ts';
import { hasEffectiveStatus } from '../../../database/expressions.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { parsePublicId } from '../../../lib/publicId.ts';
import type { Filter } from '../schemas.ts';

// Each character adds a trigram to look up, and a whole email address would have too many.
const INDEXED_PREFIX_LENGTH = 12;

function containsTerm(term: string): SQL | undefined {
  const indexedPrefix = [...term].slice(0, INDEXED_PREFIX_LENGTH).join('');
  return and(
    like(authorizations.searchText, `%${indexedPrefix.replace(/[\\%_]/g, '\\$&')}%`),
    sql`strpos(${authorizations.searchText}, ${term}) <> 0`,
  );
}

/** Every word must occur, in any order. A whole ID also matches however it was typed. */
function matchesSearch(search: string): SQL | undefined {
  const terms = normalizeSearchText(search).split(/\s+/);
  const publicId = parsePublicId(search);
  return or(and(...terms.map(containsTerm)), publicId ? containsTerm(publicId) : undefined);
}

export function matchesFilter(companyId: string, filter: Filter, now: Date): SQL | undefined {
  return and(
    eq(authorizations.companyId, companyId),
    filter.status ? hasEffectiveStatus(filter.status, now) : undefined,
    filter.search ? matchesSearch(filter.search) : undefined,
  );
}
