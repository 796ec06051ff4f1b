import { z } from 'zod';
import { createNameField, emailField } from '../../../lib/fields.ts';
import { expiryField } from '../schemas.ts';

export const issueSchema = z.object({
  rep_name: createNameField(2, 80),
  rep_email: emailField,
  role: createNameField(2, 60),
  expires_at: expiryField.optional(),
});

export type IssueInput = z.output<typeof issueSchema>;
