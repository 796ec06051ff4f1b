import { z } from 'zod';

const adminSchema = z
  .object({
    user_id: z.guid(),
    email: z.string(),
    display_name: z.string().nullable(),
    added_at: z.date(),
  })
  .meta({ id: 'Admin' });

export const invitationSchema = z
  .object({ id: z.guid(), email: z.string(), created_at: z.date(), expires_at: z.date() })
  .meta({ id: 'Invitation' });

export const adminListSchema = z.object({
  admins: z.array(adminSchema),
  invitations: z.array(invitationSchema),
});

export type Admin = z.output<typeof adminSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type AdminList = z.output<typeof adminListSchema>;
