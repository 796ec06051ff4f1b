import { z } from 'zod';
import { createNameField, createNoteField } from '../../../lib/fields.ts';
import { websiteField } from './website.ts';

export const companyInputSchema = z.object({
  name: createNameField(2, 100),
  website: websiteField,
  description: createNoteField(500),
  expected_version: z.string().nullish().meta({
    description: 'The `version` that the caller last saw, or null for "I have no company".',
  }),
});

export const removalQuerySchema = z.object({ expected_version: z.string().optional() });

export const companySchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    website: z.string().nullable(),
    description: z.string().nullable(),
    logo_url: z.string().nullable(),
    verified_domain: z.string().nullable(),
    created_at: z.date(),
    version: z.string().meta({ description: 'Changes with the name, website or description.' }),
    suspension: z.object({ reason: z.string(), support_email: z.string() }).nullable(),
  })
  .meta({ id: 'Company' });

export type CompanyInput = z.output<typeof companyInputSchema>;
export type Company = z.output<typeof companySchema>;
