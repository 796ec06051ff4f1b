import { z } from 'zod';
import { createCursorSchema } from '../../database/paging.ts';
import { emailStatus } from '../../database/schema/columns.ts';
import { photoStatus } from '../../database/schema/media.ts';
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
  rep_photo_url: z
    .string()
    .nullable()
    .meta({ description: 'The photo that verifiers see. Null unless the status is active.' }),
  photo_status: z.enum(photoStatus.enumValues).meta({
    id: 'PhotoStatus',
    description: "Of the representative's current photo, for this company. `none` unless active.",
  }),
});

export const companyAuthorizationSchema = commonAuthorizationSchema
  .extend({
    revoke_reason: z.string().nullable(),
    pending_photo_url: z.string().nullable().meta({ description: 'The photo that awaits review.' }),
    pending_photo_added_at: z.date().nullable(),
    email_status: z.enum(emailStatus.enumValues).meta({ description: 'Of the issue email.' }),
    expires_soon: z.boolean(),
    is_reported: z.boolean().meta({ description: 'It matches the filter `reported`.' }),
  })
  .meta({ id: 'CompanyAuthorization' });

const attentionFilterField = z
  .enum(['reported', 'photo_pending_review', 'expiring_soon', 'email_failed', 'no_photo'])
  .meta({ id: 'AttentionFilter' });

export const countQuerySchema = z.object({
  search: createNoteField(300).meta({
    description:
      "Every word must occur in the name, role, email or ID. Only a word with @ or a dot matches the email's domain.",
  }),
  filter: attentionFilterField.optional(),
});

export const filterSchema = countQuerySchema.extend({ status: effectiveStatusField.optional() });

export const pageQuerySchema = filterSchema.extend({
  sort: z.enum(['issued_at', 'rep_name', 'expires_at']).default('issued_at'),
  order: z.enum(['asc', 'desc']).optional().meta({
    description:
      'Defaults to `desc` for `issued_at`, and otherwise `asc`. No expiry is the latest.',
  }),
  cursor: createCursorSchema(z.string(), z.guid()).optional(),
  offset: z.coerce.number().int().min(0).default(0).meta({
    description: 'The number of rows to skip. To read every page, use `cursor`.',
  }),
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
    filters: z
      .object({
        reported: z.int(),
        photo_pending_review: z.int(),
        expiring_soon: z.int(),
        email_failed: z.int(),
        no_photo: z.int(),
      })
      .meta({ description: 'Unlike the other counts, these follow `search` but not `filter`.' }),
  })
  .meta({ id: 'StatusCounts' });

const selectionItemSchema = commonAuthorizationSchema
  .pick({ id: true, rep_name: true, role: true, effective_status: true, expires_at: true })
  .meta({ id: 'SelectionItem' });

export const selectionSchema = z.object({
  ids: z.array(z.guid()),
  items: z.array(selectionItemSchema),
  is_truncated: z.boolean(),
});

export const bulkIdsSchema = z.object({
  ids: z.array(z.guid().toLowerCase()).min(1).max(MAX_SELECTION_COUNT),
});

export const bulkResultSchema = z
  .object({
    updated_count: z.int(),
    skipped_count: z.int(),
    skipped_ids: z.array(z.guid()).meta({
      description: 'Those that were final, failed a condition of the request, or needed no change.',
    }),
  })
  .meta({ id: 'BulkResult' });

export const roleListSchema = z.object({ items: z.array(z.string()) });

export type CompanyAuthorization = z.output<typeof companyAuthorizationSchema>;
export type AttentionFilter = z.output<typeof attentionFilterField>;
export type CountQuery = z.output<typeof countQuerySchema>;
export type Filter = z.output<typeof filterSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;
export type StatusCounts = z.output<typeof statusCountsSchema>;
export type Selection = z.output<typeof selectionSchema>;
export type BulkResult = z.output<typeof bulkResultSchema>;
