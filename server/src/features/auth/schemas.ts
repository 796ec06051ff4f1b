import { dictionary } from '@zxcvbn-ts/language-common';
import anyAscii from 'any-ascii';
import { z } from 'zod';
import { emailField, existingEmailField } from '../../lib/fields.ts';
import { userSchema } from '../account/schemas.ts';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// Keyboards differ in how they encode an accented letter.
const passwordField = z.string().normalize('NFC').min(1).max(128);

const newPasswordField = passwordField
  .min(8)
  .refine((password) => !COMMON_PASSWORDS.has(password.toLowerCase()), 'common_password');

const codeField = z
  .string()
  // Keyboards for Arabic, Persian and other scripts type their own digits.
  .overwrite((code) => anyAscii(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({ email: existingEmailField });
export const signUpSchema = z.object({ email: emailField, password: newPasswordField.optional() });
export const loginSchema = z.object({ email: existingEmailField, password: passwordField });
export const codeLoginSchema = z.object({ email: existingEmailField, code: codeField });
export const reauthenticationSchema = z.object({ code: codeField });
export const confirmEmailSchema = codeLoginSchema.extend({ password: newPasswordField.optional() });
export const resetPasswordSchema = codeLoginSchema.extend({ password: newPasswordField });

const refreshTokenField = z
  .string()
  .optional()
  .meta({ description: 'Absent when the request has the header `X-Session-Transport: cookie`.' });

export const refreshTokenSchema = z.object({ refresh_token: refreshTokenField });

export const sessionSchema = z
  .object({ access_token: z.string(), refresh_token: refreshTokenField, user: userSchema })
  .meta({ id: 'Session' });

export type LoginInput = z.output<typeof loginSchema>;
export type CodeLoginInput = z.output<typeof codeLoginSchema>;
export type ConfirmEmailInput = z.output<typeof confirmEmailSchema>;
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;
export type SessionBody = z.output<typeof sessionSchema>;
export type Session = Required<SessionBody>;
