import { z } from 'zod';
import { emailStatus } from '../../../database/schema/columns.ts';
import { accessLossReason } from '../../../database/schema/companies.ts';

const adminSchema = z
  .object({
    user_id: z.guid(),
    email: z.string(),
    display_name: z.string().nullable(),
    added_at: z.date(),
  })
  .meta({ id: 'Admin' });

export const invitationSchema = z
  .object({
    id: z.guid(),
    email: z.string(),
    created_at: z.date(),
    expires_at: z.date(),
    email_status: z.enum(emailStatus.enumValues),
    invited_by_user_id: z.guid(),
  })
  .meta({ id: 'Invitation' });

export const adminListSchema = z.object({
  admins: z.array(adminSchema),
  invitations: z.array(invitationSchema),
});

const accessLossSchema = z
  .object({
    reason: z.enum(accessLossReason.enumValues),
    company_name: z.string(),
    actor_email: z.string().nullable().meta({ description: 'Null when that account is deleted.' }),
    at: z.date(),
  })
  .meta({ id: 'AccessLoss' });

export const accessLossResponseSchema = z.object({
  access_loss: z.union([accessLossSchema, z.null()]),
});

export const summarySettingSchema = z.object({ is_enabled: z.boolean() });

export type AccessLoss = z.output<typeof accessLossSchema>;
export type Admin = z.output<typeof adminSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type AdminList = z.output<typeof adminListSchema>;
