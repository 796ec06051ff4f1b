const ID_PREFIX = 'AU';
const QR_PREFIX = 'repauth:v1:';
const BODY_LENGTH = 8;
const GROUP_LENGTH = 4;

const PUBLIC_ID_PATTERN = /^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/;
const EXCLUDED_CHARACTER_PATTERN = /[0O1I]/;
const INVALID_CHARACTER_PATTERN = /[^A-Z0-9]/;
// Cf covers the invisible characters that text copied from a message can contain.
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Cf}]/u;

export type TypedIdError =
  'empty' | 'invalid_character' | 'excluded_character' | 'too_short' | 'too_long';

type TypedIdResult =
  { publicId: string; error?: never } | { publicId?: never; error: TypedIdError };

/** Splits `text` into its optional `AU` prefix and its body, in upper case and without separators. */
function splitTypedId(text: string): { prefix: string; body: string } {
  const normalizedText = text.normalize('NFKC').toUpperCase().replace(QR_PREFIX.toUpperCase(), '');
  const segments = normalizedText.split(SEPARATOR_PATTERN).filter(Boolean);
  const characters = segments.join('');
  // A whole body may itself start with AU, but then no separator follows those two letters.
  const isWholeBody = characters.length === BODY_LENGTH && segments[0] !== ID_PREFIX;
  const prefix = characters.startsWith(ID_PREFIX) && !isWholeBody ? ID_PREFIX : '';
  return { prefix, body: characters.slice(prefix.length) };
}

function splitGroups(body: string): string[] {
  return [body.slice(0, GROUP_LENGTH), body.slice(GROUP_LENGTH)];
}

export function createQrPayload(publicId: string): string {
  return QR_PREFIX + publicId;
}

/** Returns the ID in a scanned `payload`, or null unless it is a card's payload or a bare ID. */
export function parseQrPayload(payload: string): string | null {
  const text = payload.trim();
  const publicId = text.startsWith(QR_PREFIX) ? text.slice(QR_PREFIX.length) : text;
  return PUBLIC_ID_PATTERN.test(publicId) ? publicId : null;
}

/** Accepts any case, spaces and dashes, an optional `AU` prefix, and a pasted QR payload. */
export function parseTypedId(text: string): TypedIdResult {
  const { prefix, body } = splitTypedId(text);

  if (!prefix && !body) return { error: 'empty' };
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

/** Returns `text` in upper case and in groups. A separator typed at the end of a group is kept. */
export function formatTypedId(text: string): string {
  const { prefix, body } = splitTypedId(text);
  const groupedText = [prefix, ...splitGroups(body)].filter(Boolean).join('-');

  const isAtGroupBoundary = groupedText === ID_PREFIX || body.length === GROUP_LENGTH;
  return isAtGroupBoundary && /[\s-]$/.test(text) ? `${groupedText}-` : groupedText;
}
