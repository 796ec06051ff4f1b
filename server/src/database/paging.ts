import { z } from 'zod';

/** The sort key of the last item on the previous page. */
export interface Cursor<Id> {
  at: Date;
  id: Id;
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

const epochMillisecondsSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform((digits) => new Date(Number(digits)));

export function createCursorSchema<Id>(
  idSchema: z.ZodType<Id, string>,
): z.ZodType<Cursor<Id>, string> {
  return z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([epochMillisecondsSchema, idSchema]))
    .transform(([at, id]) => ({ at, id }))
    .meta({ type: 'string', description: 'The `next_cursor` of the previous page.' });
}

export function formatCursor({ at, id }: Cursor<string | number>): string {
  return `${at.getTime()}_${id}`;
}

/** `rows` must come from a query limited to `pageSize + 1`; the extra row signals a next page. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => Cursor<string | number>,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= pageSize) return { items, next_cursor: null };
  return { items, next_cursor: formatCursor(getCursor(lastItem)) };
}
