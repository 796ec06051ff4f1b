import { z } from 'zod';
import { emailField } from '../../../lib/fields.ts';

export const invitationInputSchema = z.object({ email: emailField });

const receivedInvitationSchema = z
  .object({
    id: z.guid(),
    company_name: z.string(),
    company_logo_url: z.string().nullable(),
    company_website: z.string().nullable(),
    company_verified_domain: z.string().nullable(),
    invited_by_email: z.string(),
    expires_at: z.date(),
  })
  .meta({ id: 'ReceivedInvitation' });

export const receivedInvitationListSchema = z.object({ items: z.array(receivedInvitationSchema) });

export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;
