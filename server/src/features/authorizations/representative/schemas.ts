import { z } from 'zod';
import { commonAuthorizationSchema } from '../schemas.ts';

export const representativeAuthorizationSchema = commonAuthorizationSchema
  .extend({
    last_checked_at: z.date().nullable(),
    company_name: z.string(),
    company_logo_url: z.string().nullable(),
    company_website: z.string().nullable(),
    company_description: z.string().nullable(),
    company_verified_domain: z.string().nullable(),
  })
  .meta({ id: 'RepresentativeAuthorization' });

export const representativeListSchema = z.object({
  items: z.array(representativeAuthorizationSchema),
});

export type RepresentativeAuthorization = z.output<typeof representativeAuthorizationSchema>;
