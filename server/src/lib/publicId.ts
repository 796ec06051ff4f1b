import { customAlphabet } from 'nanoid';
import { ID_ALPHABET } from '../../shared/qrPayload.ts';

export const ID_BODY_LENGTH = 8;

const BODY_PATTERN = new RegExp(`^[${ID_ALPHABET}]{${ID_BODY_LENGTH}}$`);
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Format}]+/gu;
const SEPARATED_PREFIX_PATTERN = /(^|:)-?AU-/;

const generateBody = customAlphabet(ID_ALPHABET, ID_BODY_LENGTH);

function formatPublicId(body: string): string {
  return `AU-${body.slice(0, 4)}-${body.slice(4)}`;
}

/** Skips a body that starts with AU. Typed alone, it would look like an ID that is too short. */
export function generatePublicId(): string {
  const body = generateBody();
  return body.startsWith('AU') ? generatePublicId() : formatPublicId(body);
}

/** Returns `text` in upper case, without separators, the QR payload's prefix and the AU prefix. */
export function extractIdBody(text: string): string {
  const dashedText = text.normalize('NFKC').toUpperCase().replace(SEPARATOR_PATTERN, '-');
  const characters = dashedText.replaceAll('-', '').replace(/^REPAUTH:V1:/, '');
  // A body from 1.0.0 may start with AU, so at a body's length only a separator marks the prefix.
  const isBodyOnly =
    characters.length === ID_BODY_LENGTH && !SEPARATED_PREFIX_PATTERN.test(dashedText);
  return isBodyOnly ? characters : characters.replace(/^AU/, '');
}

/** Returns the `AU-XXXX-XXXX` form of a typed or pasted ID, or null when `text` is not one. */
export function parsePublicId(text: string): string | null {
  const body = extractIdBody(text);
  return BODY_PATTERN.test(body) ? formatPublicId(body) : null;
}
