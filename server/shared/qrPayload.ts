// 0, O, 1 and I are omitted because people confuse them.
export const ID_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const PAYLOAD_PATTERN = new RegExp(`^(?:repauth:v1:)?(AU(?:-[${ID_ALPHABET}]{4}){2})$`);

/** Returns the ID in a scanned `payload`, or null unless it is a card's payload or a bare ID. */
export function parseQrPayload(payload: string): string | null {
  return PAYLOAD_PATTERN.exec(payload.trim())?.[1] ?? null;
}
