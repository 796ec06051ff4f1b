import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { timeKeySchema } from '../../../database/paging.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { createValidationError } from '../../../lib/validation.ts';
import type { PageQuery } from '../schemas.ts';

type Sorting = Pick<PageQuery, 'sort' | 'order' | 'cursor'>;

interface SortKey {
  /** It must equal the expression of the order's index. */
  expression: SQL;
  getCursorKey(row: {
    issued_at: Date;
    expires_at: Date | null;
    searchText: string;
  }): Date | string;
  cursorKeySchema: z.ZodType<Date | string, string>;
}

export const SORT_KEYS: Record<Sorting['sort'], SortKey> = {
  issued_at: {
    expression: sql`${authorizations.issuedAt}`,
    getCursorKey: (row) => row.issued_at,
    cursorKeySchema: timeKeySchema,
  },
  expires_at: {
    expression: sql`coalesce(${authorizations.expiresAt}, 'infinity')`,
    getCursorKey: (row) => row.expires_at ?? 'infinity',
    cursorKeySchema: z.literal('infinity').or(timeKeySchema),
  },
  rep_name: {
    expression: sql`${authorizations.searchText} collate "C"`,
    getCursorKey: (row) => Buffer.from(row.searchText).toString('hex'),
    cursorKeySchema: z
      .hex()
      .transform((digits) => Buffer.from(digits, 'hex').toString())
      .refine((searchText) => searchText.includes('\t') && !searchText.includes('\0')),
  },
};

function isDescending({ sort, order }: Sorting): boolean {
  return order ? order === 'desc' : sort === 'issued_at';
}

export function getOrderBy(sorting: Sorting): SQL[] {
  const direction = isDescending(sorting) ? desc : asc;
  return [direction(SORT_KEYS[sorting.sort].expression), direction(authorizations.id)];
}

export function isAfterCursor(sorting: Sorting): SQL | undefined {
  const { sort, cursor } = sorting;
  if (!cursor) return undefined;
  const { expression, cursorKeySchema } = SORT_KEYS[sort];
  const key = cursorKeySchema.safeParse(cursor.key);
  if (!key.success) throw createValidationError({ cursor: 'invalid' });

  const operator = isDescending(sorting) ? sql`<` : sql`>`;
  return sql`(${expression}, ${authorizations.id}) ${operator} (${key.data}, ${cursor.id})`;
}
