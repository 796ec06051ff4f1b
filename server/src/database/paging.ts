import { z } from 'zod';

/** The sort key and the ID of the last item on the previous page. */
export interface Cursor<Key, Id> {
  key: Key;
  id: Id;
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const timeKeySchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform((digits) => new Date(Number(digits)))
  .refine((time) => time.getUTCFullYear() <= 9999);

export function createCursorSchema<Key, Id>(
  keySchema: z.ZodType<Key, string>,
  idSchema: z.ZodType<Id, string>,
): z.ZodType<Cursor<Key, Id>, string> {
  return z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([keySchema, idSchema]))
    .transform(([key, id]) => ({ key, id }))
    .meta({ type: 'string', description: 'The `next_cursor` of the previous page.' });
}

export function formatCursor({ key, id }: Cursor<Date | string, string | number>): string {
  return `${key.valueOf()}_${id}`;
}

/** `rows` must come from a query limited to `pageSize + 1`; the extra row signals a next page. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => Cursor<Date | string, string | number>,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= pageSize) return { items, next_cursor: null };
  return { items, next_cursor: formatCursor(getCursor(lastItem)) };
}
