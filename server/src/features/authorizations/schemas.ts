import { z } from 'zod';
import { createCursorSchema } from '../../database/paging.ts';
import { emailStatus } from '../../database/schema/columns.ts';
import { createNoteField, effectiveStatusField } from '../../lib/fields.ts';

export const MAX_SELECTION_COUNT = 10_000;

const LATEST_EXPIRY = new Date('9999-12-31T23:59:59.999Z');

export const expiryField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date <= LATEST_EXPIRY)
  .nullable()
  .meta({ description: 'A time in the future, or null for no end date.' });

/** What both the company and the representative see. */
export const commonAuthorizationSchema = z.object({
  id: z.guid(),
  public_id: z.string(),
  effective_status: effectiveStatusField,
  rep_name: z.string(),
  rep_email: z.string(),
  role: z.string(),
  issued_at: z.date(),
  expires_at: z.date().nullable(),
  responded_at: z.date().nullable(),
  revoked_at: z.date().nullable(),
});

export const companyAuthorizationSchema = commonAuthorizationSchema
  .extend({
    revoke_reason: z.string().nullable(),
    rep_photo_url: z.string().nullable().meta({ description: 'Null unless the status is active.' }),
    email_status: z.enum(emailStatus.enumValues).meta({ description: 'Of the issue email.' }),
    expires_soon: z.boolean(),
  })
  .meta({ id: 'CompanyAuthorization' });

export const searchSchema = z.object({
  search: createNoteField(300).meta({ description: 'Matches the name, email or ID.' }),
});

export const filterSchema = searchSchema.extend({ status: effectiveStatusField.optional() });

export const pageQuerySchema = filterSchema.extend({
  cursor: createCursorSchema(z.guid()).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(25),
});

export const authorizationPageSchema = z.object({
  items: z.array(companyAuthorizationSchema),
  next_cursor: z.string().nullable(),
});

export const statusCountsSchema = z
  .object({
    total: z.int(),
    active: z.int(),
    pending: z.int(),
    expired: z.int(),
    revoked: z.int(),
    rejected: z.int(),
  })
  .meta({ id: 'StatusCounts' });

export const selectionSchema = z.object({ ids: z.array(z.guid()), is_truncated: z.boolean() });

export const roleListSchema = z.object({ items: z.array(z.string()) });

export type CompanyAuthorization = z.output<typeof companyAuthorizationSchema>;
export type Filter = z.output<typeof filterSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;
export type StatusCounts = z.output<typeof statusCountsSchema>;
export type Selection = z.output<typeof selectionSchema>;
