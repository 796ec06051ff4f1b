import type { ErrorCode } from '../../../lib/errors.ts';
import { normalizeTypedId } from '../../../lib/publicId.ts';

interface Failure {
  icon: string;
  title: string;
  message: string;
  /** Without it, the page offers the ID for editing. */
  retryLabel?: string;
}

const ID_BODY_LENGTH = 8;

const NOT_FOUND: Failure = {
  icon: 'search-outline',
  title: 'No authorization found with this ID',
  message: "Check each character. If it's right, treat this person as not authorized.",
};

const RATE_LIMITED: Failure = {
  icon: 'hourglass-outline',
  title: 'Too many checks, try again shortly',
  message: "This person hasn't been checked. Ask them to wait a minute, then try again.",
  retryLabel: 'Try again',
};

const UNEXPECTED: Failure = {
  icon: 'alert-circle-outline',
  title: "The check didn't work",
  message:
    "This person hasn't been checked. Try again, or call the company on a number you already have.",
  retryLabel: 'Try again',
};

export const OUT_OF_DATE: Failure = {
  icon: 'timer-outline',
  title: 'This check is out of date',
  message: 'An authorization can change at any time. Check again to see where it stands now.',
  retryLabel: 'Check again',
};

export function getFailure(code: ErrorCode, publicId: string): Failure {
  if (code === 'rate_limited') return RATE_LIMITED;
  if (code !== 'not_found') return UNEXPECTED;
  // The prefix and six characters parse as an ID whose own first two characters are AU.
  return publicId.startsWith('AU-AU')
    ? { ...NOT_FOUND, message: `Two characters may be missing. ${NOT_FOUND.message}` }
    : NOT_FOUND;
}

/** Says why `parsePublicId` refused `typedId`. */
export function describeInvalidId(typedId: string): string {
  const characters = normalizeTypedId(typedId);
  if (!characters) return 'Type the ID from their card.';
  if (/[^A-Z\d]/.test(characters)) return 'An ID has only the letters A to Z and digits.';
  if (/[0O1I]/.test(characters)) return 'IDs never contain 0, O, 1 or I. Look again.';
  return characters.replace(/^AU/, '').length < ID_BODY_LENGTH
    ? 'Too short. An ID has 8 characters after AU.'
    : 'Too long. An ID has 8 characters after AU.';
}
