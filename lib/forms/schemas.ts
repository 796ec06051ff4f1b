import * as v from 'valibot';

import { FIELD_MESSAGES } from './fieldMessages';

export const CODE_LENGTH = 6;
export const DELETE_CONFIRMATION = 'DELETE';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

// Only catches typing mistakes early. The server decides which addresses are valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const emailField = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.nonEmpty(FIELD_MESSAGES.email.required),
  v.regex(EMAIL_PATTERN, FIELD_MESSAGES.email.invalid),
);

const newPasswordField = v.pipe(
  v.string(),
  v.minLength(8, FIELD_MESSAGES.password.too_short),
  v.maxLength(128, FIELD_MESSAGES.password.too_long),
);

const codeField = v.pipe(v.string(), v.length(CODE_LENGTH, FIELD_MESSAGES.code.invalid));

export const signInSchema = v.object({
  email: emailField,
  password: v.pipe(v.string(), v.nonEmpty(FIELD_MESSAGES.password.required)),
});
export const signUpSchema = v.object({ email: emailField, password: newPasswordField });
export const emailSchema = v.object({ email: emailField });
export const codeSchema = v.object({ code: codeField });
export const resetPasswordSchema = v.object({ code: codeField, password: newPasswordField });

export const profileSchema = v.object({
  display_name: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(FIELD_MESSAGES.display_name.required),
    v.maxLength(80, FIELD_MESSAGES.display_name.too_long),
  ),
});

export const deleteAccountSchema = v.object({
  confirmation: v.pipe(v.string(), v.trim(), v.value(DELETE_CONFIRMATION)),
});
