import type { IconName } from '@/components/common/Icon';
import type { VerificationFailure } from '@/hooks/verification/useVerification';
import { isPossiblyIncomplete } from '@/lib/verification/publicId';

type FailureContent = { icon: IconName; title: string; message: string; actionLabel: string };

const CONNECTION_TITLE = 'Verification needs a connection';
const CALL_ADVICE = 'call the company on a number you already have';

const FAILURE_CONTENTS: Record<VerificationFailure, FailureContent> = {
  not_found: {
    icon: 'search-outline',
    title: 'No authorization found with this ID',
    message: `This person hasn’t been checked. If the ID is right, don’t let them in or pay, and ${CALL_ADVICE}.`,
    actionLabel: 'Edit ID',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: CONNECTION_TITLE,
    message: `This person hasn’t been checked. Connect to Wi-Fi or mobile data, or ${CALL_ADVICE}.`,
    actionLabel: 'Try again',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    title: CONNECTION_TITLE,
    message: `Sentby can’t be reached, so this person hasn’t been checked. Try again, or ${CALL_ADVICE}.`,
    actionLabel: 'Try again',
  },
  timeout: {
    icon: 'cloud-offline-outline',
    title: CONNECTION_TITLE,
    message: `No answer came in time, so this person hasn’t been checked. Try again, or ${CALL_ADVICE}.`,
    actionLabel: 'Try again',
  },
  rate_limited: {
    icon: 'hourglass-outline',
    title: 'Too many checks, try again shortly',
    message: `This person hasn’t been checked. Try again in a minute, or ${CALL_ADVICE}.`,
    actionLabel: 'Try again',
  },
  out_of_date: {
    icon: 'timer-outline',
    title: 'This check is out of date',
    message: 'An authorization can change at any time. Check again for its latest status.',
    actionLabel: 'Check again',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'The check didn’t work',
    message: `This person hasn’t been checked. Try again, or ${CALL_ADVICE}.`,
    actionLabel: 'Try again',
  },
};

export function getFailureContent(failure: VerificationFailure, publicId: string): FailureContent {
  const content = FAILURE_CONTENTS[failure];
  return failure === 'not_found' && isPossiblyIncomplete(publicId)
    ? { ...content, message: `Two characters may be missing. ${content.message}` }
    : content;
}
