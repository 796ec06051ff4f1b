import { z } from 'zod';
import { fieldErrorsSchema } from '../../../lib/errors.ts';
import { timeZoneField, uploadSchema } from '../../../lib/fields.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;

const dateOrderField = z.enum(['day_first', 'month_first']).meta({ id: 'DateOrder' });
const booleanField = z.stringbool().meta({ type: 'boolean' });

export const importSchema = uploadSchema.extend({
  time_zone: timeZoneField,
  dry_run: booleanField,
  date_order: dateOrderField.optional(),
  include_revoked: booleanField.optional(),
});

const importRowSchema = z
  .object({
    row_number: z.int().meta({ description: 'As a spreadsheet numbers the row.' }),
    rep_name: z.string(),
    rep_email: z.string(),
    role: z.string(),
    expires_at: z.date().nullable(),
    expiry_text: z.string().meta({ description: 'The expiry as the file spells it.' }),
    row_status: z.enum(['valid', 'issued', 'duplicate', 'previously_revoked', 'invalid']),
    field_errors: fieldErrorsSchema,
    duplicate_of_row: z.int().optional().meta({ description: 'The earlier row that it repeats.' }),
  })
  .meta({ id: 'ImportRow' });

export const importResultSchema = z
  .object({
    rows: z.array(importRowSchema),
    has_expiry_column: z.boolean(),
    ignored_columns: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });

export type DateOrder = z.output<typeof dateOrderField>;
export type ImportInput = z.output<typeof importSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
