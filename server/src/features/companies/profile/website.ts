import { z } from 'zod';
import { parseWebsite } from '../../../../shared/website.ts';

const MAX_WEBSITE_LENGTH = 200;
// At least two labels, of which the last starts with a letter. This excludes IP addresses.
const HOST_NAME_PATTERN = /^([a-z\d-]{1,63}\.)+[a-z][a-z\d-]{1,62}$/;

/** Returns an absolute URL with its host in punycode, or null when `text` is not a website. */
function normalizeWebsite(text: string): string | null {
  const url = parseWebsite(text);
  const isWebsite =
    url &&
    ['http:', 'https:'].includes(url.protocol) &&
    HOST_NAME_PATTERN.test(url.hostname) &&
    // https://bank.example@other.example would look like the bank's address.
    !url.username &&
    !url.password;
  if (!isWebsite) return null;
  return url.href === `${url.origin}/` ? url.origin : url.href;
}

export const websiteField = z
  .string()
  .trim()
  .max(MAX_WEBSITE_LENGTH)
  .refine((text) => text === '' || normalizeWebsite(text))
  .nullish()
  .transform((text) => (text ? normalizeWebsite(text) : null));
