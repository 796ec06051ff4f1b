import type { ErrorCode } from '../../../lib/errors.ts';
import { extractIdBody, ID_BODY_LENGTH } from '../../../lib/publicId.ts';

export interface Explanation {
  icon: string;
  title: string;
  message: string;
}

interface Failure extends Explanation {
  /** Without it, the page offers the ID for editing. */
  retryLabel?: string;
}

const CALL_THE_COMPANY = 'call the company on a number you already have';

const NOT_FOUND: Failure = {
  icon: 'search-outline',
  title: 'No authorization found with this ID',
  message: `This person hasn't been checked. If the ID is right, don't let them in or pay, and ${CALL_THE_COMPANY}.`,
};

const RATE_LIMITED: Failure = {
  icon: 'hourglass-outline',
  title: 'Too many checks, try again shortly',
  message: `This person hasn't been checked. Try again in a minute, or ${CALL_THE_COMPANY}.`,
  retryLabel: 'Try again',
};

const UNEXPECTED: Failure = {
  icon: 'alert-circle-outline',
  title: "The check didn't work",
  message: `This person hasn't been checked. Try again, or ${CALL_THE_COMPANY}.`,
  retryLabel: 'Try again',
};

export const DOMAIN_NOT_CONFIRMED: Explanation = {
  icon: 'globe-outline',
  title: 'No confirmed company at this web address',
  message: `This person hasn't been checked. Compare the web address with your bill or letter. If it's right, ${CALL_THE_COMPANY}.`,
};

export const OUT_OF_DATE: Failure = {
  icon: 'timer-outline',
  title: 'This check is out of date',
  message: 'An authorization can change at any time. Check again for its latest status.',
  retryLabel: 'Check again',
};

/** By the state names of public/scripts/checkForms.ts. */
export const CONNECTION_FAILURES: Record<string, Explanation> = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Verification needs a connection',
    message: `This person hasn't been checked. Connect to Wi-Fi or mobile data, or ${CALL_THE_COMPANY}.`,
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    title: 'Verification needs a connection',
    message: `Sentby can't be reached, so this person hasn't been checked. Try again, or ${CALL_THE_COMPANY}.`,
  },
  timeout: {
    icon: 'cloud-offline-outline',
    title: 'Verification needs a connection',
    message: `No answer came in time, so this person hasn't been checked. Try again, or ${CALL_THE_COMPANY}.`,
  },
};

/** By the state names of public/scripts/scanner.ts. */
export const CAMERA_FAILURES: Record<string, Explanation> = {
  denied: {
    icon: 'videocam-off-outline',
    title: 'The camera is turned off',
    message: "Allow it for this site in your browser's settings, or type the ID.",
  },
  missing: {
    icon: 'videocam-off-outline',
    title: 'No camera found',
    message: 'This browser has no camera that it can use. Type the ID instead.',
  },
  busy: {
    icon: 'videocam-off-outline',
    title: 'The camera is in use',
    message: "Close the app or tab that's using it and scan again, or type the ID.",
  },
  'decoder-failed': {
    icon: 'cloud-offline-outline',
    title: "The scanner didn't load",
    message: 'Check your connection and reload this page, or type the ID.',
  },
};

export function getFailure(code: ErrorCode, publicId?: string): Failure {
  if (code === 'rate_limited') return RATE_LIMITED;
  if (code !== 'not_found') return UNEXPECTED;
  // Without separators, the prefix and six characters parse as an ID whose body starts with AU.
  return publicId?.startsWith('AU-AU')
    ? { ...NOT_FOUND, message: `Two characters may be missing. ${NOT_FOUND.message}` }
    : NOT_FOUND;
}

/** Says why `parsePublicId` refused `typedId`. */
export function describeInvalidId(typedId: string): string {
  const body = extractIdBody(typedId);
  if (!body) return 'Type the ID from their card.';
  if (/[^A-Z\d]/.test(body)) return 'An ID has only the letters A to Z and digits.';
  if (/[0O1I]/.test(body)) return 'IDs never contain 0, O, 1 or I. Look again.';
  return body.length < ID_BODY_LENGTH
    ? 'Too short. An ID has 8 characters after AU.'
    : 'Too long. An ID has 8 characters after AU.';
}
