import { z } from 'zod';
import { createCursorSchema, timeKeySchema } from '../../../database/paging.ts';
import { eventKind } from '../../../database/schema/authorizations.ts';
import { reportReason } from '../../../database/schema/columns.ts';
import { timeZoneField } from '../../../lib/fields.ts';

const eventIdSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const historyQuerySchema = z.object({
  time_zone: timeZoneField.default('UTC'),
  cursor: createCursorSchema(timeKeySchema, eventIdSchema).optional(),
});

const historyItemSchema = z
  .object({
    id: z.int(),
    kind: z.enum(eventKind.enumValues),
    at: z.date().meta({ description: "For verifications, the time of that day's last one." }),
    count: z.int().meta({ description: "For verifications, that day's count. Otherwise 1." }),
    actor_email: z.string().nullable(),
    is_actor_deleted: z.boolean().meta({ description: 'The account that acted no longer exists.' }),
    is_after_end: z.boolean().meta({
      description: 'For verifications, whether they found it revoked, rejected or expired.',
    }),
    expires_at: z.date().nullable().meta({ description: 'The new expiry of `expiry_changed`.' }),
    report_reason: z.enum(reportReason.enumValues).nullable(),
    old_value: z.string().nullable().meta({ description: 'Of `name_changed` or `role_changed`.' }),
    new_value: z.string().nullable(),
  })
  .meta({ id: 'HistoryItem' });

export const historyPageSchema = z.object({
  items: z.array(historyItemSchema),
  next_cursor: z.string().nullable(),
});

export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type HistoryItem = z.output<typeof historyItemSchema>;
