import { and, eq, like, or, type SQL } from 'drizzle-orm';
import { normalizeSearchText } from '../../database/derivedColumns.ts';
import { hasEffectiveStatus } from '../../database/expressions.ts';
import { authorizations } from '../../database/schema/index.ts';
import { parsePublicId } from '../../lib/publicId.ts';
import type { Filter } from './schemas.ts';

function containsTerm(term: string): SQL {
  return like(authorizations.searchText, `%${term.replace(/[\\%_]/g, '\\$&')}%`);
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
