import { z } from 'zod';
import { effectiveStatusField } from '../../lib/fields.ts';

// Any string, because a malformed ID answers 404 as an unknown one does.
export const publicIdParamsSchema = z.object({ publicId: z.string() });

export const verifyResultSchema = z
  .object({
    public_id: z.string(),
    effective_status: effectiveStatusField,
    rep_name: z.string(),
    role: z.string(),
    rep_photo_url: z.string().nullable().meta({ description: 'Null unless the status is active.' }),
    company_name: z.string(),
    company_logo_url: z.string().nullable(),
    company_website: z.string().nullable(),
    company_description: z.string().nullable(),
    issued_at: z.date(),
    expires_at: z.date().nullable(),
    checked_at: z.date(),
  })
  .meta({ id: 'VerifyResult' });

export const companyConfirmationSchema = z
  .object({ verified_domain: z.string().nullable() })
  .meta({ id: 'CompanyConfirmation' });

export type VerifyResult = z.output<typeof verifyResultSchema>;
export type CompanyConfirmation = z.output<typeof companyConfirmationSchema>;
