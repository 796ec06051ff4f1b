const ID_PREFIX = 'AU';
const QR_PREFIX = 'repauth:v1:';
const BODY_LENGTH = 8;
const GROUP_LENGTH = 4;

const PUBLIC_ID_PATTERN = /^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/;
const EXCLUDED_CHARACTER_PATTERN = /[0O1I]/;
const INVALID_CHARACTER_PATTERN = /[^A-Z0-9]/;
// Cf covers the invisible characters that text copied from a message can contain.
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Cf}]/gu;

export type TypedIdError =
  'empty' | 'invalid_character' | 'excluded_character' | 'too_short' | 'too_long';

type TypedIdResult =
  { publicId: string; error?: never } | { publicId?: never; error: TypedIdError };

function removePrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

function normalizeTypedId(text: string): string {
  const characters = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  return removePrefix(characters, QR_PREFIX.toUpperCase());
}

function splitGroups(body: string): string[] {
  return [body.slice(0, GROUP_LENGTH), body.slice(GROUP_LENGTH)];
}

export function createQrPayload(publicId: string): string {
  return QR_PREFIX + publicId;
}

/** Returns the ID in a scanned `payload`, or null unless it is a card's payload or a bare ID. */
export function parseQrPayload(payload: string): string | null {
  const publicId = removePrefix(payload.trim(), QR_PREFIX);
  return PUBLIC_ID_PATTERN.test(publicId) ? publicId : null;
}

/** Accepts any case, spaces and dashes, an optional `AU` prefix, and a pasted QR payload. */
export function parseTypedId(text: string): TypedIdResult {
  const characters = normalizeTypedId(text);
  // A body may itself start with AU, so the length decides whether AU is the prefix.
  const body = characters.length === BODY_LENGTH ? characters : removePrefix(characters, ID_PREFIX);

  if (!characters) return { error: 'empty' };
  if (INVALID_CHARACTER_PATTERN.test(body)) return { error: 'invalid_character' };
  if (EXCLUDED_CHARACTER_PATTERN.test(body)) return { error: 'excluded_character' };
  if (body.length < BODY_LENGTH) return { error: 'too_short' };
  if (body.length > BODY_LENGTH) return { error: 'too_long' };
  return { publicId: [ID_PREFIX, ...splitGroups(body)].join('-') };
}

/** True when `publicId` can also result from typing the prefix and omitting two characters. */
export function isPossiblyIncomplete(publicId: string): boolean {
  return publicId.startsWith(`${ID_PREFIX}-${ID_PREFIX}`);
}

/** Returns what the ID field shows after an edit from `previousText` to `text`. */
export function formatTypedId(text: string, previousText: string): string {
  // Regrouping after a backspace would restore a deleted dash and move the cursor.
  if (text.length === previousText.length - 1) return text.toUpperCase();

  const characters = normalizeTypedId(text);
  const prefix = characters.startsWith(ID_PREFIX) ? ID_PREFIX : '';
  const body = removePrefix(characters, prefix);
  const groupedText = [prefix, ...splitGroups(body)].filter(Boolean).join('-');

  const isAtGroupBoundary = characters === ID_PREFIX || body.length === GROUP_LENGTH;
  return isAtGroupBoundary && /[\s-]$/.test(text) ? `${groupedText}-` : groupedText;
}
