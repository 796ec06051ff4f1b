import { z } from 'zod';
import { createNameField } from '../../lib/fields.ts';

export const userSchema = z
  .object({
    id: z.guid(),
    email: z.string(),
    display_name: z.string().nullable().meta({ description: 'Null until the user sets it.' }),
    photo_url: z.string().nullable(),
  })
  .meta({ id: 'User' });

export const profileInputSchema = z.object({ display_name: createNameField(1, 80) });

export type User = z.output<typeof userSchema>;
