import { customAlphabet } from 'nanoid';

// 0, O, 1 and I are omitted because people confuse them.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const TYPED_ID_PATTERN = new RegExp(`^(?:AU)?([${ALPHABET}]{8})$`);
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Format}]/gu;

const generateCharacters = customAlphabet(ALPHABET, 8);

function formatPublicId(characters: string): string {
  return `AU-${characters.slice(0, 4)}-${characters.slice(4)}`;
}

export function generatePublicId(): string {
  return formatPublicId(generateCharacters());
}

/** Returns `text` in upper case, without separators and without the QR payload's prefix. */
export function normalizeTypedId(text: string): string {
  const compactText = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  return compactText.replace(/^REPAUTH:V1:/, '');
}

/** Returns the `AU-XXXX-XXXX` form of a typed or pasted ID, or null when `text` is not one. */
export function parsePublicId(text: string): string | null {
  const characters = TYPED_ID_PATTERN.exec(normalizeTypedId(text))?.[1];
  return characters ? formatPublicId(characters) : null;
}
