import { z } from 'zod';
import { reportReason } from '../../../database/schema/columns.ts';

export const reportSchema = z.object({
  reason: z.enum(reportReason.enumValues).meta({ id: 'ReportReason' }),
  domain: z.hostname().toLowerCase().optional().meta({
    description:
      'With `impersonation`, the confirmed domain of the company that the visitor named.',
  }),
});

export type ReportInput = z.output<typeof reportSchema>;
