import { superstructResolver } from '@hookform/resolvers/superstruct';
import type { FieldValues, Resolver } from 'react-hook-form';
import { coerce, object, refine, string, trimmed, type Struct } from 'superstruct';

import { FIELD_MESSAGES } from './fieldMessages';

export const CODE_LENGTH = 6;
export const DELETE_CONFIRMATION = 'DELETE';

// Detects typing errors before the request. The server performs the full validation.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function createResolver<Values extends FieldValues>(
  schema: Struct<Values>,
): Resolver<Values> {
  return superstructResolver(schema, { coerce: true });
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

const emailField = refine(coerce(string(), string(), normalizeEmail), 'email', (email) => {
  if (!email) return FIELD_MESSAGES.email.required;
  return EMAIL_PATTERN.test(email) || FIELD_MESSAGES.email.invalid;
});

const passwordField = refine(
  string(),
  'password',
  ({ length }) => length > 0 || FIELD_MESSAGES.password.required,
);

const newPasswordField = refine(string(), 'newPassword', ({ length }) => {
  if (length < 8) return FIELD_MESSAGES.password.too_short;
  return length <= 128 || FIELD_MESSAGES.password.too_long;
});

const codeField = refine(
  string(),
  'code',
  ({ length }) => length === CODE_LENGTH || FIELD_MESSAGES.code.invalid,
);

const displayNameField = refine(trimmed(string()), 'displayName', ({ length }) => {
  if (length === 0) return FIELD_MESSAGES.display_name.required;
  return length <= 80 || FIELD_MESSAGES.display_name.too_long;
});

export const signInSchema = object({ email: emailField, password: passwordField });
export const signUpSchema = object({ email: emailField, password: newPasswordField });
export const emailSchema = object({ email: emailField });
export const codeSchema = object({ code: codeField });
export const codeAndPasswordSchema = object({ code: codeField, password: newPasswordField });
export const profileSchema = object({ display_name: displayNameField });
export const deleteAccountSchema = object({
  confirmation: refine(trimmed(string()), 'confirmation', (text) => text === DELETE_CONFIRMATION),
});
