import { z } from 'zod';
import { createNoteField, effectiveStatusField } from '../../../lib/fields.ts';
import { issueSchema } from '../issue/schemas.ts';
import { bulkIdsSchema, expiryField } from '../schemas.ts';

export const revokeSchema = z.object({
  reason: createNoteField(200).meta({ description: "Only the company's admins see it." }),
});

export const editSchema = issueSchema.omit({ rep_email: true }).partial();

const bulkSelectionSchema = bulkIdsSchema.extend({
  expected_status: effectiveStatusField.optional().meta({
    description: 'An authorization in another status is skipped.',
  }),
});

export const bulkRevokeSchema = bulkSelectionSchema.extend(revokeSchema.shape);

export const bulkExpirySchema = bulkSelectionSchema.extend({
  expires_at: expiryField,
  extend_only: z.boolean().optional().meta({
    description: 'An authorization with a later expiry, or none, is skipped.',
  }),
});

export type EditInput = z.output<typeof editSchema>;
export type BulkSelection = z.output<typeof bulkSelectionSchema>;
