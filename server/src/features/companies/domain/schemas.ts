import { z } from 'zod';

export const companyDomainSchema = z
  .object({
    domain: z.string().nullable(),
    record_name: z.string().nullable(),
    record_value: z.string().nullable(),
    verified_at: z.date().nullable(),
  })
  .meta({ id: 'CompanyDomain', description: 'Every field is null without a website.' });

export type CompanyDomain = z.output<typeof companyDomainSchema>;
