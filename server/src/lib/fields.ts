// Request and response fields that several features share.
import { domainToASCII } from 'node:url';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { EFFECTIVE_STATUSES } from '../database/expressions.ts';

// Control characters, lone surrogates, line separators, bidirectional overrides, and the
// replacement character that a wrong decoding leaves.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069\uFFFD]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const MAX_EMAIL_LENGTH = 254;
const MISPLACED_DOT_PATTERN = /^\.|\.[.@]/;
const NUMERIC_TOP_LEVEL_DOMAIN_PATTERN = /\.\d+$/;

export function createNameField(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .overwrite((name) => name.replace(/\p{Space_Separator}+/gu, ' '))
    .min(minLength)
    .max(maxLength)
    .refine((name) => !FORBIDDEN_CHARACTER_PATTERN.test(name), 'forbidden_characters')
    .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), 'required');
}

/** Optional text that may span lines. Absent and blank values become null. */
export function createNoteField(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .overwrite((note) => note.replaceAll('\r\n', '\n'))
    .max(maxLength)
    .refine(
      (note) => !FORBIDDEN_CHARACTER_PATTERN.test(note.replace(/[\n\t]/g, ' ')),
      'forbidden_characters',
    )
    .nullish()
    .transform((note) => note || null);
}

/** An ASCII domain stays as it is, since `domainToASCII` would rewrite a numeric one as an IP. */
function convertDomainToPunycode(email: string): string {
  return email.replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) =>
    /\P{ASCII}/u.test(domain) ? domainToASCII(domain) : domain,
  );
}

/** For signing in: an existing account can have an address that `emailField` refuses. */
export const existingEmailField = z
  .string()
  .overwrite((email) => email.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
  .trim()
  // Smart punctuation changes the apostrophe of an address such as o'neil@example.com.
  .overwrite((email) => email.replaceAll('’', "'"))
  .max(MAX_EMAIL_LENGTH, { abort: true })
  // Mail clients copy an address as `Name <address>` or as a mailto: link.
  .overwrite((email) => email.replace(/^[^<>@]*<([^<>]+)>$/, '$1').replace(/^mailto:/i, ''))
  .overwrite(convertDomainToPunycode)
  .toLowerCase()
  // Punycode is longer than the domain that it encodes.
  .max(MAX_EMAIL_LENGTH)
  .refine((email) => z.regexes.html5Email.test(email) && /@.+\./.test(email))
  .meta({ format: 'email' });

export const emailField = existingEmailField
  .refine((email) => !MISPLACED_DOT_PATTERN.test(email))
  .refine((email) => !NUMERIC_TOP_LEVEL_DOMAIN_PATTERN.test(email))
  .meta({ format: 'email' });

export const timeZoneField = z
  .string()
  .refine((name) => IANAZone.isValidZone(name))
  .meta({ description: 'An IANA time zone.', example: 'Europe/Berlin' });

const fileField = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

export const effectiveStatusField = z.enum(EFFECTIVE_STATUSES).meta({ id: 'EffectiveStatus' });

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });

export const uploadSchema = z.object({ file: fileField });
