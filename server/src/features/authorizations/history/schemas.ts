import { z } from 'zod';
import { createCursorSchema } from '../../../database/paging.ts';
import { eventKind } from '../../../database/schema/authorizations.ts';
import { timeZoneField } from '../../../lib/fields.ts';

const eventIdSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const historyQuerySchema = z.object({
  time_zone: timeZoneField.default('UTC'),
  cursor: createCursorSchema(eventIdSchema).optional(),
});

const historyItemSchema = z
  .object({
    id: z.int(),
    kind: z.enum(eventKind.enumValues),
    at: z.date().meta({ description: "For verifications, the time of that day's last one." }),
    count: z.int().meta({ description: "For verifications, that day's count. Otherwise 1." }),
    actor_email: z.string().nullable(),
    expires_at: z.date().nullable().meta({ description: 'The new expiry of `expiry_changed`.' }),
  })
  .meta({ id: 'HistoryItem' });

export const historyPageSchema = z.object({
  items: z.array(historyItemSchema),
  next_cursor: z.string().nullable(),
});

export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type HistoryItem = z.output<typeof historyItemSchema>;
