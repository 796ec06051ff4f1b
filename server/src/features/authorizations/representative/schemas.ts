import { z } from 'zod';
import { commonAuthorizationSchema } from '../schemas.ts';

export const representativeAuthorizationSchema = commonAuthorizationSchema
  .extend({
    last_checked_at: z.date().nullable(),
    requires_photo_review: z.boolean().meta({
      description: "The next photo would wait for this company's approval. False unless active.",
    }),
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
