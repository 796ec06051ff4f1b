import { z } from 'zod';
import { createNoteField } from '../../../lib/fields.ts';
import { expiryField, MAX_SELECTION_COUNT } from '../schemas.ts';

const idsField = z.array(z.guid().toLowerCase()).min(1).max(MAX_SELECTION_COUNT);

export const revokeSchema = z.object({
  reason: createNoteField(200).meta({ description: "Only the company's admins see it." }),
});
export const expirySchema = z.object({ expires_at: expiryField });
export const bulkRevokeSchema = revokeSchema.extend({ ids: idsField });
export const bulkExpirySchema = expirySchema.extend({ ids: idsField });

export const bulkResultSchema = z
  .object({
    updated_count: z.int(),
    skipped_count: z.int().meta({ description: 'Authorizations that were already final.' }),
  })
  .meta({ id: 'BulkResult' });

export type BulkResult = z.output<typeof bulkResultSchema>;
